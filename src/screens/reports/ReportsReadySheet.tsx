import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { Sheet } from '../../components/ui/Sheet';
import { formatCount } from '../../domain/formatQuantities';
import { summarizeWarnings } from '../../domain/report/reportModel';
import { describeFile, type SavedReport } from '../../domain/report/savedReport';
import { useShareReport } from '../../hooks/useReports';
import type { GeneratedReports } from '../../services/report/generateReport';

export function ReportsReadySheet({
  reports,
  warnings,
  onClose,
}: GeneratedReports & { onClose: () => void }): ReactElement {
  const sharing = useShareReport();
  const onlyReport = reports.length === 1 ? reports[0] : undefined;
  const getName = (report: SavedReport): string => report.description ?? report.title;
  const buttons = (
    <>
      {onlyReport && (
        <Button
          label="Share"
          icon={Share}
          accessibilityLabel={`Share ${getName(onlyReport)}`}
          isLoading={sharing.isPending}
          onPress={() => sharing.mutate(onlyReport)}
        />
      )}
      <Button label="Done" variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <Sheet
      title={onlyReport ? 'Report ready' : `${formatCount(reports.length, 'report')} ready`}
      onClose={onClose}
      footer={buttons}
    >
      {warnings.length > 0 && <Banner tone="warning" message={summarizeWarnings(warnings)} />}
      <AppText color="textSecondary">
        {onlyReport
          ? `${getName(onlyReport)} · ${describeFile(onlyReport)}`
          : 'Tap a report to share it. They are also saved in Reports.'}
      </AppText>
      {!onlyReport && (
        <RowGroup>
          {reports.map((report) => (
            <Row
              key={report.id}
              icon={Share}
              label={getName(report)}
              accessibilityLabel={`Share ${getName(report)}`}
              description={describeFile(report)}
              hasChevron={false}
              disabled={sharing.isPending}
              onPress={() => sharing.mutate(report)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
