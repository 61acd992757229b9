import type { EndpointName, EndpointOutput, Endpoints } from '@steady/domain/api/contract';
import type * as z from 'zod';
import type { ServerContext } from '../context';

export interface PublicRequestContext extends ServerContext {
  clientAddress: string;
}

export interface RequestContext extends PublicRequestContext {
  /** The signed-in account, which is also that person's id. */
  accountId: string;
  sessionId: string;
}

export type Handler<Name extends EndpointName> = (
  input: z.output<Endpoints[Name]['input']>,
  context: Endpoints[Name] extends { isPublic: true } ? PublicRequestContext : RequestContext,
) => Promise<EndpointOutput<Name>>;

export type Handlers = { [Name in EndpointName]: Handler<Name> };
