import { lazy, Suspense, type ComponentType } from 'react';
import { Loading } from './read-view';

/** A route whose code loads when it is first opened, which keeps the first screen's script small. */
export function createLazyScreen(loadScreen: () => Promise<ComponentType>): ComponentType {
  let LoadedScreen = lazy(loadModule);

  async function loadModule(): Promise<{ default: ComponentType }> {
    try {
      return { default: await loadScreen() };
    } catch (error) {
      // `lazy` remembers a failure, so a retry needs a new one.
      LoadedScreen = lazy(loadModule);
      throw error;
    }
  }

  return function LazyScreen() {
    return (
      <Suspense fallback={<Loading />}>
        <LoadedScreen />
      </Suspense>
    );
  };
}
