import { collectPerson } from '@steady/app/data/export/person-records';
import { readEmailedCode } from '@steady/dev/testing/emailed-code';
import { buildRoutineEdits, MORNING, VITAMIN_EDIT } from '@steady/dev/testing/routine-edits';
import { createTestApiClient } from '@steady/dev/testing/test-account';
import { signInTestClient } from '@steady/dev/testing/test-client';
import { createCameraPhoto } from '@steady/dev/testing/test-photos';
import {
  createTestProfile,
  handOverTestProfile,
  startTestHandover,
} from '@steady/dev/testing/test-profile';
import { DAY_MS } from '@steady/domain/time/clock';
import { beforeEach, describe, expect, test } from 'vitest';
import { createFamily, signInGuardian } from '../support/family';
import { getOutcome } from '../support/get-outcome';
import { buildPreferencesEdit } from '../support/reminder-edits';
import { startFileServer } from '../support/scenario-server';

const server = await startFileServer();
const callPublicApi = createTestApiClient(server.url);
let ana, ben, leo, password;

beforeEach(async () => {
  ({ ana, ben, leo, password } = await createFamily(server));
});

function advanceClock(durationMs) {
  server.clock.setTime(new Date(server.clock.now() + durationMs).toISOString());
}

test('the person receives every record and photo', async () => {
  const { dataUri } = await createCameraPhoto();
  await leo.callApi('uploadImage', { ownerId: leo.id, imageId: 'photo', dataUri });
  const pictureEdit = buildPreferencesEdit({ picture: { kind: 'image', imageId: 'photo' } });
  await leo.writeEdits([...buildRoutineEdits(MORNING), VITAMIN_EDIT, pictureEdit]);
  const expected = await collectPerson(await signInGuardian(server, ana), leo.id);

  const phone = await signInTestClient(server, await handOverTestProfile(server, ana, leo.id));
  await phone.sync.syncNow();
  await phone.images.syncImages([leo.id]);

  expect(new Set((await collectPerson(phone, leo.id)).records)).toEqual(new Set(expected.records));
  expect(await phone.images.readImageFile('photo')).not.toBeNull();
});

test('each guardian becomes a caregiver with only what the person grants', async () => {
  const owner = await handOverTestProfile(server, ana, leo.id);
  const listPeople = async ({ callApi }) => (await callApi('listLinkedPeople', {})).people;
  const [{ linkId }] = await listPeople(ana);

  await owner.callApi('grantPermissions', { linkId, permissions: ['crisisAlerts'] });

  expect(await listPeople(ana)).toMatchObject([
    { isGuardian: false, permissions: ['crisisAlerts'] },
  ]);
  expect(await listPeople(ben)).toMatchObject([{ isGuardian: false, permissions: [] }]);
});

test('an address that has an account is refused', async () => {
  const input = { ownerId: leo.id, email: ben.email, password };
  expect(await getOutcome(ana.callApi('startHandover', input))).toBe('emailTaken');
});

describe('a pending handover', () => {
  let input;
  beforeEach(async () => {
    input = await startTestHandover(server, ana, leo.id);
  });

  const acceptHandover = (overrides) =>
    getOutcome(callPublicApi('acceptHandover', { ...input, ...overrides }));

  async function requestNewCode() {
    await callPublicApi('requestHandoverCode', input);
    return readEmailedCode(server, input.email);
  }

  test("does not put the child's name in the email", () => {
    const { subject, text } = server.mailbox.messages.findLast(({ to }) => to === input.email);
    expect(text).toContain('Ana');
    expect(subject + text).not.toContain('Leo');
  });

  test('refuses a wrong code', async () => {
    expect(await acceptHandover({ code: 'wrong' })).toBe('wrongEmailCode');
  });

  test('keeps its code after a refused password', async () => {
    expect(await acceptHandover({ password: 'password' })).toBe('commonPassword');
    expect(await acceptHandover()).toBe('ok');
  });

  test('can be accepted days later with a new code', async () => {
    advanceClock(6 * DAY_MS);
    expect(await acceptHandover({ code: await requestNewCode() })).toBe('ok');
  });

  test('ends after seven days', async () => {
    advanceClock(7 * DAY_MS - 1);
    const code = await requestNewCode();
    advanceClock(1);
    expect(await acceptHandover({ code })).toBe('wrongEmailCode');
  });

  test('can be cancelled by the other guardian', async () => {
    await ben.callApi('cancelHandover', { ownerId: leo.id });
    expect(await acceptHandover()).toBe('wrongEmailCode');
  });

  test('ends when the guardian who started it is removed', async () => {
    const [{ linkId }] = (await ana.callApi('listLinkedPeople', {})).people;
    await ben.callApi('removeGuardian', { linkId, password });
    expect(await acceptHandover()).toBe('wrongEmailCode');
  });

  test('is replaced by one to a corrected address', async () => {
    await startTestHandover(server, ana, leo.id);
    expect(await acceptHandover()).toBe('wrongEmailCode');
  });

  test('keeps a sibling from being handed to the same address', async () => {
    const { id: ownerId } = await createTestProfile(ana);
    const request = ana.callApi('startHandover', { ownerId, email: input.email, password });
    expect(await getOutcome(request)).toBe('emailTaken');
  });
});
