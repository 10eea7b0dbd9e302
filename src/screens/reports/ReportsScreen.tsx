import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';

import { ActionSheet } from '../../components/ui/ActionSheet';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { EmptyState } from '../../components/ui/EmptyState';
import { LargeTitleHeader } from '../../components/ui/LargeTitleHeader';
import { QueryBoundary } from '../../components/ui/QueryBoundary';
import { Screen } from '../../components/ui/Screen';
import { getSavedReports } from '../../db/queries/savedReports';
import type { SavedReport } from '../../domain/report/savedReport';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { usePageLimit } from '../../hooks/usePageLimit';
import { useShareReport } from '../../hooks/useReports';
import { useServiceMutation } from '../../hooks/useServiceMutation';
import { deleteReport } from '../../services/report/savedReports';
import { SavedReportCard } from './SavedReportCard';

export function ReportsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const { limit, loadNextPage } = usePageLimit();
  const [menuReport, setMenuReport] = useState<SavedReport | null>(null);
  const [reportToDelete, setReportToDelete] = useState<SavedReport | null>(null);
  const reportsQuery = useDatabaseQuery({
    queryKey: ['savedReports', limit],
    tables: ['saved_reports'],
    query: (connection) => getSavedReports(connection, limit),
    keepsPreviousData: true,
  });
  const sharing = useShareReport();
  const deletion = useServiceMutation(deleteReport, {
    onSuccess: () => setReportToDelete(null),
    errorMessage: 'Couldn’t delete the report. Try again.',
  });
  const newReportAction = {
    label: 'New report',
    icon: Plus,
    onPress: () => navigation.navigate('ReportBuilder'),
  };

  return (
    <Screen>
      <LargeTitleHeader
        title="Reports"
        right={Boolean(reportsQuery.data?.length) && <Button {...newReportAction} variant="secondary" />}
      />
      <QueryBoundary query={reportsQuery} errorMessage="Couldn’t load your reports.">
        {(reports) =>
          reports.length === 0 ? (
            <EmptyState
              icon={FileText}
              message="No reports yet. Turn a visit into a report for your client."
              action={newReportAction}
            />
          ) : (
            <CardList
              data={reports}
              keyExtractor={(report) => report.id}
              renderItem={({ item }) => (
                <SavedReportCard report={item} onShare={sharing.mutate} onOpenMenu={setMenuReport} />
              )}
              onEndReached={() => loadNextPage(reports.length)}
            />
          )
        }
      </QueryBoundary>
      {menuReport && (
        <ActionSheet
          title={menuReport.title}
          actions={[
            { label: 'Share', icon: Share, onPress: () => sharing.mutate(menuReport) },
            {
              label: 'Delete',
              icon: Trash2,
              isDestructive: true,
              onPress: () => setReportToDelete(menuReport),
            },
          ]}
          onClose={() => setMenuReport(null)}
        />
      )}
      {reportToDelete && (
        <ConfirmSheet
          isDestructive
          title="Delete this report?"
          message="The file is removed from this phone. Your findings and photos are kept."
          confirmLabel="Delete report"
          isLoading={deletion.isPending}
          onConfirm={() => deletion.mutate(reportToDelete)}
          onClose={() => setReportToDelete(null)}
        />
      )}
    </Screen>
  );
}
