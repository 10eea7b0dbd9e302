import type { StandInNotifications } from '../standIns/notifications';

const POLL_INTERVAL_MS = 1000;
const BANNER_DURATION_MS = 8000;

/** Shows each notification that comes due as a banner, which opens it when pressed. */
export function startNotificationBanners(notifications: StandInNotifications): void {
  notifications.subscribeToDeliveries(({ id, title, body }) => {
    const heading = document.createElement('strong');
    heading.textContent = title;
    const banner = document.createElement('button');
    banner.className = 'notification';
    banner.ariaLabel = `Notification: ${title}, ${body}`;
    banner.append(heading, body);
    banner.addEventListener('click', () => {
      banner.remove();
      notifications.tapNotification(id);
    });
    document.body.append(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  });
  setInterval(() => notifications.deliverDueNotifications(), POLL_INTERVAL_MS);
}
