import type { UseQueryResult } from '@tanstack/react-query';

export type Read<Value> =
  | { status: 'loading' }
  | { status: 'failed'; error: unknown; retry: () => void }
  | { status: 'notShared' }
  | { status: 'ready'; value: Value };

/** Thrown by a reader for an entity that the linked person does not share. */
export class NotSharedError extends Error {
  override name = 'NotSharedError';
}

export function toRead<Value>({ data, error, refetch }: UseQueryResult<Value>): Read<Value> {
  if (error) return { status: 'failed', error, retry: () => void refetch() };
  return data === undefined ? { status: 'loading' } : { status: 'ready', value: data };
}

export function mapRead<Value, Result>(
  read: Read<Value>,
  transform: (value: Value) => Result,
): Read<Result> {
  return read.status === 'ready' ? { status: 'ready', value: transform(read.value) } : read;
}

/** For optional extras only. Main content uses `ReadView`, so a failure never looks empty. */
export function getReadValue<Value>(read: Read<Value>): Value | undefined {
  return read.status === 'ready' ? read.value : undefined;
}
