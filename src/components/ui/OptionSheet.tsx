import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { LucideIcon } from 'lucide-react-native';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { sizes, spacing } from '../../constants/theme';
import { foldText } from '../../domain/foldText';
import { AppText } from './AppText';
import { Button } from './Button';
import { Checkbox } from './Checkbox';
import { ColorDot } from './ColorDot';
import { RowLayout } from './RowLayout';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 8;
const DESCRIPTION_HEIGHT = 8;

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  dotColor?: string;
  icon?: LucideIcon;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  selectedValues: readonly Value[];
  /** Called with the pressed option. The caller closes the sheet, or toggles the value when `isMultiple`. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  isMultiple?: boolean;
  /** Offers to add the search text when no option has that label. */
  onCreate?: (label: string) => void;
  emptyMessage?: string;
  /** Replaces the "Done" button of a multiple choice. */
  footer?: ReactNode;
}

export function OptionSheet<Value extends string | null>({
  title,
  options,
  selectedValues,
  onSelect,
  onClose,
  isMultiple = false,
  onCreate,
  emptyMessage = 'Nothing to choose from yet.',
  footer = isMultiple && <Button label="Done" onPress={onClose} />,
}: OptionSheetProps<Value>): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [searchText, setSearchText] = useState('');
  const listRef = useRef<FlashListRef<SheetOption<Value>>>(null);
  const query = foldText(searchText);
  const matches = query === '' ? options : options.filter((option) => foldText(option.label).includes(query));
  const isNewLabel = query !== '' && !matches.some((option) => foldText(option.label) === query);
  // The height follows all options, not the matches, so that the sheet holds still during a search.
  const listHeight = Math.max(options.length, 2) * (sizes.sheetRow + DESCRIPTION_HEIGHT) * fontScale;

  // Unlike `initialScrollIndex`, this leaves the list in place when the option is already in view.
  function scrollToSelection(): void {
    const list = listRef.current;
    const index = matches.findIndex((option) => selectedValues.includes(option.value));
    if (list !== null && index > 0 && index >= list.computeVisibleIndices().endIndex) {
      void list.scrollToIndex({ index, viewPosition: 0.5, animated: false });
    }
  }

  function changeSearchText(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <Sheet title={title} onClose={onClose} footer={footer} layout="list">
      {(onCreate !== undefined || options.length >= MIN_SEARCHABLE_OPTION_COUNT) && (
        <SearchField
          label={onCreate ? 'Search or add new' : 'Search'}
          value={searchText}
          onChangeText={changeSearchText}
          style={styles.search}
        />
      )}
      <View style={[styles.list, { height: listHeight }]}>
        {onCreate && isNewLabel && (
          <RowLayout
            isInSheet
            icon={Plus}
            label={`Add “${searchText.trim()}”`}
            onPress={() => onCreate(searchText.trim())}
          />
        )}
        <FlashList
          ref={listRef}
          data={matches}
          onLoad={scrollToSelection}
          keyExtractor={(option) => String(option.value)}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <AppText color="textSecondary" align="center" style={styles.empty}>
              {query === '' ? emptyMessage : 'No matches.'}
            </AppText>
          }
          renderItem={({ item }) => {
            const isChecked = selectedValues.includes(item.value);
            return (
              <RowLayout
                isInSheet
                role={isMultiple ? 'checkbox' : 'radio'}
                label={item.label}
                description={item.description}
                icon={item.icon}
                isChecked={isChecked}
                onPress={() => onSelect(item.value)}
                leading={
                  item.dotColor !== undefined && (
                    <View style={styles.dot}>
                      <ColorDot color={item.dotColor} />
                    </View>
                  )
                }
                trailing={<Checkbox isChecked={isChecked} isRound={!isMultiple} />}
              />
            );
          }}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.md, marginBottom: 12 },
  list: { flexShrink: 1, maxHeight: 9 * sizes.sheetRow },
  dot: { alignItems: 'center', width: sizes.rowIcon },
  empty: { padding: spacing.lg },
});
