// Both functions run in the page. Precaching takes hundreds of requests for each new browser
// profile, so a journey runs it only when it goes offline.

/** Makes the app register a worker that handles notifications and caches nothing. */
export function deferPrecaching() {
  // A sandboxed frame throws on access to `serviceWorker`, and `about:blank` has none.
  if (window !== window.top || !navigator.serviceWorker || localStorage.isPrecached) return;
  const register = navigator.serviceWorker.register.bind(navigator.serviceWorker);
  navigator.serviceWorker.register = () => register('/notification-clicks.js');
}

/** Replaces that worker with the app's own, and resolves once it controls the page. */
export async function activatePrecachingWorker() {
  const { serviceWorker } = navigator;
  await serviceWorker.ready;
  if (localStorage.isPrecached) return;
  localStorage.isPrecached = 'true';
  delete serviceWorker.register;

  const { installing: worker } = await serviceWorker.register('/service-worker.js');
  await new Promise((resolve, reject) => {
    worker.addEventListener('statechange', () => {
      if (worker.state === 'installed') worker.postMessage({ type: 'SKIP_WAITING' });
      if (worker.state === 'activated') resolve();
      if (worker.state === 'redundant') reject(new Error('/service-worker.js failed to install'));
    });
  });
}
