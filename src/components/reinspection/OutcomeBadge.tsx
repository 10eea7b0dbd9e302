import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleX from 'lucide-react-native/icons/circle-x';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { OUTCOME_LABELS, type VisitOutcome } from '../../domain/reinspection';
import { Badge } from '../ui/Badge';

const BADGE_PROPS = {
  pending: { tone: 'info', icon: CircleDashed },
  fixed: { tone: 'done' },
  notFixed: { tone: 'critical', icon: CircleX },
  new: { tone: 'info', icon: Plus },
} as const;

export function OutcomeBadge({ outcome }: { outcome: VisitOutcome }): ReactElement {
  return <Badge label={OUTCOME_LABELS[outcome]} {...BADGE_PROPS[outcome]} />;
}
