// Fast Refresh needs this import to run first.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppRoot } from './app-root';
import { createSessionManager } from './data/session/session-manager';
import { registerLocationTask } from './features/location/location-task';
import { releaseDeviceOnSignOut } from './features/reminders/release-device';
import { registerReminderTask } from './features/reminders/reminder-task';
import type { AppDependencies } from './features/shell/dependencies-context';
import { routes } from './routes';

type StartOptions = Omit<AppDependencies, 'sessionManager'> & Partial<AppDependencies>;

/** Call it at module scope: a background launch mounts no view, and its tasks must be defined. */
export function startApp({
  device,
  createBilling,
  sessionManager = createSessionManager(device),
}: StartOptions): void {
  registerReminderTask(device, sessionManager);
  registerLocationTask(device, sessionManager);
  releaseDeviceOnSignOut(device, sessionManager);
  // The database opens while the router loads.
  void sessionManager.openWorkspace();
  void preventAutoHideAsync();
  const dependencies = { device, createBilling, sessionManager };
  registerRootComponent(() => <AppRoot dependencies={dependencies} context={routes} />);
}
