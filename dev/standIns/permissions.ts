import type { PermissionName, Permissions, PermissionStatus } from '../../src/platform/Permissions';
import type { KeyValueStorage } from './keyValueStorage';

export const PERMISSION_NAMES: readonly PermissionName[] = [
  'camera',
  'microphone',
  'speech',
  'notifications',
];

export interface StandInPermissions extends Permissions {
  /** Changes a status, as the system settings do. */
  setStatus(name: PermissionName, status: PermissionStatus): void;
  /** Sets the status that the next prompts for `name` end in. The default is `granted`. */
  setPromptAnswer(name: PermissionName, status: PermissionStatus): void;
  /** The permissions whose system prompt was shown, in order. */
  readonly promptedNames: PermissionName[];
  getSettingsOpenCount(): number;
}

export function createStandInPermissions(
  storage: KeyValueStorage,
  initialStatus: PermissionStatus,
): StandInPermissions {
  const promptAnswers = new Map<PermissionName, PermissionStatus>();
  const promptedNames: PermissionName[] = [];
  let settingsOpenCount = 0;

  const readStatus = (name: PermissionName): PermissionStatus =>
    (storage.getItem(`permission.${name}`) as PermissionStatus | null) ?? initialStatus;
  const setStatus = (name: PermissionName, status: PermissionStatus): void => {
    storage.setItem(`permission.${name}`, status);
  };

  return {
    promptedNames,
    setStatus,
    setPromptAnswer(name, status) {
      promptAnswers.set(name, status);
    },
    getSettingsOpenCount: () => settingsOpenCount,
    getStatus: (name) => Promise.resolve(readStatus(name)),
    requestPermission(name) {
      if (readStatus(name) === 'askable') {
        promptedNames.push(name);
        setStatus(name, promptAnswers.get(name) ?? 'granted');
      }
      return Promise.resolve(readStatus(name));
    },
    openSystemSettings() {
      settingsOpenCount += 1;
      return Promise.resolve();
    },
  };
}
