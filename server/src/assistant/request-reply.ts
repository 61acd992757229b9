import { ASSISTANT_TIMEOUT_MS } from '@steady/domain/api/assistant';
import { ApiError } from '@steady/domain/api/errors';
import { splitStep } from '@steady/domain/assistant/split-step';
import { matchesCrisisWording } from '@steady/domain/crisis-wording';
import { chatMessageSchema } from '@steady/domain/entities/assistant';
import * as z from 'zod';
import type { ServerContext } from '../context';
import type { AssistantReply, AssistantRequest, AssistantService } from './assistant-service';

type Question = Omit<AssistantRequest, 'signal'>;

const replySchema = z
  .object(chatMessageSchema.shape)
  .omit({ role: true, channel: true, date: true, at: true, imageId: true })
  .refine(({ text }) => text !== '', 'text is empty');

async function callWithTimeout(assistant: AssistantService, question: Question) {
  const controller = new AbortController();
  let timer: NodeJS.Timeout | undefined;
  // The race also ends the wait for a service that ignores the signal.
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`No reply within ${ASSISTANT_TIMEOUT_MS} ms`));
      controller.abort();
    }, ASSISTANT_TIMEOUT_MS);
  });
  try {
    const request = { ...question, signal: controller.signal };
    return await Promise.race([assistant.createReply(request), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

function applyReplyRules(reply: AssistantReply, { text, language }: Question): AssistantReply {
  const { steps = [], actions = [] } = reply;
  const lacksCrisisLink =
    matchesCrisisWording(text) && !actions.some(({ kind }) => kind === 'crisis');
  return replySchema.parse({
    ...reply,
    language: reply.language ?? language,
    steps: steps.flatMap(splitStep),
    actions: lacksCrisisLink ? [{ kind: 'crisis' }] : actions,
  });
}

/** Throws `assistantUnavailable` if the service is missing, fails, times out or replies invalidly. */
export async function requestReply(
  { assistant, log }: Pick<ServerContext, 'assistant' | 'log'>,
  question: Question,
): Promise<AssistantReply> {
  if (!assistant) throw new ApiError('assistantUnavailable', 'No AssistantService is configured');
  try {
    return applyReplyRules(await callWithTimeout(assistant, question), question);
  } catch (error) {
    log.error({ err: error }, 'AssistantService failed');
    throw new ApiError('assistantUnavailable');
  }
}
