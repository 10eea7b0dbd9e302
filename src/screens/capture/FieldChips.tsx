import Pin from 'lucide-react-native/icons/pin';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ListItemPickerSheet } from '../../components/lists/ListItemPickerSheet';
import { LIST_KIND_ICONS } from '../../components/lists/listKindIcons';
import { ActionSheet } from '../../components/ui/ActionSheet';
import { Chip } from '../../components/ui/Chip';
import { LIST_KIND_LABELS } from '../../constants/listKindLabels';
import { spacing } from '../../constants/theme';
import { matchListItems } from '../../domain/matchListItems';
import { getListField, type ListFieldValues, type ListKind } from '../../domain/records';
import { useDraftText } from '../../hooks/useDraft';
import { useListItems } from '../../hooks/useListItems';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { setPinnedField } from '../../services/capture/captureTarget';

/** A narrow screen shows only the first chips, so the most telling come first. */
const DISPLAY_ORDER: readonly ListKind[] = ['area', 'category', 'owner', 'status'];

interface FieldChipsProps {
  selectedVisitId: string | undefined;
  pinnedValues: Partial<ListFieldValues>;
}

/** The pinned fields, then what the note matches as it is typed. Pins come first, so none scrolls out of view unseen. */
export function FieldChips({ selectedVisitId, pinnedValues }: FieldChipsProps): ReactElement {
  const listItems = useListItems();
  const matchedValues = matchListItems(useDraftText() ?? '', listItems);
  const [openSheet, setOpenSheet] = useState<ListKind | 'kinds' | null>(null);
  const { mutate: pinField } = useServiceMutation(setPinnedField);

  const getName = (id: string | null | undefined): string | undefined =>
    listItems.find((item) => item.id === id)?.name;
  const fields = DISPLAY_ORDER.map((kind) => ({
    kind,
    ...LIST_KIND_LABELS[kind],
    pinnedName: getName(pinnedValues[getListField(kind)]),
    matchedName: getName(matchedValues[getListField(kind)]),
  }));

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {fields.map(
        ({ kind, singular, pinnedName }) =>
          pinnedName !== undefined && (
            <Chip
              key={kind}
              label={pinnedName}
              accessibilityLabel={`Pinned ${singular}, ${pinnedName}`}
              icon={Pin}
              variant="dark"
              isSelected
              onPress={() => setOpenSheet(kind)}
              style={styles.chip}
            />
          ),
      )}
      {fields.map(
        ({ kind, singular, pinnedName, matchedName }) =>
          pinnedName === undefined &&
          matchedName !== undefined && (
            <Chip
              key={kind}
              label={matchedName}
              accessibilityLabel={`Matched ${singular}, ${matchedName}`}
              icon={Sparkles}
              variant="dark"
              onPress={() => setOpenSheet(kind)}
              style={styles.chip}
            />
          ),
      )}
      <Chip
        label="Pin"
        accessibilityLabel="Pin a field"
        icon={Pin}
        variant="dark"
        onPress={() => setOpenSheet('kinds')}
      />
      {openSheet === 'kinds' && (
        <ActionSheet
          title="Pin for the next findings"
          actions={fields.map(({ kind, title, pinnedName }) => ({
            label: title,
            description: pinnedName === undefined ? 'Filled from the note' : `Pinned to ${pinnedName}`,
            icon: LIST_KIND_ICONS[kind],
            onPress: () => setOpenSheet(kind),
          }))}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet !== null && openSheet !== 'kinds' && (
        <ListItemPickerSheet
          kind={openSheet}
          title={`Pin ${LIST_KIND_LABELS[openSheet].singular} for the next findings`}
          clearLabel="Remove the pin"
          selectedId={pinnedValues[getListField(openSheet)] ?? null}
          onSelect={(itemId) => pinField({ selectedVisitId, field: getListField(openSheet), itemId })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm },
  chip: { maxWidth: 200 },
});
