import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastifyHelmet from '@fastify/helmet';
import fastifySwagger from '@fastify/swagger';
import fastifyWebsocket from '@fastify/websocket';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { handleError } from './api/handle-error';
import { buildLoggerOptions, type LogStream } from './api/logger-options';
import { registerEndpoints } from './api/register-endpoints';
import { registerConnectionDraining, registerProbes } from './api/register-lifecycle';
import { registerSocket } from './api/register-socket';
import { createRequestLimiter } from './api/request-limiter';
import { buildHelmetOptions } from './api/security-headers';
import { serveWebApp } from './api/serve-web-app';
import type { ServerContext } from './context';
import type { Job } from './jobs/define-job';
import type { JobRunner, RunnableJob } from './jobs/job-runner';
import { handlers, jobs, tables } from './registry';

export interface ServerOptions extends Omit<ServerContext, 'log' | 'tables'> {
  jobRunner: JobRunner;
  /** The exported web app. Null: serve the API alone. */
  webDirectory: string | null;
  /** How many reverse proxies precede the server; decides which address rate limits count. */
  proxyCount: number;
  /** Where the web app may send crash reports. */
  sentryDsn: string | null;
  logStream: LogStream;
}

export interface Server {
  app: FastifyInstance;
  context: ServerContext;
}

const MAX_SOCKET_MESSAGE_BYTES = 2048;
const MIN_COMPRESSED_BYTES = 8192;
/** Holds a compressed pull page. Each further chunk costs a thread pool task and a socket write. */
const GZIP_CHUNK_BYTES = 128 * 1024;
const PREFLIGHT_CACHE_SECONDS = 7200;
/** How long a client may take to send a request. The app allows an image upload 60 s. */
const REQUEST_TIMEOUT_MS = 90_000;

function listOrigins(url: string | null): string[] {
  return url ? [new URL(url).origin] : [];
}

function bindJob(job: Job, context: ServerContext): RunnableJob {
  return {
    ...job,
    async run(payload) {
      try {
        await job.run(payload, context);
      } catch (error) {
        context.log.error({ err: error, job: job.name }, 'Job failed');
        // The queue stores the message, and the original one can quote an email address.
        throw new Error(`Job ${job.name} failed`, { cause: error });
      }
    },
  };
}

export async function createServer(options: ServerOptions): Promise<Server> {
  const { jobRunner, webDirectory, proxyCount, sentryDsn, logStream, ...dependencies } = options;
  const app = Fastify({
    logger: buildLoggerOptions(logStream),
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: (_address, hopIndex) => hopIndex < proxyCount,
  });
  const context: ServerContext = { ...dependencies, tables, log: app.log };

  app.setValidatorCompiler<z.ZodType>((route) =>
    validatorCompiler({ ...route, schema: z.compile(route.schema) }),
  );
  // Handlers are typed by the contract and the client validates each response.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(handleError);

  await app.register(
    fastifyHelmet,
    buildHelmetOptions({
      images: listOrigins(context.mapTileUrl),
      connections: listOrigins(sentryDsn),
    }),
  );
  // Any origin is safe: requests carry a Bearer token and never a cookie.
  await app.register(fastifyCors, { origin: '*', maxAge: PREFLIGHT_CACHE_SECONDS });
  await app.register(fastifyCompress, {
    encodings: ['gzip'],
    threshold: MIN_COMPRESSED_BYTES,
    zlibOptions: { level: 1, chunkSize: GZIP_CHUNK_BYTES },
    globalDecompression: false,
  });
  await app.register(fastifyWebsocket, {
    options: { maxPayload: MAX_SOCKET_MESSAGE_BYTES },
    // An invalid frame is the client's error, so it is not logged as the server's.
    errorHandler: (_error, socket) => socket.terminate(),
  });
  await app.register(fastifySwagger, {
    openapi: {
      info: { title: 'Steady API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  app.get('/api/openapi.json', () => app.swagger());
  registerProbes(app, context.store);
  registerConnectionDraining(app);
  const countRequest = createRequestLimiter(context);
  registerEndpoints(app, handlers, context, countRequest);
  await registerSocket(app, context, countRequest);
  await serveWebApp(app, webDirectory);

  app.addHook('onClose', await jobRunner.start(jobs.map((job) => bindJob(job, context))));
  return { app, context };
}
