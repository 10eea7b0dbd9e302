import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Footer } from '../../components/ui/Footer';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { LIST_KIND_LABELS } from '../../constants/listKindLabels';
import { spacing } from '../../constants/theme';
import { LIST_KINDS, type ListItem, type ListKind } from '../../domain/records';
import { useListItemsQuery } from '../../hooks/useListItems';
import type { RootScreenProps } from '../../navigation/routes';
import { AddSeveralSheet } from './AddSeveralSheet';
import { ApplyTemplateSheet } from './ApplyTemplateSheet';
import { ItemList } from './ItemList';
import { ListItemSheet } from './ListItemSheet';
import { RematchBanner } from './RematchBanner';
import { TryNoteSheet } from './TryNoteSheet';

type OpenSheet = { type: 'item'; item: ListItem | null } | { type: 'addSeveral' | 'template' | 'tryNote' };

const KIND_OPTIONS = LIST_KINDS.map((kind) => ({ value: kind, label: LIST_KIND_LABELS[kind].pluralTitle }));

export function ListsScreen({ route }: RootScreenProps<'Lists'>): ReactElement {
  const query = useListItemsQuery();
  const [kind, setKind] = useState<ListKind>(route.params?.kind ?? 'area');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [havePhrasesChanged, setHavePhrasesChanged] = useState(false);

  const sheetProps = { onClose: () => setSheet(null), onPhrasesChange: () => setHavePhrasesChanged(true) };

  const footer = query.data && (
    <Footer>
      {havePhrasesChanged && <RematchBanner onMatched={() => setHavePhrasesChanged(false)} />}
      <ButtonRow>
        <Button label="Add several" variant="secondary" onPress={() => setSheet({ type: 'addSeveral' })} />
        <Button
          label={`Add ${LIST_KIND_LABELS[kind].singular}`}
          onPress={() => setSheet({ type: 'item', item: null })}
        />
      </ButtonRow>
    </Footer>
  );

  return (
    <Screen footer={footer}>
      <ScreenHeader title="Lists" />
      <View style={styles.kinds}>
        <SegmentedControl label="List" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      </View>
      <QueryBoundary query={query} errorMessage="Couldn’t load your lists.">
        {(listItems) => (
          <>
            <ItemList
              key={kind}
              kind={kind}
              listItems={listItems}
              onEdit={(item) => setSheet({ type: 'item', item })}
              onTryNote={() => setSheet({ type: 'tryNote' })}
              onApplyTemplate={() => setSheet({ type: 'template' })}
            />
            {sheet?.type === 'item' && (
              <ListItemSheet kind={kind} item={sheet.item} listItems={listItems} {...sheetProps} />
            )}
            {sheet?.type === 'addSeveral' && (
              <AddSeveralSheet kind={kind} listItems={listItems} {...sheetProps} />
            )}
            {sheet?.type === 'template' && <ApplyTemplateSheet listItems={listItems} {...sheetProps} />}
            {sheet?.type === 'tryNote' && <TryNoteSheet listItems={listItems} onClose={sheetProps.onClose} />}
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  kinds: { paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
