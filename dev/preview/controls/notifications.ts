import type { ControlGroup } from '../controlPanel';
import type { PreviewDependencies } from '../createPreviewDependencies';

export function createControls({ clock, notifications }: PreviewDependencies): ControlGroup[] {
  function tapLatest(launchesApp: boolean): void {
    const notification = notifications.getState().delivered.at(-1);
    if (notification === undefined) return;
    notifications.tapNotification(notification.id, { launchesApp });
    if (launchesApp) location.reload();
  }

  return [
    {
      title: 'Notifications',
      actions: {
        'Skip to the next': () => {
          clock.setTime(notifications.getState().scheduled[0]?.fireTime ?? clock.getTime());
        },
        'Tap the latest': () => tapLatest(false),
        'Tap it with the app closed': () => tapLatest(true),
      },
    },
  ];
}
