import { ExpoRoot } from 'expo-router';
import { useMemo, type ComponentProps } from 'react';
import { getDefaultPreferences } from './data/subject/default-preferences';
import { DeviceContext } from './device/device-context';
import { DependenciesContext, type AppDependencies } from './features/shell/dependencies-context';
import { useI18n } from './i18n/use-i18n';

export function AppRoot({
  dependencies,
  ...routerProps
}: { dependencies: AppDependencies } & ComponentProps<typeof ExpoRoot>) {
  const { system } = dependencies.device;
  const deviceLanguage = useMemo(() => getDefaultPreferences(system).language, [system]);
  // No screen can show without text. Waiting here also leaves a browser's main thread free to start
  // SQLite's worker, which then opens the database while the router loads.
  if (!useI18n(deviceLanguage)) return null;

  return (
    <DependenciesContext value={dependencies}>
      <DeviceContext value={dependencies.device}>
        <ExpoRoot {...routerProps} />
      </DeviceContext>
    </DependenciesContext>
  );
}
