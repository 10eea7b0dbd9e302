import { useState, type ReactElement } from 'react';

import { RowGroup } from '../../components/ui/RowGroup';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { createLastDaysRange } from '../../domain/report/dateRanges';
import type { ReportScope } from '../../domain/report/reportRequest';
import { useServiceContext } from '../../hooks/useServiceContext';
import { DateRangeRows } from './DateRangeRows';
import { FilterRow } from './FilterRow';
import type { RequestProps } from './RequestProps';
import { TemplateRow } from './TemplateRow';
import { useReportPlan } from './useReportPlan';
import { VisitRow } from './VisitRow';

const DEFAULT_DAY_COUNT = 7;

export function ScopeControls({
  request,
  onChange,
  defaultScope,
}: RequestProps & { defaultScope: ReportScope }): ReactElement {
  const { clock } = useServiceContext();
  const { needsPro, runWithPro } = useReportPlan();
  const { scope } = request;
  /** The scope of the other segment, so that switching back restores it. */
  const [otherScope, setOtherScope] = useState<ReportScope | null>(null);

  function switchScope(type: ReportScope['type']): void {
    if (type === scope.type) return;
    const initialScope =
      type === 'visit' ? defaultScope : { type, ...createLastDaysRange(DEFAULT_DAY_COUNT, clock.getTime()) };
    setOtherScope(scope);
    onChange({ scope: otherScope?.type === type ? otherScope : initialScope });
  }

  return (
    <>
      <SegmentedControl
        label="Scope"
        options={[
          { value: 'visit', label: 'One visit' },
          { value: 'dateRange', label: 'Date range', hasProBadge: needsPro },
        ]}
        value={scope.type}
        onChange={(type) =>
          type === 'visit' ? switchScope(type) : runWithPro('reportFilters', () => switchScope(type))
        }
      />
      <RowGroup>
        {scope.type === 'visit' ? (
          <VisitRow
            visitId={scope.visitId}
            onChange={(visitId) => onChange({ scope: { type: 'visit', visitId } })}
          />
        ) : (
          <DateRangeRows
            range={scope}
            onChange={(range) => onChange({ scope: { type: 'dateRange', ...range } })}
          />
        )}
        <FilterRow request={request} onChange={onChange} />
        <TemplateRow request={request} onChange={onChange} />
      </RowGroup>
    </>
  );
}
