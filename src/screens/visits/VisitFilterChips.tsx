import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/ui/Chip';
import { OptionSheet, type SheetOption } from '../../components/ui/OptionSheet';
import { LIST_KIND_LABELS } from '../../constants/listKindLabels';
import { spacing } from '../../constants/theme';
import { getItemsOfKind } from '../../domain/lists/listItemDetails';
import { getListField, type ListFieldValues, type ListItem, type ListKind } from '../../domain/records';

const FILTER_KINDS: readonly ListKind[] = ['status', 'category', 'owner'];

/** The option that removes a filter. Null is the option for findings whose field is empty. */
const ANY_VALUE = '';

interface VisitFilterChipsProps {
  fields: Partial<ListFieldValues>;
  listItems: readonly ListItem[];
  onChange: (fields: Partial<ListFieldValues>) => void;
}

function getOptions(kind: ListKind, listItems: readonly ListItem[]): SheetOption<string | null>[] {
  const { singular } = LIST_KIND_LABELS[kind];
  return [
    { value: ANY_VALUE, label: `Any ${singular}` },
    ...getItemsOfKind(listItems, kind).map((item) => ({
      value: item.id,
      label: item.name,
      dotColor: item.color,
    })),
    { value: null, label: `No ${singular}` },
  ];
}

export function VisitFilterChips({ fields, listItems, onChange }: VisitFilterChipsProps): ReactElement {
  const [openKind, setOpenKind] = useState<ListKind | null>(null);

  function getValue(kind: ListKind): string | null {
    const value = fields[getListField(kind)];
    return value === undefined ? ANY_VALUE : value;
  }

  return (
    <View style={styles.chips}>
      {FILTER_KINDS.map((kind) => {
        const value = getValue(kind);
        const { title } = LIST_KIND_LABELS[kind];
        const valueLabel =
          getOptions(kind, listItems).find((option) => option.value === value)?.label ?? title;
        return (
          <Chip
            key={kind}
            label={value === ANY_VALUE ? title : valueLabel}
            accessibilityLabel={`${title} filter, ${valueLabel}`}
            isSelected={value !== ANY_VALUE}
            hasDropdown
            onPress={() => setOpenKind(kind)}
          />
        );
      })}
      {openKind !== null && (
        <OptionSheet
          title={`Filter by ${LIST_KIND_LABELS[openKind].singular}`}
          options={getOptions(openKind, listItems)}
          selectedValues={[getValue(openKind)]}
          onSelect={(value) => {
            setOpenKind(null);
            onChange({ ...fields, [getListField(openKind)]: value === ANY_VALUE ? undefined : value });
          }}
          onClose={() => setOpenKind(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs },
});
