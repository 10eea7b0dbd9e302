import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import { LIST_KIND_ICONS } from '../../components/lists/listKindIcons';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Chip } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SearchField } from '../../components/ui/SearchField';
import { LIST_KIND_LABELS } from '../../constants/listKindLabels';
import { spacing } from '../../constants/theme';
import { foldText } from '../../domain/foldText';
import { formatCount } from '../../domain/formatQuantities';
import { findSharedKeywords } from '../../domain/lists/findSharedKeywords';
import type { ListItem, ListKind } from '../../domain/records';
import { ItemRow } from './ItemRow';
import { MoveItemSheet } from './MoveItemSheet';
import { useItemOrder } from './useItemOrder';

const MIN_SEARCHABLE_ITEM_COUNT = 10;

interface ItemListProps {
  kind: ListKind;
  listItems: readonly ListItem[];
  onEdit: (item: ListItem) => void;
  onTryNote: () => void;
  onApplyTemplate: () => void;
}

export function ItemList({
  kind,
  listItems,
  onEdit,
  onTryNote,
  onApplyTemplate,
}: ItemListProps): ReactElement {
  const { items, moveItem } = useItemOrder(listItems, kind);
  const [searchText, setSearchText] = useState('');
  const [movingIndex, setMovingIndex] = useState<number | null>(null);
  // A pan that waits for vertical movement leaves the edge swipe to the navigator.
  const panGesture = useMemo(() => Gesture.Pan().activeOffsetY([-4, 4]), []);
  const sharedKeywordById = useMemo(
    () => new Map(items.map((item) => [item.id, findSharedKeywords(item, listItems)[0]])),
    [items, listItems],
  );
  const { singular, plural } = LIST_KIND_LABELS[kind];

  if (items.length === 0) {
    return (
      <ScrollBody contentStyle={styles.empty}>
        <EmptyState
          icon={LIST_KIND_ICONS[kind]}
          message={`No ${plural} yet.`}
          detail="Add your own, or start from a template."
          action={{ label: 'Apply template', icon: LayoutTemplate, onPress: onApplyTemplate }}
        />
      </ScrollBody>
    );
  }

  const query = foldText(searchText);
  const visibleItems =
    query === ''
      ? items
      : items.filter((item) => foldText([item.name, ...item.keywords].join(', ')).includes(query));
  const sharingCount = [...sharedKeywordById.values()].filter(Boolean).length;
  const movingItem = movingIndex === null ? undefined : items[movingIndex];

  const header = (
    <View style={styles.header}>
      <View style={styles.tools}>
        <Chip label="Try a note" icon={Sparkles} onPress={onTryNote} />
        <Chip label="Apply template" icon={LayoutTemplate} onPress={onApplyTemplate} />
      </View>
      {(items.length >= MIN_SEARCHABLE_ITEM_COUNT || searchText !== '') && (
        <SearchField label="Search names and keywords" value={searchText} onChangeText={setSearchText} />
      )}
      {sharingCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(sharingCount, singular, plural)} share a keyword. If a note fits them equally, the ${singular} is left empty.`}
        />
      )}
    </View>
  );

  return (
    <>
      <ReorderableList
        data={visibleItems}
        keyExtractor={(item) => item.id}
        panGesture={panGesture}
        onReorder={({ from, to }) => moveItem(from, to)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" style={styles.noMatches}>
            No {plural} match your search.
          </AppText>
        }
        renderItem={({ item, index }) => (
          <ItemRow
            item={item}
            sharedKeyword={sharedKeywordById.get(item.id)}
            onPress={() => onEdit(item)}
            onMovePress={query === '' && items.length > 1 ? () => setMovingIndex(index) : undefined}
          />
        )}
      />
      {movingItem && movingIndex !== null && (
        <MoveItemSheet
          name={movingItem.name}
          index={movingIndex}
          itemCount={items.length}
          onMove={(toIndex) => moveItem(movingIndex, toIndex)}
          onClose={() => setMovingIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  tools: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  empty: { flexGrow: 1 },
  noMatches: { padding: spacing.lg },
});
