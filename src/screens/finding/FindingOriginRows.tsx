import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import type { Finding, Visit } from '../../domain/records';
import { useDateFormat } from '../../hooks/useDateFormat';

interface FindingOriginRowsProps {
  finding: Finding;
  visit: Visit | null;
}

export function FindingOriginRows({ finding, visit }: FindingOriginRowsProps): ReactElement {
  const { formatRelativeDateTime } = useDateFormat();
  return (
    <RowGroup>
      <Row label="Visit" icon={ClipboardList} value={visit?.name} valueTone="muted" />
      <Row
        label="Captured"
        icon={Clock}
        value={formatRelativeDateTime(finding.capturedAt)}
        valueTone="muted"
      />
    </RowGroup>
  );
}
