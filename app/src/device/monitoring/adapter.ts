import type { Monitoring } from './types';

/** With no DSN, Sentry's code is never loaded. */
export function createMonitoring(dsn: string | null): Monitoring {
  const sentry = dsn ? import('./sentry').then(({ startSentry }) => startSentry(dsn)) : null;
  return { reportError: (error) => void sentry?.then(({ reportError }) => reportError(error)) };
}
