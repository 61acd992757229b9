import type { ChatMessage } from '../entities/assistant';

/** A message as plain text with numbered steps, for the clipboard and for speech. */
export function formatMessageText({ text, steps }: Pick<ChatMessage, 'text' | 'steps'>): string {
  return [text, ...steps.map((step, index) => `${index + 1}. ${step}`)].join('\n').trim();
}
