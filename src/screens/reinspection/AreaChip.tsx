import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '../../components/ui/Chip';
import { OptionSheet } from '../../components/ui/OptionSheet';
import type { WalkItem } from '../../db/queries/reinspectionResults';
import { groupBy } from '../../domain/groupBy';
import { useListItems } from '../../hooks/useListItems';

interface AreaChipProps {
  items: readonly WalkItem[];
  currentItem: WalkItem | undefined;
  onShowResult: (resultId: string | undefined) => void;
}

/** Names the area that the walk is in, and jumps to another: a site is not always walked in list order. */
export function AreaChip({ items, currentItem, onShowResult }: AreaChipProps): ReactElement {
  const listItems = useListItems();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const itemsByArea = groupBy(items, (item) => item.areaId);

  const options = [...itemsByArea].map(([areaId, areaItems]) => {
    const area = listItems.find(({ id }) => id === areaId);
    const checkedCount = areaItems.filter((item) => item.outcome !== 'pending').length;
    const description = `${checkedCount} of ${areaItems.length} checked`;
    return { value: areaId, label: area?.name ?? 'No area', dotColor: area?.color, description };
  });
  const currentOption = options.find((option) => option.value === currentItem?.areaId);

  function showArea(areaId: string | null): void {
    const areaItems = itemsByArea.get(areaId) ?? [];
    setIsSheetOpen(false);
    onShowResult((areaItems.find((item) => item.outcome === 'pending') ?? areaItems[0])?.resultId);
  }

  return (
    <>
      <Chip
        label={currentOption?.label ?? 'Go to area'}
        accessibilityLabel={currentOption ? `Area, ${currentOption.label}` : 'Go to area'}
        dotColor={currentOption?.dotColor}
        hasDropdown
        onPress={() => setIsSheetOpen(true)}
        style={styles.chip}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Go to area"
          options={options}
          selectedValues={currentOption ? [currentOption.value] : []}
          onSelect={showArea}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 1 },
});
