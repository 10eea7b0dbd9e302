export interface NotificationContent {
  id: string;
  title: string;
  body: string;
}

export type NotificationTrigger =
  | { type: 'date'; time: number }
  /** In the time zone that the phone has when the notification is scheduled. */
  | { type: 'daily'; hour: number; minute: number };

export interface NotificationRequest extends NotificationContent {
  trigger: NotificationTrigger;
}

/** Local notifications. Their permission is in `Permissions`. */
export interface Notifications {
  getScheduled(): Promise<NotificationContent[]>;
  /** Returns the notifications that have fired and are still in the notification centre. */
  getDelivered(): Promise<NotificationContent[]>;
  /** Replaces a scheduled notification with the same `id`. A date that has passed fires at once. */
  scheduleNotification(request: NotificationRequest): Promise<void>;
  cancelScheduled(id: string): Promise<void>;
  dismissDelivered(id: string): Promise<void>;
  /** Returns the ID of the last tapped notification, once. That includes the tap that launched the app. */
  takeTappedId(): string | null;
  /** Calls `listener` when `takeTappedId` has a new ID. Returns the function that removes it. */
  subscribeToTaps(listener: () => void): () => void;
  /** Null on a system that delivers on time without a special permission. */
  openExactAlarmSettings: (() => Promise<void>) | null;
}
