import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';

import type { DueState } from '../../hooks/useDueState';
import { Badge } from '../ui/Badge';

export function DueBadge({ dueState }: { dueState: DueState }): ReactElement {
  return <Badge label={dueState.label} tone={dueState.isOverdue ? 'critical' : 'info'} icon={Clock} />;
}
