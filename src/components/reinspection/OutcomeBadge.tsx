import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';

import type { ReinspectionOutcome } from '../../domain/records';
import { OUTCOME_LABELS } from '../../domain/reinspection';
import { Badge } from '../ui/Badge';

const BADGE_PROPS = {
  pending: { tone: 'info', icon: CircleDashed },
  fixed: { tone: 'done' },
  notFixed: { tone: 'critical', icon: CircleX },
} as const;

export function OutcomeBadge({ outcome }: { outcome: ReinspectionOutcome }): ReactElement {
  return <Badge label={OUTCOME_LABELS[outcome]} {...BADGE_PROPS[outcome]} />;
}
