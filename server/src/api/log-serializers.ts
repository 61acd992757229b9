import type { FastifyError, FastifyRequest } from 'fastify';

/** Logs are rebuilt from allowed fields: PostgreSQL and SMTP errors quote users' values. */
export const logSerializers = {
  req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
  err: (error: FastifyError) => ({
    type: error.name,
    code: error.code,
    message: '',
    stack: (error.stack ?? '')
      .replace(error.message, '')
      .split('\n')
      .filter((line) => line.startsWith('    at '))
      .join('\n'),
  }),
};
