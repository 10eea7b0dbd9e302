import type { ReactElement } from 'react';

import type { ListItem } from '../../domain/records';
import { Badge } from '../ui/Badge';

/** A finding with no status counts as open. */
export function StatusBadge({ status }: { status: ListItem | undefined }): ReactElement {
  return <Badge label={status?.name ?? 'No status'} tone={status?.isDone ? 'done' : 'open'} />;
}
