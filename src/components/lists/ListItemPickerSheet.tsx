import type { ReactElement } from 'react';

import { LIST_KIND_LABELS } from '../../constants/listKindLabels';
import { colors } from '../../constants/theme';
import { getItemsOfKind } from '../../domain/lists/listItemDetails';
import type { ListKind } from '../../domain/records';
import { useListItems } from '../../hooks/useListItems';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { createListItem } from '../../services/lists/editListItems';
import { OptionSheet, type SheetOption } from '../ui/OptionSheet';

interface ListItemPickerSheetProps {
  kind: ListKind;
  /** Undefined selects no row, for findings whose values differ. */
  selectedId: string | null | undefined;
  /** Receives null when the user clears the field. */
  onSelect: (id: string | null) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
  title?: string;
  /** Names the row that clears the field. */
  clearLabel?: string;
}

/** Chooses one item of a list, or adds the search text to that list and chooses it. */
export function ListItemPickerSheet({
  kind,
  selectedId,
  onSelect,
  onClose,
  title = LIST_KIND_LABELS[kind].title,
  clearLabel = `No ${LIST_KIND_LABELS[kind].singular}`,
}: ListItemPickerSheetProps): ReactElement {
  const items = getItemsOfKind(useListItems(), kind);
  const { plural } = LIST_KIND_LABELS[kind];

  function selectItem(id: string | null): void {
    onClose();
    onSelect(id);
  }

  const creation = useServiceMutation((context, name: string) => createListItem(context, kind, { name }), {
    onSuccess: (item) => selectItem(item.id),
  });

  const options: SheetOption<string | null>[] = items.map((item) => ({
    value: item.id,
    label: item.name,
    dotColor: item.color,
    description: item.isDone ? 'Counts as done' : undefined,
  }));
  if (selectedId !== null) options.unshift({ value: null, label: clearLabel, dotColor: colors.borderStrong });

  return (
    <OptionSheet
      title={title}
      options={options}
      selectedValues={selectedId === undefined ? [] : [selectedId]}
      onSelect={selectItem}
      onCreate={(name) => {
        if (!creation.isPending) creation.mutate(name);
      }}
      onClose={onClose}
      emptyMessage={`No ${plural} yet. Type a name to add one.`}
    />
  );
}
