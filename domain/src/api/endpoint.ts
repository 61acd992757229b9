import * as z from 'zod';

/** Every endpoint is a POST with a JSON body, so no id or text appears in a URL or an access log. */
export interface Endpoint {
  path: `/api/${string}`;
  summary: string;
  /** Public endpoints take no Bearer token. */
  isPublic?: true;
  input: z.ZodType;
  output: z.ZodType;
  /** Overrides `DEFAULT_BODY_LIMIT_BYTES`. */
  bodyLimitBytes?: number;
  /** Overrides `DEFAULT_TIMEOUT_MS`. */
  timeoutMs?: number;
}

export const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
export const DEFAULT_TIMEOUT_MS = 8000;

export function defineEndpoints<const Endpoints extends Record<string, Endpoint>>(
  endpoints: Endpoints,
): Endpoints {
  return endpoints;
}

export const emptySchema = z.object({});
