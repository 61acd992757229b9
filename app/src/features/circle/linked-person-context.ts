import type { LinkedPerson } from '@steady/domain/api/circle';
import type { EndpointOutput } from '@steady/domain/api/contract';
import { createContext, use } from 'react';

export const LinkedPersonContext = createContext<EndpointOutput<'getLinkedPerson'>>({
  person: null,
  authors: [],
});

/** The subject's name, permissions and `lastSyncAt` under `/people/[personId]`. Null elsewhere. */
export function useLinkedPerson(): LinkedPerson | null {
  return use(LinkedPersonContext).person;
}
