import Camera from 'lucide-react-native/icons/camera';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FindingCard } from '../../components/findings/FindingCard';
import { CardList } from '../../components/ui/CardList';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { SearchField } from '../../components/ui/SearchField';
import { spacing } from '../../constants/theme';
import type { VisitFilter } from '../../db/queries/visitFindings';
import type { FindingSelection } from '../../hooks/useFindingSelection';
import { useListItems } from '../../hooks/useListItems';
import { useOpenFinding } from '../../hooks/useOpenFinding';
import { usePageLimit } from '../../hooks/usePageLimit';
import { useVisitOutcomes } from '../../hooks/useReinspection';
import { useVisitFindings, type VisitWithCounts } from '../../hooks/useVisits';
import { AreaHeading } from './AreaHeading';
import { ReinspectionPanel } from './ReinspectionPanel';
import { VisitFilterChips } from './VisitFilterChips';
import { VisitOverview } from './VisitOverview';

interface VisitFindingListProps {
  visit: VisitWithCounts;
  filter: VisitFilter;
  selection: FindingSelection;
  onChangeFilter: (filter: VisitFilter) => void;
}

export function VisitFindingList({
  visit,
  filter,
  selection,
  onChangeFilter,
}: VisitFindingListProps): ReactElement {
  const { limit, loadNextPage } = usePageLimit(JSON.stringify(filter));
  const query = useVisitFindings(filter, limit);
  const listItems = useListItems();
  const openFinding = useOpenFinding();
  const getOutcome = useVisitOutcomes(visit);
  const { findings = [], areaCounts = [] } = query.data ?? {};

  const header = (
    <>
      <VisitOverview visit={visit} />
      <ReinspectionPanel visit={visit} />
      {visit.findingCount > 0 && (
        <View style={styles.filters}>
          <SearchField
            label="Search notes and voice"
            value={filter.searchQuery}
            onChangeText={(searchQuery) => onChangeFilter({ ...filter, searchQuery })}
          />
          <VisitFilterChips
            fields={filter.fields}
            listItems={listItems}
            onChange={(fields) => onChangeFilter({ ...filter, fields })}
          />
        </View>
      )}
    </>
  );

  const emptyState =
    visit.findingCount === 0 ? (
      <EmptyState
        icon={Camera}
        message="No findings yet."
        detail="Add one with a photo, your voice or a few words."
      />
    ) : (
      <EmptyState
        icon={SearchX}
        message="No findings match."
        action={{
          label: 'Show all findings',
          onPress: () => onChangeFilter({ ...filter, searchQuery: '', fields: {} }),
        }}
      />
    );

  return (
    <CardList
      data={findings}
      keyExtractor={(finding) => finding.id}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={styles.empty}>
          <QueryBoundary query={query} errorMessage="Couldn’t load the findings.">
            {() => emptyState}
          </QueryBoundary>
        </View>
      }
      onEndReached={() => loadNextPage(findings.length)}
      renderItem={({ item, index }) => (
        <>
          {item.areaId !== findings[index - 1]?.areaId && (
            <AreaHeading
              area={listItems.find(({ id }) => id === item.areaId)}
              findingCount={areaCounts.find(({ areaId }) => areaId === item.areaId)?.findingCount ?? 0}
            />
          )}
          <FindingCard
            finding={item}
            listItems={listItems}
            outcome={getOutcome(item)}
            isSelected={selection.getIsSelected(item.id)}
            onPress={openFinding}
            onToggle={selection.toggleFinding}
          />
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  filters: { gap: spacing.xs, marginTop: 12 },
  empty: { paddingTop: spacing.xl },
});
