import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';

import { FindingCard } from '../../components/findings/FindingCard';
import { CardList } from '../../components/ui/CardList';
import { EmptyState } from '../../components/ui/EmptyState';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { useFindingSearch } from '../../hooks/useFindings';
import { useListItems } from '../../hooks/useListItems';
import { useOpenFinding } from '../../hooks/useOpenFinding';
import { usePageLimit } from '../../hooks/usePageLimit';

export function SearchResults({ searchQuery }: { searchQuery: string }): ReactElement {
  const { limit, loadNextPage } = usePageLimit(searchQuery);
  const search = useFindingSearch(searchQuery, limit);
  const listItems = useListItems();
  const openFinding = useOpenFinding();

  return (
    <QueryBoundary query={search} errorMessage="Couldn’t search your findings.">
      {(findings) => (
        <CardList
          data={findings}
          keyExtractor={(finding) => finding.id}
          renderItem={({ item }) => (
            <FindingCard finding={item} listItems={listItems} showsVisitName onPress={openFinding} />
          )}
          onEndReached={() => loadNextPage(findings.length)}
          ListEmptyComponent={
            <EmptyState
              icon={SearchX}
              message="No findings match."
              detail="Search looks in notes, voice transcripts and finding numbers."
            />
          }
        />
      )}
    </QueryBoundary>
  );
}
