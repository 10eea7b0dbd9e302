import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/ui/EmptyState';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { getVisits } from '../../db/queries/visits';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import type { RootScreenProps } from '../../navigation/routes';
import { ReportBuilder } from './ReportBuilder';

export function ReportBuilderScreen({ navigation, route }: RootScreenProps<'ReportBuilder'>): ReactElement {
  const latestVisits = useDatabaseQuery({
    queryKey: ['latestVisit'],
    tables: ['visits'],
    query: (connection) => getVisits(connection, 1),
  });
  const defaultVisitId = route.params?.visitId ?? latestVisits.data?.[0]?.id;
  if (defaultVisitId !== undefined) return <ReportBuilder defaultVisitId={defaultVisitId} />;

  return (
    <Screen>
      <ScreenHeader title="New report" />
      <QueryBoundary query={latestVisits} errorMessage="Couldn’t load your visits.">
        {() => (
          <EmptyState
            icon={FileText}
            message="Nothing to report yet. Start a visit and capture some findings."
            action={{ label: 'New visit', icon: Plus, onPress: () => navigation.replace('VisitForm') }}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
