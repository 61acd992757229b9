import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify';

// Logs are rebuilt from allowed fields: PostgreSQL and SMTP errors quote users' values.

const IDENTIFIER = /^\w{1,60}$/;
const STACK_FRAME = /^ {4}at (?:.* \()?((?:file:|node:|\/)[^()]*:\d+:\d+)\)?$/;

export interface LogStream {
  write: (line: string) => unknown;
}

function sanitizeIdentifier(value: unknown): string {
  return typeof value === 'string' && IDENTIFIER.test(value) ? value : '';
}

/** Any value can be thrown, so no field is assumed to exist. */
function serializeError(error: Partial<FastifyError> | null | undefined) {
  const lines = String(error?.stack).replace(String(error?.message), '').split('\n');
  return {
    type: sanitizeIdentifier(error?.name),
    code: sanitizeIdentifier(error?.code),
    message: '',
    stack: lines.flatMap((line) => STACK_FRAME.exec(line)?.[1] ?? []).join('\n'),
  };
}

function serializeRequest({ method, routeOptions }: FastifyRequest) {
  return { method, url: routeOptions.url };
}

function findLoggedError(fields: unknown): unknown {
  return fields instanceof Error ? fields : (fields as { err?: unknown } | null)?.err;
}

export function buildLoggerOptions(stream: LogStream): FastifyServerOptions['logger'] {
  return {
    stream,
    serializers: { req: serializeRequest, err: serializeError },
    // @fastify/websocket logs the raw URL of an upgrade under this key.
    redact: { paths: ['path'], remove: true },
    hooks: {
      // pino and Fastify copy an error's message into the line's own, which bypasses the serializers.
      logMethod(parameters, writeLine) {
        const [fields, text] = parameters;
        const error = findLoggedError(fields) as Partial<Error> | undefined;
        const quotesError = error?.message && (!text || text.includes(error.message));
        writeLine.apply(this, quotesError ? [fields, 'Error'] : parameters);
      },
    },
  };
}
