import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Footer } from '../../components/ui/Footer';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Sheet } from '../../components/ui/Sheet';
import { LIMITS } from '../../constants/limits';
import { formatCount, formatFileSize } from '../../domain/formatQuantities';
import type { ReportCounts } from '../../domain/report/reportCounts';
import type { ReportRequest } from '../../domain/report/reportRequest';
import { describePhotoLimit, NO_SECTIONS_MESSAGE } from '../../domain/report/validateReport';
import { ReportsReadySheet } from './ReportsReadySheet';
import { useReportGeneration } from './useReportGeneration';

/** Returns why the report cannot be made, or null. The limit applies to each owner's file, not to their sum. */
function getRefusal({ format, sections, isPerOwner }: ReportRequest, photoCount: number): string | null {
  if (format !== 'csv' && sections.length === 0) return NO_SECTIONS_MESSAGE;
  return !isPerOwner && photoCount > LIMITS.photosPerReport ? describePhotoLimit(photoCount) : null;
}

function describeContent({ findingCount, photoCount, estimatedBytes }: ReportCounts): string {
  const photos = photoCount > 0 ? [formatCount(photoCount, 'photo')] : [];
  return [formatCount(findingCount, 'finding'), ...photos, `about ${formatFileSize(estimatedBytes)}`].join(
    ' · ',
  );
}

export function GenerateFooter({
  request,
  counts,
}: {
  request: ReportRequest;
  counts: ReportCounts | null;
}): ReactElement {
  const { percent, errorMessage, result, startGeneration, resetGeneration } = useReportGeneration();
  const refusal = getRefusal(request, counts?.photoCount ?? 0);
  const content = counts ? describeContent(counts) : 'Counting findings…';

  return (
    <Footer>
      {errorMessage !== null && refusal === null && (
        <Banner tone="error" message={`Couldn’t make the report. ${errorMessage}`} />
      )}
      <AppText variant="caption" color={refusal === null ? 'textSecondary' : 'critical'} align="center">
        {refusal ?? content}
      </AppText>
      <Button
        label="Generate"
        icon={Share}
        disabled={refusal !== null || percent !== null}
        onPress={() => startGeneration(request)}
      />
      {percent !== null && (
        <Sheet
          title={request.isPerOwner ? 'Making your reports' : 'Making your report'}
          onClose={resetGeneration}
          footer={<Button label="Cancel" variant="secondary" onPress={resetGeneration} />}
        >
          <AppText color="textSecondary">{content}</AppText>
          <ProgressBar label="Report progress" fraction={percent / 100} />
          <AppText variant="captionMedium">{percent}% done. Keep Snagwren open.</AppText>
        </Sheet>
      )}
      {result && <ReportsReadySheet {...result} onClose={resetGeneration} />}
    </Footer>
  );
}
