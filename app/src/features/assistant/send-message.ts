import type { ChatMessageInput } from '@steady/domain/api/assistant';
import { ApiError, getErrorCode, type ErrorCode } from '@steady/domain/api/errors';
import type { Workspace } from '../../data/session/workspace';

const UNAVAILABLE_CODES: (ErrorCode | null)[] = ['timeout', 'unavailable', 'serverError'];

/** Uploads the photo, asks the assistant, and stores the exchange on the device. */
export async function sendMessage(
  { callApi, images, records }: Workspace,
  input: ChatMessageInput,
) {
  try {
    if (input.imageId) await images.uploadImage(input.ownerId, input.imageId);
    const { question, answer } = await callApi('sendChatMessage', input);
    // Sync pulls the same records, but the connection may drop before it runs.
    await records.writeEdits(
      input.ownerId,
      [question, answer].map((data) => ({ entity: 'chatMessage', id: data.id, data })),
    );
    return answer;
  } catch (error) {
    const isUnavailable = UNAVAILABLE_CODES.includes(getErrorCode(error));
    throw isUnavailable ? new ApiError('assistantUnavailable') : error;
  }
}
