import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { ActionSheet } from '../../components/ui/ActionSheet';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { IconButton } from '../../components/ui/IconButton';
import { VisitPickerSheet } from '../../components/visits/VisitPickerSheet';
import { LIMITS } from '../../constants/limits';
import type { Finding } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useToast } from '../../hooks/useToast';
import { deleteFinding } from '../../services/findings/deleteFinding';
import { moveFinding } from '../../services/findings/moveFinding';

export function FindingMenu({ finding }: { finding: Finding }): ReactElement {
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'move' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const move = useServiceMutation((context, visitId: string) => moveFinding(context, finding.id, visitId), {
    errorMessage: 'Couldn’t move the finding. Try again.',
    onSuccess: (sequenceNumber) =>
      showToast({ message: `Moved. It is now #${sequenceNumber}.`, tone: 'success' }),
  });
  const deletion = useServiceMutation(deleteFinding, {
    errorMessage: 'Couldn’t delete the finding. Try again.',
    onSuccess: () => {
      navigation.goBack();
      showToast({ message: `#${finding.sequenceNumber} moved to Recently deleted`, tone: 'info' });
    },
  });

  return (
    <>
      <IconButton icon={Ellipsis} label="Finding options" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet
          title={`Finding #${finding.sequenceNumber}`}
          onClose={closeSheet}
          actions={[
            { label: 'Move to another visit', icon: FolderInput, onPress: () => setOpenSheet('move') },
            {
              label: 'Delete finding',
              icon: Trash2,
              isDestructive: true,
              onPress: () => setOpenSheet('delete'),
            },
          ]}
        />
      )}
      {openSheet === 'move' && (
        <VisitPickerSheet
          title="Move to"
          selectedId={finding.visitId}
          canCreate
          onSelect={(visitId) => {
            closeSheet();
            if (visitId !== finding.visitId) move.mutate(visitId);
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete finding #${finding.sequenceNumber}?`}
          message={`It stays in Recently deleted, in Settings, for ${LIMITS.recentlyDeletedDays} days.`}
          confirmLabel="Delete finding"
          isDestructive
          onConfirm={() => {
            closeSheet();
            deletion.mutate(finding.id);
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
