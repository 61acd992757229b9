import { startTestServer } from '../testing/test-server';

// The server runs in its own process, outside Jest's React Native environment.
const server = await startTestServer();
process.on('message', (isoTime) => {
  server.clock.setTime(isoTime);
  process.send('set');
});
process.on('disconnect', () => server.close().then(() => process.exit()));
process.send(server.url);
