import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { DiscardChangesSheet } from '../../components/ui/DiscardChangesSheet';
import { RowGroup } from '../../components/ui/RowGroup';
import { Sheet } from '../../components/ui/Sheet';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { TextField } from '../../components/ui/TextField';
import { getDefaultListColor } from '../../constants/listColors';
import { LIST_KIND_LABELS } from '../../constants/listKindLabels';
import { AppError } from '../../domain/errors';
import { getItemsOfKind, getNextOrder, splitKeywords } from '../../domain/lists/listItemDetails';
import type { ListItem, ListKind } from '../../domain/records';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { createListItem, updateListItem } from '../../services/lists/editListItems';
import { ColorPicker } from './ColorPicker';
import { DeleteItemSheet } from './DeleteItemSheet';
import { SharedKeywordBanner } from './SharedKeywordBanner';

interface ListItemSheetProps {
  kind: ListKind;
  /** Null adds an item. */
  item: ListItem | null;
  listItems: readonly ListItem[];
  /** Called after a save that can change what notes match. */
  onPhrasesChange: () => void;
  onClose: () => void;
}

export function ListItemSheet({
  kind,
  item,
  listItems,
  onPhrasesChange,
  onClose,
}: ListItemSheetProps): ReactElement {
  const [initialForm] = useState(() => ({
    name: item?.name ?? '',
    keywordText: item?.keywords.join(', ') ?? '',
    color: item?.color ?? getDefaultListColor(getNextOrder(getItemsOfKind(listItems, kind))),
    isDone: item?.isDone ?? false,
  }));
  const [form, setForm] = useState(initialForm);
  const [error, setError] = useState<AppError | null>(null);
  const [confirmation, setConfirmation] = useState<'delete' | 'discard' | null>(null);
  const havePhrasesChanged =
    form.name !== initialForm.name ||
    form.keywordText !== initialForm.keywordText ||
    form.isDone !== initialForm.isDone;
  const isDirty = havePhrasesChanged || form.color !== initialForm.color;
  const isKeywordError = error?.code === 'invalidKeywords';

  const save = useServiceMutation(
    async (context) => {
      const details = { ...form, keywords: splitKeywords(form.keywordText) };
      await (item ? updateListItem(context, item.id, details) : createListItem(context, kind, details));
    },
    {
      onSuccess: () => {
        if (havePhrasesChanged) onPhrasesChange();
        onClose();
      },
      handleError: (failure) => {
        if (failure instanceof AppError) setError(failure);
        return failure instanceof AppError;
      },
    },
  );

  function changeForm(changes: Partial<typeof form>): void {
    setForm((current) => ({ ...current, ...changes }));
    setError(null);
  }

  const footer = (
    <ButtonRow>
      {item && <Button label="Delete" variant="secondary" onPress={() => setConfirmation('delete')} />}
      <Button
        label="Save"
        isLoading={save.isPending}
        onPress={item && !isDirty ? onClose : () => save.mutate()}
      />
    </ButtonRow>
  );

  return (
    <>
      <Sheet
        title={`${item ? 'Edit' : 'New'} ${LIST_KIND_LABELS[kind].singular}`}
        footer={footer}
        onClose={isDirty ? () => setConfirmation('discard') : onClose}
      >
        <TextField
          label="Name"
          value={form.name}
          onChangeText={(name) => changeForm({ name })}
          error={isKeywordError ? null : error?.userMessage}
          autoFocus={item === null}
          returnKeyType="done"
        />
        <TextField
          label="Keywords"
          value={form.keywordText}
          onChangeText={(keywordText) => changeForm({ keywordText })}
          error={isKeywordError ? error.userMessage : null}
          hint="Separate with commas. The name and plurals match by themselves."
          autoCapitalize="none"
          multiline
          style={styles.keywords}
        />
        {error === null && (
          <SharedKeywordBanner
            id={item?.id ?? ''}
            kind={kind}
            listItems={listItems}
            name={form.name}
            keywordText={form.keywordText}
          />
        )}
        {kind === 'status' && (
          <RowGroup>
            <SwitchRow
              icon={CircleCheck}
              label="Counts as done"
              description="Reports list these findings as completed."
              isOn={form.isDone}
              onChange={(isDone) => changeForm({ isDone })}
            />
          </RowGroup>
        )}
        <ColorPicker value={form.color} onChange={(color) => changeForm({ color })} />
      </Sheet>
      {confirmation === 'discard' && (
        <DiscardChangesSheet onDiscard={onClose} onClose={() => setConfirmation(null)} />
      )}
      {confirmation === 'delete' && item && (
        <DeleteItemSheet item={item} onDeleted={onClose} onClose={() => setConfirmation(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  keywords: { minHeight: 120, maxHeight: 160 },
});
