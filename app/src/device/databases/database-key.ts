import type { Secrets } from '../secrets/types';

interface DatabaseKey {
  /** Part of the file's name, so a file whose key is missing is never opened or overwritten. */
  fileId: string;
  encryptionKey: string;
}

/** Holds the last `fileId`. A backup restores it with the database, and without the key. */
interface MarkerFile {
  exists: boolean;
  textSync: () => string;
  write: (text: string) => void;
}

interface KeySources {
  secrets: Secrets;
  markerFile: MarkerFile;
  createKey: () => DatabaseKey;
}

/** A failed read rejects: making a new key then would orphan a database that is still readable. */
export async function loadOrCreateKey(
  databaseName: string,
  { secrets, markerFile, createKey }: KeySources,
): Promise<DatabaseKey & { wasKeyLost: boolean }> {
  const secretName = `database-key.${databaseName}`;
  const stored = await secrets.get(secretName);
  const key = stored ? (JSON.parse(stored) as DatabaseKey) : createKey();
  if (!stored) await secrets.set(secretName, JSON.stringify(key));

  const lastFileId = markerFile.exists ? markerFile.textSync() : '';
  if (lastFileId === key.fileId) return { ...key, wasKeyLost: false };
  markerFile.write(key.fileId);
  return { ...key, wasKeyLost: lastFileId !== '' };
}
