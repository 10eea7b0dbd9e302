import type { ReactElement } from 'react';

import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { LIST_KIND_LABELS } from '../../constants/listKindLabels';
import { countFindingsUsingItem } from '../../db/queries/listItemUsage';
import { formatCount } from '../../domain/formatQuantities';
import type { ListItem } from '../../domain/records';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useToast } from '../../hooks/useToast';
import { deleteListItem } from '../../services/lists/deleteListItem';

interface DeleteItemSheetProps {
  item: ListItem;
  onDeleted: () => void;
  onClose: () => void;
}

/** `findingCount` is undefined when the count could not be read. */
function describeDeletion(item: ListItem, findingCount: number | undefined): string {
  const { singular } = LIST_KIND_LABELS[item.kind];
  if (findingCount === 0) return `No findings use this ${singular}.`;
  const effect = `will have no ${singular}${item.isDone ? ', count as open again' : ''} and go to the Inbox.`;
  if (findingCount === undefined) return `Findings that use it ${effect}`;
  const [verb, pronoun] = findingCount === 1 ? ['uses', 'It'] : ['use', 'They'];
  return `${formatCount(findingCount, 'finding')} ${verb} this ${singular}. ${pronoun} ${effect}`;
}

export function DeleteItemSheet({ item, onDeleted, onClose }: DeleteItemSheetProps): ReactElement | null {
  const { showToast } = useToast();
  const usage = useDatabaseQuery({
    queryKey: ['listItemUsage', item.id],
    tables: ['findings'],
    query: (connection) => countFindingsUsingItem(connection, item),
  });
  const deletion = useServiceMutation(deleteListItem, {
    errorMessage: 'Couldn’t delete. Try again.',
    onSuccess: () => {
      showToast({ message: `${item.name} deleted`, tone: 'success' });
      onDeleted();
    },
  });

  if (usage.isPending) return null;
  return (
    <ConfirmSheet
      title={`Delete ${item.name}?`}
      message={describeDeletion(item, usage.data)}
      confirmLabel={`Delete ${LIST_KIND_LABELS[item.kind].singular}`}
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate(item.id)}
      onClose={onClose}
    />
  );
}
