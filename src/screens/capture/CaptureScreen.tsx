import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';

import { CameraLayout } from '../../components/camera/CameraLayout';
import { CameraPlaceholder } from '../../components/camera/CameraPlaceholder';
import { Banner } from '../../components/ui/Banner';
import { useCamera } from '../../hooks/useCamera';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useDraftContent } from '../../hooks/useDraft';
import { useStores } from '../../hooks/useStores';
import type { RootScreenProps } from '../../navigation/routes';
import { getCaptureTarget } from '../../services/capture/captureTarget';
import { CaptureControls } from './CaptureControls';
import { CaptureNotices } from './CaptureNotices';
import { VisitSwitcher } from './VisitSwitcher';

export function CaptureScreen({ navigation, route }: RootScreenProps<'Capture'>): ReactElement {
  const selectedVisitId = route.params?.visitId;
  const camera = useCamera();
  const draftStore = useStores().draft;
  const { data: draft, refetch: refetchDraft, isError: isDraftError } = useDraftContent();
  const {
    data: target,
    refetch: refetchTarget,
    isError: isTargetError,
  } = useDatabaseQuery({
    queryKey: ['captureTarget', selectedVisitId],
    tables: ['settings', 'visits', 'list_items'],
    query: (connection, now) => getCaptureTarget(connection, selectedVisitId, now),
    keepsPreviousData: true,
  });

  /** Unmounting the camera would abandon a picture that is still being written. */
  async function closeScreen(): Promise<void> {
    await draftStore.getState().waitUntilIdle();
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <CameraLayout
      camera={camera}
      title={
        target && (
          <VisitSwitcher visit={target.visit} onSelect={(visitId) => navigation.setParams({ visitId })} />
        )
      }
      notices={<CaptureNotices />}
      placeholder={<CameraPlaceholder icon={Mic} message="You can still talk or type a note." />}
      onClose={() => void closeScreen()}
    >
      {(isDraftError || isTargetError) && (
        <Banner
          tone="error"
          message="Couldn’t load your draft."
          action={{ label: 'Try again', onPress: () => void Promise.all([refetchDraft(), refetchTarget()]) }}
        />
      )}
      {draft && target && (
        <CaptureControls
          camera={camera}
          draft={draft}
          selectedVisitId={selectedVisitId}
          pinnedValues={target.pinnedValues}
        />
      )}
    </CameraLayout>
  );
}
