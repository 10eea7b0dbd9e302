/**
 * When deleted data is purged. A first run marks it, and a later run purges it once both its retention and a
 * grace period since the mark have passed. A clock that jumps forward therefore only marks, and the mark is
 * removed when the clock is corrected. With a correct clock and daily use, both periods end together.
 */
import { millisecondsInDay } from 'date-fns/constants';

import { LIMITS } from '../constants/limits';

export const PURGE_KINDS = ['visit', 'finding', 'photo', 'voiceNote', 'file'] as const;
export type PurgeKind = (typeof PURGE_KINDS)[number];

export const RETENTION_MS = LIMITS.recentlyDeletedDays * millisecondsInDay;
export const PURGE_GRACE_MS = LIMITS.purgeGraceDays * millisecondsInDay;

/** Returns the latest deletion time that gets a mark at `now`. */
export function getMarkCutoff(now: number): number {
  return now - RETENTION_MS + PURGE_GRACE_MS;
}

/** Returns the days until the purge, rounded up, from 1 to the retention period. */
export function getRemainingDays(trashedAt: number, markedAt: number | null, now: number): number {
  const purgeAt = Math.max(trashedAt + RETENTION_MS, (markedAt ?? now) + PURGE_GRACE_MS);
  return Math.min(Math.max(Math.ceil((purgeAt - now) / millisecondsInDay), 1), LIMITS.recentlyDeletedDays);
}
