import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { DiscardChangesSheet } from '../../components/ui/DiscardChangesSheet';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Sheet } from '../../components/ui/Sheet';
import { TextField } from '../../components/ui/TextField';
import { LIMITS } from '../../constants/limits';
import { LIST_KIND_LABELS } from '../../constants/listKindLabels';
import { spacing } from '../../constants/theme';
import { formatCount, formatNumber } from '../../domain/formatQuantities';
import { getItemsOfKind } from '../../domain/lists/listItemDetails';
import { parsePastedList } from '../../domain/lists/parsePastedList';
import { type CommaMode, guessCommaMode } from '../../domain/lists/splitPastedRows';
import type { ListItem, ListKind } from '../../domain/records';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { useToast } from '../../hooks/useToast';
import { createListItems } from '../../services/lists/editListItems';
import { PastedItemRow } from './PastedItemRow';

const COMMA_OPTIONS = [
  { value: 'items', label: 'Items' },
  { value: 'keywords', label: 'Keywords' },
  { value: 'name', label: 'Nothing' },
] as const;

const PLACEHOLDERS: Record<ListKind, string> = {
  area: 'Kitchen: sink, hob\nBedroom 1\nRoof: gutter',
  status: 'Quoted: estimate\nOn hold\nDisputed',
  owner: 'Plumber: tap, pipe\nRoofer\nClient',
  category: 'Damp: mould, leak\nDecoration\nSafety',
};

interface AddSeveralSheetProps {
  kind: ListKind;
  listItems: readonly ListItem[];
  onPhrasesChange: () => void;
  onClose: () => void;
}

/** Takes pasted text, then previews what it will add. */
export function AddSeveralSheet({
  kind,
  listItems,
  onPhrasesChange,
  onClose,
}: AddSeveralSheetProps): ReactElement {
  const { showToast } = useToast();
  const { singular, plural } = LIST_KIND_LABELS[kind];
  const [text, setText] = useState('');
  const [preview, setPreview] = useState<{ commaMode: CommaMode | null } | null>(null);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const siblings = useMemo(() => getItemsOfKind(listItems, kind), [listItems, kind]);
  const rows = useMemo(
    () => (preview ? parsePastedList(text, preview.commaMode, siblings) : []),
    [text, preview, siblings],
  );
  const additions = rows.filter((row) => row.skipReason === null);
  const freeCount = Math.max(0, LIMITS.itemsPerList - siblings.length);
  const isBlank = text.trim() === '';
  const isTooLong = text.length > LIMITS.pastedListLength;

  const creation = useServiceMutation((context) => createListItems(context, kind, additions), {
    onSuccess: (addedCount) => {
      showToast({ message: `${formatCount(addedCount, singular, plural)} added`, tone: 'success' });
      onPhrasesChange();
      onClose();
    },
  });

  const footer = preview ? (
    <ButtonRow>
      <Button label="Edit text" variant="secondary" onPress={() => setPreview(null)} />
      <Button
        label={`Add ${formatNumber(additions.length)}`}
        accessibilityLabel={`Add ${formatCount(additions.length, singular, plural)}`}
        disabled={additions.length === 0 || additions.length > freeCount}
        isLoading={creation.isPending}
        onPress={() => creation.mutate()}
      />
    </ButtonRow>
  ) : (
    <Button
      label="Preview"
      disabled={isBlank || isTooLong}
      onPress={() => setPreview({ commaMode: guessCommaMode(text) })}
    />
  );

  const previewHeader = (
    <View style={styles.header}>
      {preview?.commaMode && (
        <View style={styles.commas}>
          <AppText variant="captionMedium">Commas separate</AppText>
          <SegmentedControl
            label="Commas separate"
            options={COMMA_OPTIONS}
            value={preview.commaMode}
            onChange={(commaMode) => setPreview({ commaMode })}
          />
        </View>
      )}
      {additions.length > freeCount && (
        <Banner
          tone="error"
          message={`A list can have up to ${formatNumber(LIMITS.itemsPerList)} items. This one has room for ${formatNumber(freeCount)} more.`}
        />
      )}
      <AppText variant="bodyBold" aria-live="polite">
        {additions.length === 0
          ? 'Nothing new to add'
          : `${formatCount(additions.length, singular, plural)} to add`}
      </AppText>
    </View>
  );

  return (
    <>
      <Sheet
        title={`Add several ${plural}`}
        layout={preview ? 'list' : 'form'}
        footer={footer}
        onClose={isBlank ? onClose : () => setIsDiscarding(true)}
      >
        {preview ? (
          <View style={styles.preview}>
            <FlashList
              data={rows}
              contentContainerStyle={styles.rows}
              ListHeaderComponent={previewHeader}
              maintainVisibleContentPosition={{ disabled: true }}
              renderItem={({ item }) => <PastedItemRow item={item} />}
            />
          </View>
        ) : (
          <TextField
            label="Paste or type a list"
            hint="One on each line, from a spreadsheet, mail or notes. Keywords go in a second column, or after a colon."
            error={
              isTooLong
                ? `That’s too long. Paste up to ${formatNumber(LIMITS.pastedListLength)} characters at a time.`
                : null
            }
            placeholder={PLACEHOLDERS[kind]}
            value={text}
            onChangeText={setText}
            autoFocus
            multiline
            style={styles.input}
          />
        )}
      </Sheet>
      {isDiscarding && <DiscardChangesSheet onDiscard={onClose} onClose={() => setIsDiscarding(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  input: { height: 168 },
  preview: { height: 420, flexShrink: 1 },
  rows: { paddingHorizontal: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  commas: { gap: spacing.xs },
});
