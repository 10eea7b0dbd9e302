import type { BackgroundJob } from '../background/BackgroundJob';
import type { ServiceContext } from '../ServiceContext';
import { reconcileNotifications } from './reconcileNotifications';

/**
 * Reschedules everything at launch and on foreground. While the app is away, Android keeps a daily trigger in
 * the old time zone, drops every alarm on a force stop, and can gain or lose the exact alarm permission.
 *
 * It has no `delayMs`, because timers stop when the app enters the background right after an edit.
 */
export function createNotificationJob(context: ServiceContext): BackgroundJob {
  let foregroundCount = 1;
  let rescheduledForegroundCount = 0;
  return {
    tables: ['findings', 'visits', 'list_items', 'settings'],
    subscribe: (scheduleRun) =>
      context.appLifecycle.subscribe((state) => {
        if (state !== 'active') return;
        foregroundCount += 1;
        scheduleRun();
      }),
    async run() {
      const startCount = foregroundCount;
      await reconcileNotifications(context, { reschedulesAll: rescheduledForegroundCount < startCount });
      rescheduledForegroundCount = startCount;
    },
  };
}
