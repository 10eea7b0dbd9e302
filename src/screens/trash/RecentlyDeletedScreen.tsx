import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { ActionSheet } from '../../components/ui/ActionSheet';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { Footer } from '../../components/ui/Footer';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { LIMITS } from '../../constants/limits';
import { getRemainingDays } from '../../domain/retention';
import type { TrashItem } from '../../domain/trashItem';
import { usePageLimit } from '../../hooks/usePageLimit';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useToast } from '../../hooks/useToast';
import { useTrashItems } from '../../hooks/useTrashItems';
import { deletePermanently, emptyTrash } from '../../services/trash/purgeTrash';
import { restoreFromTrash } from '../../services/trash/restoreFromTrash';
import { TrashRow } from './TrashRow';
import { getItemName, getPermanentDeletionMessage, getRestoreDescription } from './trashText';

const RETENTION_TEXT = `Deleted visits and findings stay here for ${LIMITS.recentlyDeletedDays} days.`;

type OpenSheet = { type: 'actions' | 'delete'; item: TrashItem } | { type: 'deleteAll' } | null;

export function RecentlyDeletedScreen(): ReactElement {
  const { clock } = useServiceContext();
  const { showToast } = useToast();
  const { limit, loadNextPage } = usePageLimit();
  const itemsQuery = useTrashItems(limit);
  const [sheet, setSheet] = useState<OpenSheet>(null);
  const closeSheet = (): void => setSheet(null);

  const restoration = useServiceMutation<TrashItem>(restoreFromTrash, {
    onSuccess: (_, item) => showToast({ message: `${getItemName(item)} restored`, tone: 'success' }),
    errorMessage: 'Couldn’t restore. Try again.',
  });
  const deletionOptions = { onSuccess: closeSheet, errorMessage: 'Couldn’t delete. Try again.' };
  const deletion = useServiceMutation(deletePermanently, deletionOptions);
  const fullDeletion = useServiceMutation(emptyTrash, deletionOptions);

  const footer = (itemsQuery.data?.length ?? 0) > 0 && (
    <Footer>
      <Button
        icon={Trash2}
        label="Delete all"
        variant="secondary"
        onPress={() => setSheet({ type: 'deleteAll' })}
      />
    </Footer>
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader title="Recently deleted" />
      <QueryBoundary query={itemsQuery} errorMessage="Couldn’t load deleted items.">
        {(items) =>
          items.length === 0 ? (
            <EmptyState icon={Trash2} message="Nothing recently deleted." detail={RETENTION_TEXT} />
          ) : (
            <CardList
              data={items}
              keyExtractor={({ entity, id }) => `${entity}:${id}`}
              onEndReached={() => loadNextPage(items.length)}
              ListHeaderComponent={
                <AppText variant="caption" color="textSecondary">
                  {`${RETENTION_TEXT} Tap one to restore it.`}
                </AppText>
              }
              renderItem={({ item }) => (
                <TrashRow
                  item={item}
                  remainingDays={getRemainingDays(item.trashedAt, item.markedAt, clock.getTime())}
                  onPress={() => setSheet({ type: 'actions', item })}
                />
              )}
            />
          )
        }
      </QueryBoundary>
      {sheet?.type === 'actions' && (
        <ActionSheet
          title={getItemName(sheet.item)}
          onClose={closeSheet}
          actions={[
            {
              label: 'Restore',
              icon: RotateCcw,
              description: getRestoreDescription(sheet.item),
              onPress: () => restoration.mutate(sheet.item),
            },
            {
              label: 'Delete permanently',
              icon: Trash2,
              isDestructive: true,
              onPress: () => setSheet({ type: 'delete', item: sheet.item }),
            },
          ]}
        />
      )}
      {sheet?.type === 'delete' && (
        <ConfirmSheet
          title={`Delete ${getItemName(sheet.item)} permanently?`}
          message={getPermanentDeletionMessage(sheet.item)}
          confirmLabel="Delete permanently"
          isDestructive
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate(sheet.item)}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'deleteAll' && (
        <ConfirmSheet
          title="Delete all permanently?"
          message="Everything in Recently deleted will be erased from this phone, with its photos and voice notes. This can’t be undone."
          confirmLabel="Delete all permanently"
          isDestructive
          isLoading={fullDeletion.isPending}
          onConfirm={() => fullDeletion.mutate()}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
