import type { ChatMessage } from '@steady/domain/entities/assistant';
import type { ImageFile } from '@steady/domain/images/image-data';

export interface AssistantRequest extends Pick<ChatMessage, 'text' | 'language' | 'channel'> {
  /** An upright image of bounded size, with no metadata. */
  photo: ImageFile | null;
  /** The latest earlier messages, oldest first. */
  history: ChatMessage[];
  /** Aborts when the server stops waiting. */
  signal: AbortSignal;
}

/** `steps` may be of any length: the server splits them. `language` defaults to the request's. */
export type AssistantReply = Pick<ChatMessage, 'text'> &
  Partial<
    Pick<ChatMessage, 'steps' | 'routineName' | 'actions' | 'suggestions' | 'topic' | 'language'>
  >;

/** Produces answers only. The server handles access, quota, storage, timeout and the crisis link. */
export interface AssistantService {
  createReply: (request: AssistantRequest) => Promise<AssistantReply>;
}
