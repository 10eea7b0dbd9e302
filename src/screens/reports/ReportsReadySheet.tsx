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
import { describeFile } from '../../domain/report/savedReport';
import { useShareReport } from '../../hooks/useReports';
import type { GeneratedReports } from '../../services/report/generateReport';

export function ReportsReadySheet({
  reports,
  warnings,
  onClose,
}: GeneratedReports & { onClose: () => void }): ReactElement {
  const sharing = useShareReport();
  const title = reports.length === 1 ? 'Report ready' : `${formatCount(reports.length, 'report')} ready`;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label="Done" variant="secondary" onPress={onClose} />}
    >
      {warnings.length > 0 && <Banner tone="warning" message={summarizeWarnings(warnings)} />}
      <AppText color="textSecondary">Tap a report to share it. You can also find it in Reports.</AppText>
      <RowGroup>
        {reports.map((report) => (
          <Row
            key={report.id}
            icon={Share}
            label={report.description ?? report.title}
            accessibilityLabel={`Share ${report.description ?? report.title}`}
            description={describeFile(report)}
            disabled={sharing.isPending}
            onPress={() => sharing.mutate(report)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
