import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SyncStatusStrip } from '../../components/sync/SyncStatusStrip';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { EmptyState } from '../../components/ui/EmptyState';
import { LargeTitleHeader } from '../../components/ui/LargeTitleHeader';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { spacing } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { usePageLimit } from '../../hooks/usePageLimit';
import { useVisitList } from '../../hooks/useVisits';
import { ActiveVisitCard } from './ActiveVisitCard';
import { SearchResults } from './SearchResults';
import { VisitCard } from './VisitCard';

export function VisitsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const [searchQuery, setSearchQuery] = useState('');
  const { limit, loadNextPage } = usePageLimit();
  const visitList = useVisitList(limit);
  const hasVisits = Boolean(visitList.data?.activeVisit ?? visitList.data?.otherVisits[0]);
  const newVisitAction = { label: 'New visit', icon: Plus, onPress: () => navigation.navigate('VisitForm') };

  return (
    <Screen>
      <LargeTitleHeader
        title="Visits"
        right={hasVisits && <Button {...newVisitAction} variant="secondary" />}
      />
      <SyncStatusStrip />
      {hasVisits && (
        <SearchField
          label="Search all findings"
          value={searchQuery}
          onChangeText={setSearchQuery}
          style={styles.search}
        />
      )}
      <QueryBoundary query={visitList} errorMessage="Couldn’t load your visits.">
        {({ activeVisit, otherVisits }) => {
          if (!hasVisits) {
            return (
              <EmptyState
                icon={ClipboardList}
                message="No visits yet. Start one to capture findings."
                action={newVisitAction}
              />
            );
          }
          if (searchQuery.trim() !== '') return <SearchResults searchQuery={searchQuery} />;
          return (
            <CardList
              data={otherVisits}
              keyExtractor={(visit) => visit.id}
              renderItem={({ item }) => <VisitCard visit={item} />}
              onEndReached={() => loadNextPage(otherVisits.length)}
              ListHeaderComponent={
                activeVisit && (
                  <>
                    <ActiveVisitCard visit={activeVisit} />
                    {otherVisits.length > 0 && (
                      <SectionLabel style={styles.sectionLabel}>Earlier</SectionLabel>
                    )}
                  </>
                )
              }
            />
          );
        }}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.md, marginBottom: 12 },
  sectionLabel: { marginTop: spacing.md, marginBottom: 10 },
});
