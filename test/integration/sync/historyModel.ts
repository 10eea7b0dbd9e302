/** The expected outcome of a history, from the user's actions alone. It shares no code with the sync engine. */

export const DELETED = '(deleted)';

interface ModelVersion {
  updatedAt: number;
  /** The visit's name, the finding's note or the photo's path, or else `DELETED`. */
  label: string;
  /** Null for a write that the app made by itself. */
  deviceId: string | null;
}

/** An automatic write adds 1 ms, and a history makes far fewer than this many to one record. */
const MAX_AUTOMATIC_DRIFT_MS = 50;

export interface HistoryModel {
  addUserWrite(key: string, label: string, deviceId: string, now: number, previousUpdatedAt?: number): void;
  /** Notes a version seen on a phone. Returns false when no user's write or automatic write explains it. */
  addObservedVersion(key: string, label: string, updatedAt: number): boolean;
  /** Without this, an automatic write never changes a label. */
  allowAutomaticRestore(key: string): void;
  getKeys(): string[];
  /** Returns one label, or several when an automatic write ties for the latest. */
  getExpectedLabels(key: string): string[];
  isWrittenBy(key: string, deviceId: string): boolean;
}

export function createHistoryModel(): HistoryModel {
  const versionsByKey = new Map<string, ModelVersion[]>();
  const restorableKeys = new Set<string>();
  const getVersions = (key: string): ModelVersion[] => versionsByKey.get(key) ?? [];

  function addVersion(key: string, version: ModelVersion): void {
    versionsByKey.set(key, [...getVersions(key), version]);
  }

  return {
    addUserWrite(key, label, deviceId, now, previousUpdatedAt = -Infinity) {
      addVersion(key, { label, deviceId, updatedAt: Math.max(now, previousUpdatedAt + 1) });
    },
    addObservedVersion(key, label, updatedAt) {
      const versions = getVersions(key);
      const isAutomatic = versions.some((base) => {
        const drift = updatedAt - base.updatedAt;
        const isRestore = restorableKeys.has(key) && base.label === DELETED;
        return drift > 0 && drift <= MAX_AUTOMATIC_DRIFT_MS && (base.label === label || isRestore);
      });
      const matches = versions.filter(
        (version) => version.updatedAt === updatedAt && version.label === label,
      );
      // An automatic write can look the same as a user's write from a phone whose clock is behind.
      if (isAutomatic && matches.every((version) => version.deviceId !== null)) {
        addVersion(key, { label, updatedAt, deviceId: null });
      }
      return isAutomatic || matches.length > 0;
    },
    allowAutomaticRestore(key) {
      restorableKeys.add(key);
    },
    getKeys: () => [...versionsByKey.keys()],
    getExpectedLabels(key) {
      const latestTime = Math.max(...getVersions(key).map((version) => version.updatedAt));
      const latest = getVersions(key).filter((version) => version.updatedAt === latestTime);
      const highestDeviceId = latest
        .map((version) => version.deviceId ?? '')
        .sort()
        .at(-1);
      const hasAutomaticWrite = latest.some((version) => version.deviceId === null);
      return latest
        .filter((version) => hasAutomaticWrite || version.deviceId === highestDeviceId)
        .map((version) => version.label);
    },
    isWrittenBy: (key, deviceId) => getVersions(key).some((version) => version.deviceId === deviceId),
  };
}
