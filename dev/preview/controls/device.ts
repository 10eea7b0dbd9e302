import { millisecondsInMinute } from 'date-fns/constants';

import type { PermissionStatus } from '../../../src/platform/Permissions';
import { PERMISSION_NAMES } from '../../standIns/permissions';
import type { ControlGroup } from '../controlPanel';
import type { PreviewDependencies } from '../createPreviewDependencies';

const LOW_FREE_BYTES = 120 * 1024 ** 2;

export function createControls({
  appLifecycle,
  clock,
  disk,
  network,
  permissions,
}: PreviewDependencies): ControlGroup[] {
  /** The app reads permissions, free space and the date again when it returns to the foreground. */
  function createBackgroundAction(change: () => void): () => void {
    return () => {
      appLifecycle.setState('background');
      change();
      appLifecycle.setState('active');
    };
  }
  const createTimeAction = (minutes: number): (() => void) =>
    createBackgroundAction(() => {
      clock.advanceTime(minutes * millisecondsInMinute);
    });
  const createPermissionAction = (names: typeof PERMISSION_NAMES, status: PermissionStatus): (() => void) =>
    createBackgroundAction(() => {
      for (const name of names) permissions.setStatus(name, status);
    });

  return [
    {
      title: 'App state',
      actions: {
        Background: () => {
          appLifecycle.setState('background');
        },
        Foreground: () => {
          appLifecycle.setState('active');
        },
      },
    },
    {
      title: 'Leave the app and return after',
      actions: {
        '2 minutes': createTimeAction(2),
        '1 hour': createTimeAction(60),
        '1 day': createTimeAction(24 * 60),
      },
    },
    {
      title: 'Network',
      actions: {
        Offline: () => {
          network.setConnected(false);
        },
        Online: () => {
          network.setConnected(true);
        },
      },
    },
    {
      title: 'Permissions',
      actions: {
        ...Object.fromEntries(
          PERMISSION_NAMES.map((name) => [`Deny ${name}`, createPermissionAction([name], 'denied')]),
        ),
        'Allow all': createPermissionAction(PERMISSION_NAMES, 'granted'),
        'Ask again': createPermissionAction(PERMISSION_NAMES, 'askable'),
      },
    },
    {
      title: 'Storage',
      actions: {
        Low: createBackgroundAction(() => {
          disk.setFreeBytes(LOW_FREE_BYTES);
        }),
        'Full (writes fail)': () => {
          disk.setFull(true);
        },
        Normal: createBackgroundAction(() => {
          disk.setFull(false);
        }),
      },
    },
    {
      title: 'Database reads',
      actions: {
        'Pending reads': () => disk.setDatabaseReadCondition('pending'),
        'Failing reads': () => disk.setDatabaseReadCondition('failing'),
        'Normal reads': () => disk.setDatabaseReadCondition('normal'),
      },
    },
  ];
}
