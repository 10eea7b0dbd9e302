import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { LIST_KIND_LABELS } from '../../constants/listKindLabels';
import { spacing } from '../../constants/theme';
import { formatCount } from '../../domain/formatQuantities';
import { getListField, LIST_KINDS, type ListKind } from '../../domain/records';
import type { FindingSelection } from '../../hooks/useFindingSelection';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import { DueDateSheet } from '../followUp/DueDateSheet';
import { ListItemPickerSheet } from '../lists/ListItemPickerSheet';
import { LIST_KIND_ICONS } from '../lists/listKindIcons';
import { ActionSheet } from '../ui/ActionSheet';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Footer } from '../ui/Footer';

/** Setting a field keeps the selection, so that the next field can be set for the same findings. */
export function SelectionFooter({ selection }: { selection: FindingSelection }): ReactElement {
  const { selectedIds: findingIds } = selection;
  const { applyEdit, markReviewed, isPending } = useUndoableEdit();
  const [openSheet, setOpenSheet] = useState<'fields' | 'dueDate' | ListKind | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const openKind = LIST_KINDS.find((kind) => kind === openSheet);
  const subject = formatCount(findingIds.length, 'finding');
  const isDisabled = findingIds.length === 0 || isPending;

  function setField(field: string, title: string, value: string | number | null): void {
    const message = `${title} ${value === null ? 'cleared' : 'set'} for ${subject}`;
    applyEdit({ findingIds, edit: { [field]: value }, message });
  }

  return (
    <Footer>
      <ButtonRow>
        <Button
          label="Change…"
          variant="secondary"
          disabled={isDisabled}
          onPress={() => setOpenSheet('fields')}
        />
        <Button
          label="Mark reviewed"
          style={styles.markReviewed}
          disabled={isDisabled}
          onPress={() => markReviewed(findingIds, subject, selection.endSelection)}
        />
      </ButtonRow>
      {openSheet === 'fields' && (
        <ActionSheet
          title={`Change ${subject}`}
          onClose={closeSheet}
          actions={[
            ...LIST_KINDS.map((kind) => ({
              label: LIST_KIND_LABELS[kind].title,
              icon: LIST_KIND_ICONS[kind],
              onPress: () => setOpenSheet(kind),
            })),
            { label: 'Due date', icon: CalendarDays, onPress: () => setOpenSheet('dueDate') },
          ]}
        />
      )}
      {openKind && (
        <ListItemPickerSheet
          kind={openKind}
          title={`${LIST_KIND_LABELS[openKind].title} for ${subject}`}
          selectedId={undefined}
          onSelect={(id) => setField(getListField(openKind), LIST_KIND_LABELS[openKind].title, id)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'dueDate' && (
        <DueDateSheet
          dueAt={undefined}
          onSelect={(dueAt) => setField('dueAt', 'Due date', dueAt)}
          onClose={closeSheet}
        />
      )}
    </Footer>
  );
}

const styles = StyleSheet.create({
  markReviewed: { paddingHorizontal: spacing.sm },
});
