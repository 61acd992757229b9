import { useLayoutEffect, useState, type ComponentType, type ReactNode } from 'react';
import { Loading } from './read-view';

type LoadResult<Props> = { Component: ComponentType<Props> } | { error: unknown };

/**
 * A component whose code loads when it first mounts. `React.lazy` would hold its fallback for
 * 300 ms, on a phone too, and would cache a failed load across every retry.
 */
export function createLazyComponent<Props extends object>(
  loadComponent: () => Promise<ComponentType<Props>>,
  fallback: ReactNode = null,
): ComponentType<Props> {
  let loaded: LoadResult<Props> | null = null;

  async function loadResult(): Promise<LoadResult<Props>> {
    try {
      return (loaded = { Component: await loadComponent() });
    } catch (error) {
      return { error };
    }
  }

  return function LazyComponent(props) {
    const [result, setResult] = useState(loaded);
    useLayoutEffect(() => {
      if (!result) void loadResult().then(setResult);
    }, [result]);

    if (!result) return fallback;
    if ('error' in result) throw result.error;
    return <result.Component {...props} />;
  };
}

/** A route that keeps the first screen's script small. Import it from `features/lazy-exports`. */
export function createLazyScreen(loadScreen: () => Promise<ComponentType>): ComponentType {
  return createLazyComponent(loadScreen, <Loading />);
}
