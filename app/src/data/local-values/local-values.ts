import type { Database } from '../database/database';
import { createEmitter } from '../observable';

/** A small JSON value that stays on this device, per account: a draft, a timer, a device setting. */
export interface LocalValue<Value> {
  key: string;
  defaultValue: Value;
  /** Kept until the app closes, and never written to disk. */
  isMemoryOnly?: boolean;
}

export type LocalValues = ReturnType<typeof createLocalValues>;

/** Reads are synchronous, from a cache that `load` fills. Writes go through to SQLite. */
export function createLocalValues(database: Database) {
  const cache = new Map<string, unknown>();
  const { emit, subscribe } = createEmitter();

  return {
    subscribe,

    async load(): Promise<void> {
      const rows = await database.execute<{ key: string; value: string }>(
        'SELECT key, value FROM local_values WHERE json_valid(value)',
      );
      for (const { key, value } of rows) cache.set(key, JSON.parse(value));
    },

    get<Value>({ key, defaultValue }: LocalValue<Value>): Value {
      return (cache.get(key) as Value | undefined) ?? defaultValue;
    },

    /** Null restores the default. The new value is readable at once, even if storing it fails. */
    async set<Value>(
      { key, isMemoryOnly }: LocalValue<Value>,
      value: NoInfer<Value> | null,
    ): Promise<void> {
      cache.set(key, value);
      emit();
      if (isMemoryOnly) return;
      await (value === null
        ? database.execute('DELETE FROM local_values WHERE key = ?', [key])
        : database.execute('REPLACE INTO local_values VALUES (?, ?)', [
            key,
            JSON.stringify(value),
          ]));
    },
  };
}
