import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FindingFieldSheet } from '../../components/findings/FindingFieldSheet';
import { SelectionFooter } from '../../components/selection/SelectionFooter';
import { SelectionHeader } from '../../components/selection/SelectionHeader';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { EmptyState } from '../../components/ui/EmptyState';
import { LargeTitleHeader } from '../../components/ui/LargeTitleHeader';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { spacing } from '../../constants/theme';
import { IS_IN_INBOX } from '../../db/queries/findingConditions';
import type { Finding, ListKind } from '../../domain/records';
import { useFindingSelection } from '../../hooks/useFindingSelection';
import { useListItems } from '../../hooks/useListItems';
import { useOpenFinding } from '../../hooks/useOpenFinding';
import { usePageLimit } from '../../hooks/usePageLimit';
import { useInboxFindings } from '../../hooks/useReview';
import { useUndoableEdit } from '../../hooks/useUndoableEdit';
import { useHiddenTabBar } from '../../navigation/hiddenTabBar';
import { DailyReviewCard } from './DailyReviewCard';
import { InboxRow } from './InboxRow';

export function InboxScreen(): ReactElement {
  const { limit, loadNextPage } = usePageLimit();
  const query = useInboxFindings(limit);
  const listItems = useListItems();
  const openFinding = useOpenFinding();
  const { markReviewed } = useUndoableEdit();
  const selection = useFindingSelection(['inbox'], IS_IN_INBOX);
  const [pickerTarget, setPickerTarget] = useState<{ finding: Finding; kind: ListKind } | null>(null);

  // This footer replaces the tab bar, so it applies the bottom inset itself.
  useHiddenTabBar(selection.isActive);
  const footer = selection.isActive && (
    <BottomTabBarHeightContext value={undefined}>
      <SelectionFooter selection={selection} />
    </BottomTabBarHeightContext>
  );

  return (
    <Screen footer={footer}>
      {selection.isActive ? (
        <SelectionHeader selection={selection} />
      ) : (
        <LargeTitleHeader
          title="Inbox"
          right={
            Boolean(query.data?.length) && (
              <Button label="Select" variant="ghost" onPress={selection.startSelection} />
            )
          }
        />
      )}
      <QueryBoundary query={query} errorMessage="Couldn’t load the Inbox.">
        {(findings) => (
          <CardList
            data={findings}
            keyExtractor={(finding) => finding.id}
            ListHeaderComponent={selection.isActive ? null : <DailyReviewCard />}
            ListEmptyComponent={
              <View style={styles.empty}>
                <EmptyState
                  icon={CircleCheck}
                  tone="done"
                  message="All caught up."
                  detail="Findings that need a second look will wait for you here."
                />
              </View>
            }
            onEndReached={() => loadNextPage(findings.length)}
            renderItem={({ item, index }) => (
              <>
                {item.visitId !== findings[index - 1]?.visitId && (
                  <SectionLabel style={styles.visitName}>{item.visitName}</SectionLabel>
                )}
                <InboxRow
                  finding={item}
                  listItems={listItems}
                  isSelected={selection.getIsSelected(item.id)}
                  onOpen={openFinding}
                  onToggle={selection.toggleFinding}
                  onMarkReviewed={markReviewed}
                  onPickField={setPickerTarget}
                />
              </>
            )}
          />
        )}
      </QueryBoundary>
      {pickerTarget && <FindingFieldSheet {...pickerTarget} onClose={() => setPickerTarget(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  visitName: { marginTop: spacing.sm, marginBottom: 10 },
  empty: { paddingTop: spacing.xl },
});
