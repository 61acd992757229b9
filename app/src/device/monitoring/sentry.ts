import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { rebuildEvent } from './rebuild-event';
import type { Monitoring } from './types';

export function startSentry(dsn: string): Monitoring {
  Sentry.init({
    dsn,
    release: Constants.expoConfig?.version,
    // Native crash reports bypass beforeSend, so their content cannot be controlled.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [
      Platform.OS === 'web'
        ? Sentry.browserGlobalHandlersIntegration()
        : Sentry.reactNativeErrorHandlersIntegration(),
    ],
    beforeSend: (event, { originalException }) =>
      rebuildEvent(event, originalException, Platform.OS),
  });
  return { reportError: (error) => void Sentry.captureException(error) };
}
