import { expect, test } from 'vitest';
import { buildRecords } from './edits';

const author = { personId: 'sam', deviceId: 'phone', now: 1000 };
const contact = { name: 'Mum', phone: '555', order: 0 };
const edit = { entity: 'crisisContact', id: 'a', data: contact };
const [stored] = buildRecords([edit], [], author);

test('a new stamp is later than the one it replaces, even if the clock is behind', () => {
  const [record] = buildRecords([{ ...edit, data: null }], [stored], { ...author, now: 5 });
  expect(record.updatedAt).toBe(1001);
});

test('an edit that changes nothing yields no record', () => {
  expect(buildRecords([edit], [stored], author)).toEqual([]);
});

test('an edit keeps the fields of a newer version', () => {
  const newer = { ...stored, data: { ...contact, ringtone: 'soft' } };
  const [record] = buildRecords([{ ...edit, data: { ...contact, name: 'Dad' } }], [newer], author);
  expect(record.data).toEqual({ ...contact, name: 'Dad', ringtone: 'soft' });
});

test('envelope fields do not enter the data', () => {
  const [record] = buildRecords([{ ...edit, data: { ...contact, id: 'a' } }], [], author);
  expect(record.data).toEqual(contact);
});

test('an edit of a routine adds a revision with both states', () => {
  const before = { name: 'Morning', days: [1], active: true };
  const after = { ...before, active: false };
  const created = buildRecords([{ entity: 'routine', id: 'r', data: before }], [], author);
  const [revision] = buildRecords([{ entity: 'routine', id: 'r', data: after }], created, author);
  expect(revision).toMatchObject({ entity: 'routineRevision', data: { before, after } });
});
