/** Who makes a write: the user at the time `now`, or the app by itself (a transcript, a new match). */
export type WriteOrigin = { type: 'user'; now: number } | { type: 'automatic' };

export const AUTOMATIC_WRITE: WriteOrigin = { type: 'automatic' };

export function createUserWrite(now: number): WriteOrigin {
  return { type: 'user', now };
}

/**
 * Returns the lower bound of a write's `updatedAt`, which is `max(bound, previous + 1)`.
 *
 * Adding 1 ms lets an edit beat the version it replaces even when this phone's clock is behind. An automatic
 * write advances by only that 1 ms, so it never beats a person's edit on another phone.
 */
export function getUpdatedAtLowerBound(origin: WriteOrigin): number {
  return origin.type === 'user' ? origin.now : 0;
}
