import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { ActionSheet } from '../../components/ui/ActionSheet';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { IconButton } from '../../components/ui/IconButton';
import { LIMITS } from '../../constants/limits';
import type { Visit } from '../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useToast } from '../../hooks/useToast';
import { deleteVisit } from '../../services/visits/deleteVisit';
import { finishVisit, reopenVisit } from '../../services/visits/editVisit';

export function VisitMenu({ visit }: { visit: Visit }): ReactElement {
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const finishing = useServiceMutation(finishVisit, {
    onSuccess: () => showToast({ message: 'Visit finished', tone: 'success' }),
  });
  const reopening = useServiceMutation(reopenVisit, {
    onSuccess: () => showToast({ message: 'Visit reopened', tone: 'success' }),
  });
  const deletion = useServiceMutation(deleteVisit, {
    errorMessage: 'Couldn’t delete the visit. Try again.',
    onSuccess: () => {
      navigation.goBack();
      showToast({ message: 'Visit moved to Recently deleted', tone: 'info' });
    },
  });

  return (
    <>
      <IconButton icon={Ellipsis} label="Visit options" onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet
          title={visit.name}
          onClose={closeSheet}
          actions={[
            {
              label: 'Edit details',
              description: 'Name, site, client and summary',
              icon: Pencil,
              onPress: () => navigation.navigate('VisitForm', { visitId: visit.id }),
            },
            visit.closedAt === null
              ? { label: 'Finish visit', icon: CircleCheck, onPress: () => finishing.mutate(visit.id) }
              : { label: 'Reopen visit', icon: RotateCcw, onPress: () => reopening.mutate(visit.id) },
            {
              label: 'Delete visit',
              icon: Trash2,
              isDestructive: true,
              onPress: () => setOpenSheet('delete'),
            },
          ]}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title="Delete this visit?"
          message={`The visit and its findings stay in Recently deleted, in Settings, for ${LIMITS.recentlyDeletedDays} days.`}
          confirmLabel="Delete visit"
          isDestructive
          onConfirm={() => {
            closeSheet();
            deletion.mutate(visit.id);
          }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
