import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

const ACCESS_TOKEN = 'test-access-token';

function buildResult(errorCode: string | undefined, fields = {}) {
  return errorCode
    ? { status: 'error', message: errorCode, details: { error: errorCode } }
    : { status: 'ok', ...fields };
}

/** A loopback stand-in for the two endpoints of Expo's push API. */
export async function startPushService() {
  const messages: { to: string; ticketId: string }[] = [];
  /** A test sets these. Error codes are by push token, and each fault is consumed by one request. */
  const ticketErrors = new Map<string, string>();
  const receiptErrors = new Map<string, string>();
  const faults: (number | 'hang')[] = [];

  function issueTicket(message: { to: string }) {
    const errorCode = ticketErrors.get(message.to);
    const id = randomUUID();
    if (!errorCode) messages.push({ ...message, ticketId: id });
    return buildResult(errorCode, { id });
  }

  function findReceipts({ ids }: { ids: string[] }) {
    const sent = messages.filter(({ ticketId }) => ids.includes(ticketId));
    return Object.fromEntries(
      sent.map(({ ticketId, to }) => [ticketId, buildResult(receiptErrors.get(to))]),
    );
  }

  const server = createServer((request, response) => {
    const fault = request.headers.authorization === `Bearer ${ACCESS_TOKEN}` ? faults.shift() : 401;
    if (fault === 'hang') return;
    if (fault) return void response.writeHead(fault).end();
    void json(request).then((body) => {
      const data =
        request.url === '/send'
          ? (body as { to: string }[]).map(issueTicket)
          : findReceipts(body as { ids: string[] });
      response.writeHead(200, { 'content-type': 'application/json' }).end(JSON.stringify({ data }));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    accessToken: ACCESS_TOKEN,
    messages,
    ticketErrors,
    receiptErrors,
    faults,
    async close(): Promise<void> {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
