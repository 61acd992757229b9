// Runs in the service worker, and passes each tap on a notification to the app.

/** The tap that opened a new window, kept until the app in it has started. */
let launchTap = null;

async function forwardTap(tapped) {
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (windows.length === 0) {
    launchTap = tapped;
    await self.clients.openWindow('/');
    return;
  }
  for (const client of windows) client.postMessage({ tapped });
  await windows[0].focus();
}

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(forwardTap(event.notification.data));
});

self.addEventListener('message', (event) => {
  if (event.data !== 'takeLaunchTap' || !launchTap) return;
  event.source.postMessage({ tapped: launchTap });
  launchTap = null;
});
