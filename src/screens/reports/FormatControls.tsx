import File from 'lucide-react-native/icons/file';
import Image from 'lucide-react-native/icons/image';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { AppText } from '../../components/ui/AppText';
import { ProBadge } from '../../components/ui/ProBadge';
import { RowGroup } from '../../components/ui/RowGroup';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { REPORT_FORMATS, type ReportFormat } from '../../domain/records';
import { REPORT_FORMAT_NAMES } from '../../domain/report/reportRequest';
import { ReportProfileRow } from '../settings/ReportProfileRow';
import { ChoiceRow } from './ChoiceRow';
import type { RequestProps } from './RequestProps';
import { useReportPlan } from './useReportPlan';

const PHOTO_QUALITY_OPTIONS = [
  { value: 'email', label: 'Email size', description: 'Quick to make and to send' },
  { value: 'high', label: 'High', description: 'Sharper, and about four times the size' },
] as const;

const PAPER_SIZE_OPTIONS = [
  { value: 'a4', label: 'A4', description: '210 × 297 mm' },
  { value: 'letter', label: 'Letter', description: '8.5 × 11 in' },
] as const;

export function FormatControls({ request, onChange }: RequestProps): ReactElement {
  const { needsPro, runWithPro } = useReportPlan();

  function selectFormat(format: ReportFormat): void {
    if (format === 'pdf') onChange({ format });
    else runWithPro('reportFormats', () => onChange({ format }));
  }

  return (
    <>
      <SectionLabel>Format</SectionLabel>
      <SegmentedControl
        label="Format"
        options={REPORT_FORMATS.map((format) => ({
          value: format,
          label: REPORT_FORMAT_NAMES[format],
          hasProBadge: needsPro && format !== 'pdf',
        }))}
        value={request.format}
        onChange={selectFormat}
      />
      {request.format === 'csv' && (
        <AppText variant="caption" color="textSecondary">
          A spreadsheet with one row for every finding, and no photos.
        </AppText>
      )}
      <RowGroup>
        <SwitchRow
          icon={Users}
          label="One report per owner"
          accessory={needsPro && <ProBadge />}
          accessibilityLabel={needsPro ? 'One report per owner, Pro' : undefined}
          isOn={request.isPerOwner}
          onChange={(isPerOwner) => runWithPro('reportFilters', () => onChange({ isPerOwner }))}
        />
        {request.format !== 'csv' && (
          <>
            <ChoiceRow
              icon={Image}
              label="Photo quality"
              options={PHOTO_QUALITY_OPTIONS}
              value={request.photoQuality}
              onChange={(photoQuality) => onChange({ photoQuality })}
            />
            <ChoiceRow
              icon={File}
              label="Paper size"
              options={PAPER_SIZE_OPTIONS}
              value={request.paperSize}
              onChange={(paperSize) => onChange({ paperSize })}
            />
            <ReportProfileRow />
          </>
        )}
      </RowGroup>
    </>
  );
}
