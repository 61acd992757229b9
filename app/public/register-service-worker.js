// After load, so that filling the offline cache never competes with the first screen.
addEventListener('load', () => navigator.serviceWorker?.register('/service-worker.js'));
