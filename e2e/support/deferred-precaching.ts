// Both functions run in the page. Precaching takes hundreds of requests for each new browser
// profile, so a journey runs it only when it goes offline.

export const WORKER_PATH = '/service-worker.js';
/** The same worker without the images, which are nine tenths of its files. */
export const IMAGELESS_WORKER_PATH = '/service-worker-without-images.js';

/** Until `activatePrecachingWorker` runs, the app registers a worker that caches nothing. */
export function deferPrecaching() {
  // A sandboxed frame throws on access to `serviceWorker`, and `about:blank` has none.
  if (window !== window.top || !navigator.serviceWorker) return;
  const workerPath = localStorage.workerPath ?? '/notification-clicks.js';
  const register = navigator.serviceWorker.register.bind(navigator.serviceWorker);
  navigator.serviceWorker.register = () => register(workerPath);
}

/** Replaces that worker with the one at `workerPath`, and resolves once it controls the page. */
export async function activatePrecachingWorker(workerPath) {
  const { serviceWorker } = navigator;
  if (localStorage.workerPath === workerPath) return;
  localStorage.workerPath = workerPath;
  delete serviceWorker.register;

  const { installing: worker } = await serviceWorker.register(workerPath);
  await new Promise((resolve, reject) => {
    worker.addEventListener('statechange', () => {
      if (worker.state === 'installed') worker.postMessage({ type: 'SKIP_WAITING' });
      if (worker.state === 'activated') resolve();
      if (worker.state === 'redundant') reject(new Error('/service-worker.js failed to install'));
    });
  });
}
