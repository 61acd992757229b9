import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback TCP proxy that injects outages. `getTarget` returns the options of `net.connect`. */
export async function startTcpProxy(getTarget) {
  const sockets = new Set();
  const blackholedSockets = new WeakSet();
  let mode = 'forward';

  function forwardData(source, destination) {
    sockets.add(source);
    source.setNoDelay();
    source.on('data', (chunk) => blackholedSockets.has(source) || destination.write(chunk));
    // A close event follows every error.
    source.on('error', () => undefined);
    source.on('close', () => {
      sockets.delete(source);
      if (!blackholedSockets.has(source)) destination.destroySoon();
    });
    if (mode === 'stall') source.pause();
  }

  const server = createServer((client) => {
    if (mode === 'refuse') return client.destroy();
    const upstream = connect(getTarget());
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Closes every connection and refuses new ones, as a stopped service does. */
  function refuseConnections() {
    mode = 'refuse';
    for (const socket of sockets) socket.destroy();
  }

  return {
    port: server.address().port,
    hasConnections: () => sockets.size > 0,
    /** Each connection has a client socket and an upstream socket. */
    countConnections: () => sockets.size / 2,
    refuseConnections,
    /** Holds all data until `resumeTraffic`. */
    stallTraffic() {
      mode = 'stall';
      for (const socket of sockets) socket.pause();
    },
    /** Discards the current connections' data permanently and closes none, as after a failover. */
    blackholeConnections() {
      for (const socket of sockets) blackholedSockets.add(socket);
    },
    resumeTraffic() {
      mode = 'forward';
      for (const socket of sockets) socket.resume();
    },
    close() {
      refuseConnections();
      server.close();
    },
  };
}

/** A proxy for the service at `serviceUrl`. Its `url` is the same URL through the proxy. */
export async function startUrlProxy(serviceUrl, defaultPort) {
  const url = new URL(serviceUrl);
  const target = { host: url.hostname, port: Number(url.port) || defaultPort };
  const proxy = await startTcpProxy(() => target);
  url.host = `127.0.0.1:${proxy.port}`;
  return { ...proxy, url: url.href };
}
