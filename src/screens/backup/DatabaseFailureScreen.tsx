import Download from 'lucide-react-native/icons/download';
import FolderDown from 'lucide-react-native/icons/folder-down';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { getUserMessage } from '../../domain/errors';
import { useTask } from '../../hooks/useTask';
import type { Dependencies } from '../../platform/Dependencies';
import { saveArchive, shareArchive } from '../../services/backup/deliverArchive';
import { exportRawFiles } from '../../services/backup/exportRawFiles';
import type { ArchiveFile } from '../../services/backup/writeArchive';
import { ArchiveActions, ArchiveCard, DELIVERY_ERROR_MESSAGE } from './ArchiveParts';
import { ProgressStep } from './ProgressStep';
import { StepLayout } from './StepLayout';

const TITLE = 'Snagwren';

interface RawFilesStepProps {
  dependencies: Dependencies;
  archive: ArchiveFile;
  onDone: () => void;
}

function RawFilesStep({ dependencies, archive, onDone }: RawFilesStepProps): ReactElement {
  const { state, startTask } = useTask<boolean>(dependencies);
  return (
    <StepLayout
      title={TITLE}
      canGoBack={false}
      icon={FolderDown}
      heading="Your files are ready"
      detail="This holds your findings, photos and voice notes as they are. It opens on a computer, but not in Restore backup."
      actions={
        <>
          <ArchiveActions
            isBusy={state.status === 'running'}
            onSave={() => startTask(() => saveArchive(dependencies, archive))}
            onShare={() => startTask(() => shareArchive(dependencies, archive).then(() => false))}
          />
          <Button label="Done" variant="ghost" disabled={state.status === 'running'} onPress={onDone} />
        </>
      }
    >
      {state.status === 'succeeded' && state.result && <Banner tone="success" message="Files saved." />}
      {state.status === 'failed' && <Banner tone="error" message={DELIVERY_ERROR_MESSAGE} />}
      <ArchiveCard archive={archive} />
    </StepLayout>
  );
}

interface DatabaseFailureScreenProps {
  dependencies: Dependencies;
  error: unknown;
  onRetry: () => void;
}

/** Shown instead of the app when the database cannot be opened or migrated. It never deletes anything. */
export function DatabaseFailureScreen({
  dependencies,
  error,
  onRetry,
}: DatabaseFailureScreenProps): ReactElement {
  const { state, startTask, resetTask } = useTask<ArchiveFile>(dependencies);

  if (state.status === 'running') {
    return (
      <ProgressStep
        title={TITLE}
        icon={Download}
        heading="Collecting your files"
        fraction={state.fraction}
        onCancel={resetTask}
      />
    );
  }
  if (state.status === 'succeeded') {
    return <RawFilesStep dependencies={dependencies} archive={state.result} onDone={resetTask} />;
  }
  return (
    <StepLayout
      title={TITLE}
      canGoBack={false}
      icon={TriangleAlert}
      tone="critical"
      heading="Couldn’t open your data"
      detail={getUserMessage(error, 'Check that this phone has free space, then try again.')}
      isCentered
      actions={
        <>
          <Button label="Try again" onPress={onRetry} />
          <Button
            icon={Download}
            label="Export raw files"
            variant="secondary"
            onPress={() => startTask((options) => exportRawFiles(dependencies, options))}
          />
        </>
      }
    >
      {state.status === 'failed' ? (
        <Banner tone="error" message={getUserMessage(state.error, 'Couldn’t export the files. Try again.')} />
      ) : (
        <Banner message="Nothing has been deleted. Export the raw files before you reinstall, because removing the app removes them." />
      )}
    </StepLayout>
  );
}
