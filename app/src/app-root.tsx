import { ExpoRoot } from 'expo-router';
import type { ComponentProps } from 'react';
import { DeviceContext } from './device/device-context';
import { DependenciesContext, type AppDependencies } from './features/shell/dependencies-context';

export function AppRoot({
  dependencies,
  ...routerProps
}: { dependencies: AppDependencies } & ComponentProps<typeof ExpoRoot>) {
  return (
    <DependenciesContext value={dependencies}>
      <DeviceContext value={dependencies.device}>
        <ExpoRoot {...routerProps} />
      </DeviceContext>
    </DependenciesContext>
  );
}
