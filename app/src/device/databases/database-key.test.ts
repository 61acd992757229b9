import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { loadOrCreateKey } from './database-key';

let keychain;
let sources;

beforeEach(() => {
  keychain = new Map();
  let markerText = null;
  sources = {
    secrets: {
      get: async (name) => keychain.get(name) ?? null,
      set: async (name, value) => void keychain.set(name, value),
    },
    markerFile: {
      get exists() {
        return markerText !== null;
      },
      textSync: () => markerText,
      write: (text) => void (markerText = text),
    },
    createKey: () => ({ fileId: randomUUID(), encryptionKey: randomUUID() }),
  };
});

test('a second launch opens the same file, and neither launch reports a lost key', async () => {
  const firstKey = await loadOrCreateKey('guest', sources);
  expect(firstKey.wasKeyLost).toBe(false);
  expect(await loadOrCreateKey('guest', sources)).toEqual(firstKey);
});

test('a missing key names a new file', async () => {
  const { fileId } = await loadOrCreateKey('guest', sources);
  keychain.clear();
  expect((await loadOrCreateKey('guest', sources)).fileId).not.toBe(fileId);
});

test('a missing key is reported once', async () => {
  await loadOrCreateKey('guest', sources);
  keychain.clear();
  expect((await loadOrCreateKey('guest', sources)).wasKeyLost).toBe(true);
  expect((await loadOrCreateKey('guest', sources)).wasKeyLost).toBe(false);
});

test('an unreadable keychain does not replace the key', async () => {
  const firstKey = await loadOrCreateKey('guest', sources);
  const secrets = { ...sources.secrets, get: () => Promise.reject(new Error('Locked')) };
  await expect(loadOrCreateKey('guest', { ...sources, secrets })).rejects.toThrow('Locked');
  expect(await loadOrCreateKey('guest', sources)).toEqual(firstKey);
});
