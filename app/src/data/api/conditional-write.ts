import type { WriteOutcome } from '@steady/domain/api/conditional-write';

/** Repeats `sendWrite` until the server applies it. `knownStamp` is 0 if the caller has none. */
export async function sendConditionalWrite(
  knownStamp: number,
  sendWrite: (ifUnmodifiedSince: number) => Promise<WriteOutcome>,
): Promise<void> {
  const { modifiedAt } = await sendWrite(knownStamp);
  if (modifiedAt !== undefined) await sendConditionalWrite(modifiedAt, sendWrite);
}
