import { endpoints, type EndpointName } from '@steady/domain/api/contract';
import { DEFAULT_BODY_LIMIT_BYTES, type Endpoint } from '@steady/domain/api/endpoint';
import { ApiError, errorBodySchema } from '@steady/domain/api/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { authenticateToken, type Identity } from '../accounts/sessions';
import type { ServerContext } from '../context';
import type { Handlers } from './handler';
import { createRequestLimiter } from './request-limiter';

const MAX_BODY_DEPTH = 24;

function exceedsDepth(value: unknown, remainingDepth: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  if (remainingDepth === 0) return true;
  return Object.values(value).some((child) => exceedsDepth(child, remainingDepth - 1));
}

export function registerEndpoints(
  app: FastifyInstance,
  handlers: Handlers,
  context: ServerContext,
): void {
  const countRequest = createRequestLimiter(context);
  const identities = new WeakMap<FastifyRequest, Identity>();

  // Runs before the body is read, so a stranger cannot make the server parse a large one.
  async function authenticateRequest(request: FastifyRequest): Promise<void> {
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const identity = await authenticateToken(token, context);
    await countRequest(identity.accountId);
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
      onRequest: endpoint.isPublic ? [] : [authenticateRequest],
      handler(request, reply) {
        if (exceedsDepth(request.body, MAX_BODY_DEPTH)) {
          throw new ApiError('tooLarge', `Body nesting exceeds ${MAX_BODY_DEPTH} levels`);
        }
        reply.header('cache-control', 'no-store');
        return handle(request.body, {
          ...context,
          ...identities.get(request),
          clientAddress: request.ip,
        });
      },
    });
  }
}
