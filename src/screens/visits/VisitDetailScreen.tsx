import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RecordScreenBoundary } from '../../components/findings/RecordScreenBoundary';
import { SelectionFooter } from '../../components/selection/SelectionFooter';
import { SelectionHeader } from '../../components/selection/SelectionHeader';
import { Button } from '../../components/ui/Button';
import { ButtonRow } from '../../components/ui/ButtonRow';
import { Footer } from '../../components/ui/Footer';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { spacing } from '../../constants/theme';
import { matchesVisitFilter, type VisitFilter } from '../../db/queries/visitFindings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFindingSelection } from '../../hooks/useFindingSelection';
import { useVisit, type VisitWithCounts } from '../../hooks/useVisits';
import type { RootScreenProps } from '../../navigation/routes';
import { VisitFindingList } from './VisitFindingList';
import { VisitMenu } from './VisitMenu';

export function VisitDetailScreen({ route }: RootScreenProps<'VisitDetail'>): ReactElement {
  return (
    <RecordScreenBoundary query={useVisit(route.params.visitId)} recordName="visit">
      {(visit) => <LoadedVisit key={visit.id} visit={visit} />}
    </RecordScreenBoundary>
  );
}

function LoadedVisit({ visit }: { visit: VisitWithCounts }): ReactElement {
  const visitId = visit.id;
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<VisitFilter>({ visitId, searchQuery: '', fields: {} });
  const selection = useFindingSelection(['visit', filter], matchesVisitFilter(filter));

  const footer = selection.isActive ? (
    <SelectionFooter selection={selection} />
  ) : (
    <Footer>
      <ButtonRow>
        <Button
          label="Report"
          icon={FileText}
          variant="secondary"
          onPress={() => navigation.navigate('ReportBuilder', { visitId })}
        />
        <Button
          label="Add finding"
          icon={Camera}
          onPress={() => navigation.navigate('Capture', { visitId })}
          style={styles.addButton}
        />
      </ButtonRow>
    </Footer>
  );

  return (
    <Screen footer={footer}>
      {selection.isActive ? (
        <SelectionHeader selection={selection} />
      ) : (
        <ScreenHeader right={<VisitMenu visit={visit} onSelectFindings={selection.startSelection} />} />
      )}
      <VisitFindingList visit={visit} filter={filter} selection={selection} onChangeFilter={setFilter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Keeps the label on one line at a width of 320 points.
  addButton: { paddingHorizontal: spacing.xs },
});
