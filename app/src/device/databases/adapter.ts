import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { hex } from '@scure/base';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { secrets } from '../secrets/adapter';
import { toConnection } from './to-connection';
import type { Databases } from './types';

interface DatabaseKey {
  fileId: string;
  encryptionKey: string;
}

/** A failed read rejects: making a new key then would orphan a database that is still readable. */
async function loadOrCreateKey(databaseName: string): Promise<DatabaseKey> {
  const secretName = `database-key.${databaseName}`;
  const stored = await secrets.get(secretName);
  if (stored) return JSON.parse(stored) as DatabaseKey;

  const key = {
    fileId: randomUUID(),
    encryptionKey: hex.encode(getRandomValues(new Uint8Array(32))),
  };
  await secrets.set(secretName, JSON.stringify(key));
  return key;
}

export const databases: Databases = {
  // A phone runs one instance of the app.
  acquireLock: () => Promise.resolve(),

  async open(name) {
    // Without SQLCipher, op-sqlite ignores the key and writes plain text.
    if (!isSQLCipher()) throw new Error('op-sqlite was built without SQLCipher');
    // The file is named after its key, so one restored without the key is left untouched.
    const { fileId, encryptionKey } = await loadOrCreateKey(name);
    const connection = toConnection(open({ name: `${name}-${fileId}.sqlite`, encryptionKey }));
    await connection.execute('PRAGMA journal_mode = WAL');
    await connection.execute('PRAGMA busy_timeout = 5000');
    return connection;
  },
};
