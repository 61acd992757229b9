import { useSyncExternalStore } from 'react';
import { useWorkspace } from '../session/session-context';
import type { LocalValue } from './local-values';

/**
 * State that survives closing the app. If storage fails it still works until then, so calming and
 * cards never depend on the disk. `defaultValue` must keep its identity between renders.
 */
export function useLocalValue<Value>(definition: LocalValue<Value>) {
  const { localValues } = useWorkspace();
  const value = useSyncExternalStore(localValues.subscribe, () => localValues.get(definition));
  const setValue = (nextValue: Value | null): void => {
    localValues.set(definition, nextValue).catch(() => undefined);
  };
  return [value, setValue] as const;
}
