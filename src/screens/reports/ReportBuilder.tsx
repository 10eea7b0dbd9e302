import { useState, type ReactElement } from 'react';

import { Banner } from '../../components/ui/Banner';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { REPORT_SECTIONS } from '../../domain/records';
import { getReportCounts } from '../../domain/report/reportCounts';
import {
  getDefaultPaperSize,
  getRequiredFeatures,
  type ReportRequest,
  type ReportScope,
} from '../../domain/report/reportRequest';
import { useFindingGroups, usePhotoGroups } from '../../hooks/useReports';
import { useServiceContext } from '../../hooks/useServiceContext';
import { FormatControls } from './FormatControls';
import { GenerateFooter } from './GenerateFooter';
import { ScopeControls } from './ScopeControls';
import { SectionControls } from './SectionControls';
import { useReportPlan } from './useReportPlan';

/** Holds only the user's choices. Everything else follows the defaults, also when the latest visit changes. */
export function ReportBuilder({ defaultVisitId }: { defaultVisitId: string }): ReactElement {
  const { getLocale } = useServiceContext();
  const { needsPro } = useReportPlan();
  const [choices, setChoices] = useState<Partial<ReportRequest>>({});
  const defaultScope: ReportScope = { type: 'visit', visitId: defaultVisitId };
  const request: ReportRequest = {
    scope: defaultScope,
    areaIds: [],
    ownerIds: [],
    sections: [...REPORT_SECTIONS],
    format: 'pdf',
    isPerOwner: false,
    paperSize: getDefaultPaperSize(getLocale().regionCode),
    photoQuality: 'email',
    ...choices,
  };
  // Pro can lapse while the Builder is open, and a free user has no control that clears a filter.
  if (needsPro && getRequiredFeatures(request).length > 0) setChoices({ sections: request.sections });

  const groups = useFindingGroups(request);
  const photoGroups = usePhotoGroups(request);
  const counts = groups.data ? getReportCounts(groups.data, photoGroups.data ?? [], request) : null;
  const requestProps = {
    request,
    onChange: (changes: Partial<ReportRequest>) => setChoices((current) => ({ ...current, ...changes })),
  };

  return (
    <Screen footer={<GenerateFooter request={request} counts={photoGroups.data ? counts : null} />}>
      <ScreenHeader title="New report" />
      <ScrollBody>
        <ScopeControls {...requestProps} defaultScope={defaultScope} />
        {(groups.isError || photoGroups.isError) && (
          <Banner
            tone="error"
            message="Couldn’t count the findings."
            action={{
              label: 'Try again',
              onPress: () => void Promise.all([groups.refetch(), photoGroups.refetch()]),
            }}
          />
        )}
        <SectionControls {...requestProps} counts={counts} />
        <FormatControls {...requestProps} />
      </ScrollBody>
    </Screen>
  );
}
