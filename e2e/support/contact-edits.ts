import { expect } from 'vitest';

/** A null `name` deletes the contact. */
export function buildContactEdit(id, name) {
  return { entity: 'crisisContact', id, data: name && { name, phone: '555', order: 0 } };
}

export function saveContact(client, id, name) {
  return client.writeEdits([buildContactEdit(id, name)]);
}

/** Their ids are `c0`, `c1` and so on. */
export function saveContacts(client, contactCount) {
  return client.writeEdits(
    Array.from({ length: contactCount }, (_, index) => buildContactEdit(`c${index}`, 'Name')),
  );
}

export async function listNames(client) {
  return (await client.reader.list('crisisContact')).map(({ name }) => name).sort();
}

export async function syncInOrder(...clients) {
  for (const client of clients) expect(await client.sync.syncNow()).toBe('synced');
}
