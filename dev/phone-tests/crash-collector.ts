import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** Receives on loopback what the app would send to Sentry. */
export async function startCrashCollector() {
  const bodies = [];
  const server = createServer(async (request, response) => {
    bodies.push(await text(request));
    response.setHeader('access-control-allow-origin', '*').end('{}');
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    bodies,
    dsn: `http://key@127.0.0.1:${server.address().port}/1`,
    close: () => server.close(),
  };
}
