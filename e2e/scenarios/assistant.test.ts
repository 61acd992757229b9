import { randomUUID } from 'node:crypto';
import { sendMessage } from '@steady/app/features/assistant/send-message';
import { createLocalAssistant } from '@steady/dev/assistant/local-assistant';
import { renderNote } from '@steady/dev/assistant/render-note';
import { grantPlan } from '@steady/dev/billing/grant-plan';
import { createTestAccount, insertCareLink } from '@steady/dev/testing/test-account';
import { signInTestClient } from '@steady/dev/testing/test-client';
import { PERMISSIONS } from '@steady/domain/access/permissions';
import { MAX_IMAGE_BYTES } from '@steady/domain/images/image-data';
import { chatQuotasTable, chatReservationsTable } from '@steady/server/assistant/tables';
import { beforeEach, describe, expect, test } from 'vitest';
import { startFileServer } from '../support/scenario-server';

const localAssistant = createLocalAssistant();
const assistant = { ...localAssistant };
const server = await startFileServer({ assistant, logStream: { write: () => undefined } });
let account;

beforeEach(async () => {
  assistant.createReply = localAssistant.createReply;
  server.clock.setTime('2027-06-10T10:00:00Z');
  account = await createTestAccount(server);
});

const buildInput = (overrides) => ({
  ownerId: account.id,
  messageId: randomUUID(),
  channel: 'chat',
  language: 'en',
  text: 'Hello',
  ...overrides,
});
const askAssistant = (overrides) => account.callApi('sendChatMessage', buildInput(overrides));
const getOutcome = (request) =>
  request.then(
    () => 'answered',
    ({ code }) => code,
  );
const readQuota = async () =>
  (await account.callApi('getChatQuota', { ownerId: account.id })).quota;
const storeQuota = (date, usedCount) =>
  server.store.put(chatQuotasTable, [{ ownerId: account.id, date, usedCount }]);
const changeZone = (zone) =>
  account.writeEdits([
    { entity: 'zoneChange', id: randomUUID(), data: { zone, from: server.clock.now() } },
  ]);

async function askWithPhoto(bytes) {
  const imageId = randomUUID();
  const dataUri = `data:image/jpeg;base64,${bytes.toString('base64')}`;
  await account.callApi('uploadImage', { ownerId: account.id, imageId, dataUri });
  return askAssistant({ text: '', imageId });
}

describe('quota', () => {
  test('the 20th message is answered and the 21st is refused', async () => {
    await storeQuota('2027-06-10', 19);

    const { quota } = await askAssistant();

    expect(quota).toEqual({ remainingCount: 0, resetsAt: Date.parse('2027-06-10T22:00:00Z') });
    expect(await getOutcome(askAssistant())).toBe('quotaExhausted');
  });

  test('50 simultaneous messages get exactly 20 answers from 20 service calls', async () => {
    let callCount = 0;
    assistant.createReply = async () => ({ text: `Answer ${(callCount += 1)}` });

    const outcomes = await Promise.all(
      Array.from({ length: 50 }, () => getOutcome(askAssistant())),
    );

    expect(outcomes.sort()).toEqual([
      ...Array(20).fill('answered'),
      ...Array(30).fill('quotaExhausted'),
    ]);
    expect(callCount).toBe(20);
  });

  test('a failed message is refunded', async () => {
    await storeQuota('2027-06-10', 19);
    assistant.createReply = () => Promise.reject(new Error('Service is down'));
    expect(await getOutcome(askAssistant())).toBe('assistantUnavailable');

    assistant.createReply = localAssistant.createReply;

    expect(await getOutcome(askAssistant())).toBe('answered');
  });

  test('simultaneous attempts with one messageId count once', async () => {
    await Promise.all(Array.from({ length: 5 }, () => askAssistant({ messageId: 'repeated' })));

    expect((await readQuota()).remainingCount).toBe(19);
  });

  test('a retry of the last message of the day gets the stored answer', async () => {
    await storeQuota('2027-06-10', 19);
    const { answer } = await askAssistant({ messageId: 'repeated' });

    expect((await askAssistant({ messageId: 'repeated' })).answer).toMatchObject(answer);
  });

  test('the reservation of a crashed server expires', async () => {
    await storeQuota('2027-06-10', 19);
    const reservation = { ownerId: account.id, messageId: 'lost', expiresAt: server.clock.now() };
    await server.store.put(chatReservationsTable, [reservation]);

    expect(await getOutcome(askAssistant())).toBe('answered');
  });

  test("the count resets at the owner's midnight", async () => {
    await storeQuota('2027-06-10', 20);
    server.clock.setTime('2027-06-10T22:00:00Z');

    expect((await askAssistant()).quota.remainingCount).toBe(19);
  });

  test('changing zone refills nothing', async () => {
    await storeQuota('2027-06-11', 20);
    for (const [time, zone] of [
      ['2027-06-10T23:30:00Z', 'America/Mexico_City'],
      ['2027-06-10T23:31:00Z', 'Europe/Madrid'],
      ['2027-06-11T06:00:00Z', 'America/Mexico_City'],
    ]) {
      server.clock.setTime(time);
      await changeZone(zone);
      expect(await getOutcome(askAssistant())).toBe('quotaExhausted');
    }
    expect((await readQuota()).resetsAt).toBe(Date.parse('2027-06-12T06:00:00Z'));
  });

  test('a paid plan has no limit', async () => {
    await storeQuota('2027-06-10', 20);
    await grantPlan(server, account.id, 'premium');

    expect((await askAssistant()).quota).toBeNull();
  });

  test('a call on the free plan is refused', async () => {
    expect(await getOutcome(askAssistant({ channel: 'call' }))).toBe('callNeedsPlan');
  });
});

describe('history', () => {
  test('a follow-up message refers to the stored answer', async () => {
    await askAssistant({ text: 'Help me make my bed' });

    const { answer } = await askAssistant({ text: 'Make step 1 smaller' });

    expect(answer.steps.slice(0, 2)).toEqual(['Take off the pillows', 'Pull back the cover']);
  });

  test('an exchange reaches a second device once, in order', async () => {
    const phone = await signInTestClient(server, account);
    const tablet = await signInTestClient(server, account);

    await sendMessage(phone.workspace, buildInput());
    await phone.sync.syncNow();
    await tablet.sync.syncNow();

    expect((await tablet.reader.list('chatMessage')).map(({ role }) => role)).toEqual([
      'user',
      'assistant',
    ]);
  });

  test('a deleted message is not passed to the service', async () => {
    const { question } = await askAssistant();
    await account.writeEdits([{ entity: 'chatMessage', id: question.id, data: null }]);
    assistant.createReply = async ({ history }) => ({
      text: history.map(({ role }) => role).join(),
    });

    expect((await askAssistant()).answer.text).toBe('assistant');
  });
});

describe('a caregiver with every permission', () => {
  let caregiver;
  beforeEach(async () => {
    caregiver = await createTestAccount(server);
    await insertCareLink(server, account, caregiver, [...PERMISSIONS]);
  });

  test('cannot read the chat', async () => {
    await askAssistant();
    const query = { ownerId: account.id, entity: 'chatMessage', range: {} };

    expect((await caregiver.callApi('readRecords', query)).records).toBeNull();
  });

  test.each(['sendChatMessage', 'getChatQuota'])('cannot call %s for the owner', async (name) => {
    expect(await getOutcome(caregiver.callApi(name, buildInput()))).toBe('forbidden');
  });

  test('gets no signal from a message with crisis wording', async () => {
    const signaledIds = [];
    const unsubscribe = await server.store.subscribe({
      onSignal: (accountId) => signaledIds.push(accountId),
      onReconnect: () => undefined,
    });

    await askAssistant({ text: 'I keep hurting myself' });
    await expect.poll(() => signaledIds).toContain(account.id);
    await unsubscribe();

    expect(signaledIds).not.toContain(caregiver.id);
  });
});

describe('photos', () => {
  test('a 12-megapixel photo is answered with its steps', async () => {
    const photo = await renderNote('1. Feed the cat\n2. Lock the door', {
      width: 4000,
      height: 3000,
    });

    expect((await askWithPhoto(photo)).answer.steps).toEqual(['Feed the cat', 'Lock the door']);
  });

  test.each([
    { code: 'tooLarge', bytes: Buffer.alloc(2 * MAX_IMAGE_BYTES) },
    { code: 'invalidImage', bytes: Buffer.from('ffd8ffe000104a464946', 'hex') },
  ])('a photo refused as $code is not counted', async ({ code, bytes }) => {
    expect(await getOutcome(askWithPhoto(bytes))).toBe(code);
    expect((await readQuota()).remainingCount).toBe(20);
  });

  test("another account's image cannot be attached", async () => {
    const other = await createTestAccount(server);
    const dataUri = `data:image/jpeg;base64,${(await renderNote('Private')).toString('base64')}`;
    await other.callApi('uploadImage', { ownerId: other.id, imageId: 'private', dataUri });

    expect(await getOutcome(askAssistant({ imageId: 'private' }))).toBe('notFound');
  });
});
