import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { hex } from '@scure/base';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { secrets } from '../secrets/adapter';
import { loadOrCreateKey } from './database-key';
import { toConnection } from './to-connection';
import type { Databases } from './types';

function createKey() {
  return { fileId: randomUUID(), encryptionKey: hex.encode(getRandomValues(new Uint8Array(32))) };
}

export const databases: Databases = {
  // A phone runs one instance of the app.
  acquireLock: () => Promise.resolve(),

  async open(name) {
    // Without SQLCipher, op-sqlite ignores the key and writes plain text.
    if (!isSQLCipher()) throw new Error('op-sqlite was built without SQLCipher');
    const markerFile = new File(Paths.document, `database-id.${name}`);
    const { fileId, encryptionKey, wasKeyLost } = await loadOrCreateKey(name, {
      secrets,
      markerFile,
      createKey,
    });
    // SQLCipher takes x'…' as a raw key; plain text would run 256,000 PBKDF2 rounds at each launch.
    const connection = toConnection(
      open({ name: `${name}-${fileId}.sqlite`, encryptionKey: `x'${encryptionKey}'` }),
    );
    try {
      await connection.execute('PRAGMA journal_mode = WAL');
      await connection.execute('PRAGMA busy_timeout = 5000');
    } catch (error) {
      await connection.close();
      throw error;
    }
    return { ...connection, wasKeyLost };
  },
};
