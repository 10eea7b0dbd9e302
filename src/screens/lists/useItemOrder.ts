import { useMemo, useState } from 'react';
import { reorderItems } from 'react-native-reorderable-list';

import { getItemsOfKind } from '../../domain/lists/listItemDetails';
import type { ListItem, ListKind } from '../../domain/records';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { moveListItem } from '../../services/lists/editListItems';

interface ItemOrder {
  items: ListItem[];
  moveItem: (fromIndex: number, toIndex: number) => void;
}

/** Returns the items of `kind`. A move shows at once, because a dropped row would otherwise jump back. */
export function useItemOrder(listItems: readonly ListItem[], kind: ListKind): ItemOrder {
  const storedItems = useMemo(() => getItemsOfKind(listItems, kind), [listItems, kind]);
  const [pendingOrder, setPendingOrder] = useState<{ base: ListItem[]; items: ListItem[] } | null>(null);
  const items = pendingOrder?.base === storedItems ? pendingOrder.items : storedItems;

  const move = useServiceMutation(
    (context, { id, toIndex }: { id: string; toIndex: number }) => moveListItem(context, id, toIndex),
    {
      handleError: () => {
        setPendingOrder(null);
        return false;
      },
    },
  );

  function moveItem(fromIndex: number, toIndex: number): void {
    const item = items[fromIndex];
    if (!item || !items[toIndex] || fromIndex === toIndex) return;
    setPendingOrder({ base: storedItems, items: reorderItems(items, fromIndex, toIndex) });
    move.mutate({ id: item.id, toIndex });
  }

  return { items, moveItem };
}
