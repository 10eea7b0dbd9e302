import type { ReactElement } from 'react';

import { getFindingTitle, type FindingSummary } from '../../domain/findingSummary';
import { AppText } from '../ui/AppText';

export function FindingTitle({ finding }: { finding: FindingSummary }): ReactElement {
  return (
    <AppText variant="bodyMedium" numberOfLines={2}>
      <AppText variant="bodyBold" color="link">
        #{finding.sequenceNumber}
      </AppText>{' '}
      {getFindingTitle(finding)}
    </AppText>
  );
}
