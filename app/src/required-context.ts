import { createContext, use } from 'react';

/** A context with no default, and the hook that reads it. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);
  function useRequiredValue(): Value {
    const value = use(Context);
    if (value === null) throw new Error(`${name} has no provider`);
    return value;
  }
  return [Context, useRequiredValue] as const;
}
