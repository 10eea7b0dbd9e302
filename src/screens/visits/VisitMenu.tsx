import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { ActionSheet } from '../../components/ui/ActionSheet';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { IconButton } from '../../components/ui/IconButton';
import { LIMITS } from '../../constants/limits';
import type { Visit } from '../../domain/records';
import { getDeletionRefusal } from '../../domain/reinspection';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNextVisit } from '../../hooks/useReinspection';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useToast } from '../../hooks/useToast';
import type { VisitWithCounts } from '../../hooks/useVisits';
import { deleteVisit } from '../../services/visits/deleteVisit';
import { finishVisit, reopenVisit } from '../../services/visits/editVisit';
import { useStartReinspection } from './useStartReinspection';

function getDeletionMessage(visit: Visit): string {
  const retention = `in Recently deleted, in Settings, for ${LIMITS.recentlyDeletedDays} days.`;
  return visit.previousVisitId === null
    ? `The visit and its findings stay ${retention}`
    : `Findings from earlier visits are kept, with the status that they had before. This visit’s results and new findings stay ${retention}`;
}

interface VisitMenuProps {
  visit: VisitWithCounts;
  onSelectFindings: () => void;
}

export function VisitMenu({ visit, onSelectFindings }: VisitMenuProps): ReactElement {
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  const nextVisit = useNextVisit(visit.id).data;
  const reinspection = useStartReinspection();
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
            {
              label: 'Select findings',
              description: 'Change several at once',
              icon: ListChecks,
              disabled: visit.findingCount === 0,
              onPress: onSelectFindings,
            },
            {
              label: 'Re-inspect',
              description: 'Check the open findings on a new visit',
              icon: RefreshCw,
              onPress: () => reinspection.mutate(visit.id),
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
      {openSheet === 'delete' && nextVisit && (
        <ConfirmSheet
          title="This visit can’t be deleted yet"
          message={getDeletionRefusal(nextVisit)}
          confirmLabel="Open that visit"
          onConfirm={() => {
            closeSheet();
            navigation.push('VisitDetail', { visitId: nextVisit.id });
          }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && !nextVisit && (
        <ConfirmSheet
          title="Delete this visit?"
          message={getDeletionMessage(visit)}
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
