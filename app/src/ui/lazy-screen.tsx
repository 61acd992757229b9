import { lazy, Suspense, type ComponentType } from 'react';
import { Loading } from './read-view';

/** A route whose code loads when it is first opened, which keeps the first screen's script small. */
export function createLazyScreen(loadScreen: () => Promise<ComponentType>): ComponentType {
  const LoadedScreen = lazy(async () => ({ default: await loadScreen() }));
  return function LazyScreen() {
    return (
      <Suspense fallback={<Loading />}>
        <LoadedScreen />
      </Suspense>
    );
  };
}
