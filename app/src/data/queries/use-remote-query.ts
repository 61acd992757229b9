import type { EndpointInput, EndpointName, EndpointOutput } from '@steady/domain/api/contract';
import { useWorkspace } from '../session/session-context';
import type { Read } from './read';
import { useScopedQuery, type RemoteOptions } from './use-scoped-query';

/** For a value that shows nothing about another person. */
export const WITHOUT_POLLING = { needsPolling: () => false };

/**
 * Reads an endpoint and keeps it current. It is read again on every `account` signal, and on the
 * `records` signals of `input.ownerId` if it has one.
 */
export function useRemoteQuery<Name extends EndpointName>(
  name: Name,
  input: EndpointInput<Name>,
  options?: RemoteOptions<EndpointOutput<Name>>,
): Read<EndpointOutput<Name>> {
  const { callApi } = useWorkspace();
  const { ownerId = null } = input as { ownerId?: string };
  return useScopedQuery(['remote', ownerId, name, input], () => callApi(name, input), options);
}
