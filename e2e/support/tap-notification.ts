import { expect, readNotifications } from './fixtures';

/** No driver can click the system's tray, so this sends the service worker the same event. */
export async function tapNotification(page, title) {
  await expect
    .poll(() => readNotifications(page))
    .toContainEqual(expect.objectContaining({ title }));
  const [worker] = page.context().serviceWorkers();
  await worker.evaluate(async (expectedTitle) => {
    const notifications = await navigator.locks.request('steady-notifications', () =>
      self.registration.getNotifications(),
    );
    const notification = notifications.find((candidate) => candidate.title === expectedTitle);
    self.dispatchEvent(new NotificationEvent('notificationclick', { notification }));
  }, title);
}
