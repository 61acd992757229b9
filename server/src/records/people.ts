import { ApiError } from '@steady/domain/api/errors';
import type { Queries } from '../store/store';
import { peopleTable, type PersonRow } from './tables';

/** The checkpoint of a person with no records. Every backup contains that state. */
export const INITIAL_CHECKPOINT = 'initial';

/** Held while writing a person's records or changing who may access them. */
export function getPersonLockKey(personId: string): string {
  return `person:${personId}`;
}

export function createPerson(queries: Queries, id: string, now: number): Promise<void> {
  return queries.put(peopleTable, [
    { id, createdAt: now, version: 0, checkpoint: INITIAL_CHECKPOINT, lastSyncAt: now },
  ]);
}

export async function requirePerson(queries: Queries, id: string): Promise<PersonRow> {
  const [person] = await queries.find(peopleTable, { id });
  if (!person) throw new ApiError('notFound', 'No person has this id');
  return person;
}
