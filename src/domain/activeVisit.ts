import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { LIMITS } from '../constants/limits';
import type { Visit } from './records';

/** The visit last started or captured into, at `usedAt`, stays active until it is finished, deleted or idle. */
export function isVisitActive(visit: Visit, usedAt: number, now: number): boolean {
  const isIdle = now - usedAt >= hoursToMilliseconds(LIMITS.activeVisitIdleHours);
  return visit.closedAt === null && visit.deletedAt === null && !isIdle;
}
