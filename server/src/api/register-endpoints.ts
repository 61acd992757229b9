import { endpoints, type EndpointName } from '@steady/domain/api/contract';
import { DEFAULT_BODY_LIMIT_BYTES, type Endpoint } from '@steady/domain/api/endpoint';
import { errorBodySchema, isSessionEndedError } from '@steady/domain/api/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Identity } from '../accounts/session-token';
import { authenticateToken } from '../accounts/sessions';
import type { ServerContext } from '../context';
import { requireBoundedBody } from './body-limits';
import { normalizeClientAddress } from './client-address';
import type { Handlers } from './handler';
import type { CountRequest } from './request-limiter';

export function registerEndpoints(
  app: FastifyInstance,
  handlers: Handlers,
  context: ServerContext,
  countRequest: CountRequest,
): void {
  const identities = new WeakMap<FastifyRequest, Identity>();

  // A valid token is never limited by address, so others on a shared network cannot block it.
  function countAnonymousRequest(request: FastifyRequest): Promise<void> {
    return countRequest(normalizeClientAddress(request.ip));
  }

  // Runs before the body is read, so a stranger cannot make the server parse a large one.
  async function authenticateRequest(request: FastifyRequest): Promise<void> {
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const identity = await authenticateToken(token, context).catch(async (error: unknown) => {
      if (isSessionEndedError(error)) await countAnonymousRequest(request);
      throw error;
    });
    // Alerts have their own allowance, so the account's other traffic cannot delay one.
    const isAlert = request.routeOptions.url === endpoints.sendAlert.path;
    await countRequest(isAlert ? `alerts ${identity.accountId}` : identity.accountId);
    identities.set(request, identity);
  }

  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const handle = handlers[name as EndpointName] as (
      input: unknown,
      context: object,
    ) => Promise<unknown>;
    app.post(endpoint.path, {
      bodyLimit: endpoint.bodyLimitBytes ?? DEFAULT_BODY_LIMIT_BYTES,
      schema: {
        operationId: name,
        summary: endpoint.summary,
        security: endpoint.isPublic ? [] : [{ bearer: [] }],
        body: endpoint.input,
        response: { 200: endpoint.output, default: errorBodySchema },
      },
      onRequest: endpoint.isPublic ? [countAnonymousRequest] : [authenticateRequest],
      preValidation(request, _reply, done) {
        requireBoundedBody(request.body);
        done();
      },
      handler(request, reply) {
        reply.header('cache-control', 'no-store');
        return handle(request.body, {
          ...context,
          ...identities.get(request),
          clientAddress: normalizeClientAddress(request.ip),
        });
      },
    });
  }
}
