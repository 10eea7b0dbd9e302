import type { PinnedFields } from './draft';

/** Settings belong to one phone and are never synced. */
export interface Settings {
  /** Identifies this installation to sync. A restore or a reinstall replaces it. */
  deviceId: string;
  isOnboarded: boolean;
  appLockOn: boolean;
  syncOn: boolean;
  /** Local time as "HH:mm". */
  dailyReviewTime: string;
  captureCount: number;
  /** True from when the store reports that Pro has ended until the user closes the notice. */
  hasUnseenLapse: boolean;
  lastBackupAt: number | null;
  /** When the purge job last looked for media that nothing names. */
  lastMediaScanAt: number | null;
  /** The visit last started or captured into. `getActiveVisit` decides whether it still applies. */
  activeVisitId: string | null;
  activeVisitUsedAt: number | null;
  pinnedFields: PinnedFields | null;
}
