import { parseInstructions, type Instructions } from './parse-instructions';
import { recognizeText } from './recognize-text';

/** `text` is empty if the photo is unreadable, and `steps` is empty if it holds no instructions. */
export async function readInstructions(
  bytes: Uint8Array,
  signal?: AbortSignal,
): Promise<Instructions & { text: string }> {
  const text = await recognizeText(bytes, signal);
  return { text, ...parseInstructions(text) };
}

/** The steps that are printed in a photo, in order and at full length. */
export async function readSteps(bytes: Uint8Array): Promise<string[]> {
  return (await readInstructions(bytes)).steps;
}
