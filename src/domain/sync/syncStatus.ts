/** Why the last run stopped. */
export const SYNC_PROBLEMS = [
  'signedOut',
  'unreachable',
  'storageFull',
  'phoneFull',
  'accountChanged',
  'failed',
] as const;
export type SyncProblem = (typeof SYNC_PROBLEMS)[number];

export interface SyncFacts {
  isConfigured: boolean;
  isOn: boolean;
  isPro: boolean;
  problem: SyncProblem | null;
  lastSyncedAt: number | null;
  /** Records and media files that this phone has yet to send. */
  outgoingCount: number;
  /** Records and files that are known to exist and have yet to arrive. */
  incomingCount: number;
  /** The part of `incomingCount` that depends on an upload that another device has yet to make. */
  notUploadedCount: number;
  /** Changes written by a newer version of the app. */
  newerCount: number;
  damagedCount: number;
  /** Findings that the first sync moved to Recently deleted, until the user dismisses the notice. */
  trashedCount: number;
}

export type SyncStatusType =
  | SyncProblem
  | 'notConfigured'
  | 'off'
  | 'paused'
  | 'syncing'
  | 'waitingForDevice'
  | 'updateRequired'
  | 'upToDate';

export interface SyncStatus extends SyncFacts {
  type: SyncStatusType;
}

/** The first condition that holds decides, so `upToDate` means that nothing at all is outstanding. */
export function getSyncStatusType(facts: SyncFacts): SyncStatusType {
  if (!facts.isConfigured) return 'notConfigured';
  if (!facts.isOn) return 'off';
  if (!facts.isPro) return 'paused';
  if (facts.problem !== null) return facts.problem;
  if (facts.newerCount > 0) return 'updateRequired';
  const transferCount = facts.outgoingCount + facts.incomingCount - facts.notUploadedCount;
  if (transferCount > 0 || facts.lastSyncedAt === null) return 'syncing';
  return facts.notUploadedCount > 0 ? 'waitingForDevice' : 'upToDate';
}
