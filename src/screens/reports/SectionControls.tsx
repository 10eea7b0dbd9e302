import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';

import { Banner } from '../../components/ui/Banner';
import { CheckboxRow } from '../../components/ui/CheckboxRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { formatCount, formatNumber } from '../../domain/formatQuantities';
import { REPORT_SECTIONS } from '../../domain/records';
import type { ReportCounts } from '../../domain/report/reportCounts';
import { SECTION_TITLES } from '../../domain/report/sections';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RequestProps } from './RequestProps';

export function SectionControls({
  request,
  onChange,
  counts,
}: RequestProps & { counts: ReportCounts | null }): ReactElement {
  const navigation = useAppNavigation();
  const { sections, format } = request;
  const describeFindings = (count: number): string => formatCount(count, 'finding is', 'findings are');

  return (
    <>
      <RowGroup title="Sections">
        {REPORT_SECTIONS.map((section) => (
          <CheckboxRow
            key={section}
            label={SECTION_TITLES[section]}
            value={counts ? formatNumber(counts.bySection[section]) : undefined}
            isChecked={format === 'csv' || sections.includes(section)}
            disabled={format === 'csv'}
            onChange={(isChecked) =>
              onChange({
                sections: isChecked ? [...sections, section] : sections.filter((other) => other !== section),
              })
            }
          />
        ))}
      </RowGroup>
      {counts !== null && counts.omittedCount > 0 && (
        <Banner
          tone="warning"
          message={`${describeFindings(counts.omittedCount)} in none of these sections.`}
        />
      )}
      {counts !== null && counts.inboxCount > 0 && (
        <Banner
          icon={Inbox}
          message={`${describeFindings(counts.inboxCount)} still in the Inbox.`}
          action={{ label: 'Review', onPress: () => navigation.popTo('Tabs', { screen: 'Inbox' }) }}
        />
      )}
    </>
  );
}
