import type { Database } from '../database/database';
import { createEmitter } from '../observable';

/** A small JSON value that stays on this device, per account: a draft, a timer, a device setting. */
export interface LocalValue<Value> {
  key: string;
  defaultValue: Value;
  /** Kept until the app closes, and never written to disk. */
  isMemoryOnly?: boolean;
  /** Each person on a shared device has their own. It is read and written as the viewer's. */
  isPerPerson?: boolean;
}

/** The managed profile that is using the device; null for the account itself. */
export const activeProfileIdValue: LocalValue<string | null> = {
  key: 'activeProfileId',
  defaultValue: null,
};

export type LocalValues = ReturnType<typeof createLocalValues>;

/** Reads are synchronous, from a cache that `load` fills. Writes go through to SQLite. */
export function createLocalValues(database: Database, accountId: string) {
  const cache = new Map<string, unknown>();
  const { emit, subscribe } = createEmitter();

  const getViewerId = () => (cache.get(activeProfileIdValue.key) as string | null) ?? accountId;

  function resolveKey({ key, isPerPerson }: LocalValue<unknown>, personId = getViewerId()): string {
    return isPerPerson ? `${key}.${personId}` : key;
  }

  return {
    subscribe,
    getViewerId,

    async load(): Promise<void> {
      const rows = await database.execute<{ key: string; value: string }>(
        'SELECT key, value FROM local_values WHERE json_valid(value)',
      );
      for (const { key, value } of rows) cache.set(key, JSON.parse(value));
    },

    get<Value>(definition: LocalValue<Value>, personId?: string): Value {
      const stored = cache.get(resolveKey(definition, personId)) as Value | undefined;
      return stored ?? definition.defaultValue;
    },

    /** Null restores the default. The new value is readable at once, even if storing it fails. */
    async set<Value>(definition: LocalValue<Value>, value: NoInfer<Value> | null): Promise<void> {
      const key = resolveKey(definition);
      cache.set(key, value);
      emit();
      if (definition.isMemoryOnly) return;
      await (value === null
        ? database.execute('DELETE FROM local_values WHERE key = ?', [key])
        : database.execute('REPLACE INTO local_values VALUES (?, ?)', [
            key,
            JSON.stringify(value),
          ]));
    },

    /** Removes every value whose key contains `personId`, drafts included. */
    async removePersonValues(personId: string): Promise<void> {
      await database.execute('DELETE FROM local_values WHERE instr(key, ?)', [personId]);
      for (const key of cache.keys()) {
        if (key.includes(personId)) cache.delete(key);
      }
      emit();
    },
  };
}
