import {
  endpoints,
  type EndpointInput,
  type EndpointName,
  type EndpointOutput,
} from '@steady/domain/api/contract';
import { DEFAULT_TIMEOUT_MS, type Endpoint } from '@steady/domain/api/endpoint';
import { ApiError, errorBodySchema } from '@steady/domain/api/errors';
import type * as z from 'zod';
import type { Network } from '../../device/network/types';

/** Calls an endpoint of the contract. Rejects only with an `ApiError`. */
export type CallApi = <Name extends EndpointName>(
  name: Name,
  input: EndpointInput<Name>,
) => Promise<EndpointOutput<Name>>;

/** A proxy or a captive portal can respond instead of the server, with any status and body. */
function parseBody<Body>(schema: z.ZodType<Body>, text: string, status: number): Body {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    throw new ApiError('unavailable', `Response with status ${status} does not match the contract`);
  }
}

export function createApiClient(network: Network, token: string | null): CallApi {
  async function sendRequest({ path, timeoutMs = DEFAULT_TIMEOUT_MS }: Endpoint, input: unknown) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    try {
      const response = await network.fetch(network.apiUrl + path, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify(input),
        signal: controller.signal,
      });
      return { status: response.status, text: await response.text() };
    } catch {
      throw new ApiError(controller.signal.aborted ? 'timeout' : 'offline');
    } finally {
      clearTimeout(timer);
    }
  }

  return async (name, input) => {
    const endpoint: Endpoint = endpoints[name];
    const { status, text } = await sendRequest(endpoint, input);
    if (status === 200)
      return parseBody(endpoint.output, text, status) as EndpointOutput<typeof name>;
    const { code, message } = parseBody(errorBodySchema, text, status);
    throw new ApiError(code, message);
  };
}
