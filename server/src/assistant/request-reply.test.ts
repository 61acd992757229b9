import { ASSISTANT_TIMEOUT_MS } from '@steady/domain/api/assistant';
import { afterEach, expect, test, vi } from 'vitest';
import { requestReply } from './request-reply';

function askService(createReply, text = 'Hello') {
  return requestReply(
    { assistant: createReply && { createReply }, log: { error: () => undefined } },
    { text, language: 'en', channel: 'chat', photo: null, history: [] },
  );
}

afterEach(() => vi.useRealTimers());

test.each([
  ['is missing', null],
  ['rejects', () => Promise.reject(new Error('Service is down'))],
  ['replies with no text', async () => ({ text: ' ' })],
  [
    'replies with an unknown action',
    async () => ({ text: 'OK', actions: [{ kind: 'medication' }] }),
  ],
])('the assistant is unavailable if the service %s', async (_name, createReply) => {
  await expect(askService(createReply)).rejects.toMatchObject({ code: 'assistantUnavailable' });
});

test('a service that never replies is aborted at the timeout', async () => {
  vi.useFakeTimers();
  const createReply = vi.fn(() => new Promise(() => undefined));
  const errorCode = askService(createReply).catch(({ code }) => code);

  await vi.advanceTimersByTimeAsync(ASSISTANT_TIMEOUT_MS);

  expect(await errorCode).toBe('assistantUnavailable');
  expect(createReply.mock.lastCall[0].signal.aborted).toBe(true);
});

test('crisis wording gets the crisis link from any service', async () => {
  const reply = await askService(async () => ({ text: 'OK' }), 'I am not safe at home');

  expect(reply.actions).toEqual([{ kind: 'crisis' }]);
});

test("a service's long step is split and not cut", async () => {
  const step = 'Fold one towel '.repeat(8).trim();

  const { steps } = await askService(async () => ({ text: 'OK', steps: [step] }));

  expect(steps).toHaveLength(2);
  expect(steps.join(' ')).toBe(step);
});
