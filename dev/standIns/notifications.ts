import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import type {
  NotificationRequest,
  Notifications,
  NotificationTrigger,
} from '../../src/platform/Notifications';
import type { StandInClock } from './clock';
import { createEmitter } from './emitter';
import type { KeyValueStorage } from './keyValueStorage';

const STORAGE_KEY = 'notifications';
const IOS_SCHEDULED_LIMIT = 64;

interface ScheduledNotification extends NotificationRequest {
  /** Fixed when the notification is scheduled, as on Android. */
  fireTime: number;
}

interface NotificationState {
  scheduled: ScheduledNotification[];
  delivered: NotificationRequest[];
  tappedId: string | null;
}

export interface StandInNotifications extends Notifications {
  /** `scheduled` is ordered by `fireTime`. */
  getState(): NotificationState;
  /** Runs by itself when the clock is set. A running clock needs a timer that calls it. */
  deliverDueNotifications(): void;
  subscribeToDeliveries(listener: (notification: NotificationRequest) => void): () => void;
  /** With `launchesApp`, only the next launch sees the tap, as when the app is not running. */
  tapNotification(id: string, options?: { launchesApp: boolean }): void;
  /** Moves the phone east by `offsetMs`. It affects only daily triggers that are scheduled afterwards. */
  setTimeZoneOffset(offsetMs: number): void;
}

/** Has the limits of both systems. Its state outlives a launch. */
export function createStandInNotifications(
  clock: StandInClock,
  storage: KeyValueStorage,
): StandInNotifications {
  const taps = createEmitter<undefined>();
  const deliveries = createEmitter<NotificationRequest>();
  let timeZoneOffsetMs = 0;

  function getState(): NotificationState {
    const json = storage.getItem(STORAGE_KEY);
    return json === null
      ? { scheduled: [], delivered: [], tappedId: null }
      : (JSON.parse(json) as NotificationState);
  }

  function updateState(changes: Partial<NotificationState>): void {
    storage.setItem(STORAGE_KEY, JSON.stringify({ ...getState(), ...changes }));
  }

  function omitId<Item extends { id: string }>(items: Item[], id: string): Item[] {
    return items.filter((item) => item.id !== id);
  }

  function getFireTime(trigger: NotificationTrigger): number {
    if (trigger.type === 'date') return trigger.time;
    const localNow = clock.getTime() + timeZoneOffsetMs;
    const today = set(localNow, {
      hours: trigger.hour,
      minutes: trigger.minute,
      seconds: 0,
      milliseconds: 0,
    });
    return (today.getTime() > localNow ? today : addDays(today, 1)).getTime() - timeZoneOffsetMs;
  }

  function addScheduled(request: NotificationRequest): void {
    const scheduled = [
      ...omitId(getState().scheduled, request.id),
      { ...request, fireTime: getFireTime(request.trigger) },
    ];
    updateState({
      scheduled: scheduled
        .sort((first, second) => first.fireTime - second.fireTime)
        .slice(0, IOS_SCHEDULED_LIMIT),
    });
  }

  function deliverDueNotifications(): void {
    for (const notification of getState().scheduled.filter(({ fireTime }) => fireTime <= clock.getTime())) {
      const { scheduled, delivered } = getState();
      updateState({
        scheduled: omitId(scheduled, notification.id),
        delivered: [...omitId(delivered, notification.id), notification],
      });
      if (notification.trigger.type === 'daily') addScheduled(notification);
      deliveries.emit(notification);
    }
  }

  clock.subscribe(deliverDueNotifications);

  return {
    getState,
    deliverDueNotifications,
    subscribeToDeliveries: deliveries.subscribe,
    tapNotification(id, options) {
      updateState({ delivered: omitId(getState().delivered, id), tappedId: id });
      if (!options?.launchesApp) taps.emit(undefined);
    },
    setTimeZoneOffset(offsetMs) {
      timeZoneOffsetMs = offsetMs;
    },
    getScheduled: () => Promise.resolve(getState().scheduled),
    getDelivered: () => Promise.resolve(getState().delivered),
    scheduleNotification(request) {
      addScheduled(request);
      return Promise.resolve();
    },
    cancelScheduled(id) {
      updateState({ scheduled: omitId(getState().scheduled, id) });
      return Promise.resolve();
    },
    dismissDelivered(id) {
      updateState({ delivered: omitId(getState().delivered, id) });
      return Promise.resolve();
    },
    takeTappedId() {
      const { tappedId } = getState();
      if (tappedId !== null) updateState({ tappedId: null });
      return tappedId;
    },
    subscribeToTaps: taps.subscribe,
    openExactAlarmSettings: null,
  };
}
