import { fileURLToPath } from 'node:url';
import { systemClock } from '@steady/domain/time/clock';
import { createExpoPushSender } from './alerts/push/expo-push-sender';
import { createServer } from './create-server';
import { createSmtpMailer } from './mail/mailer';
import { parseSettings } from './settings';
import { exitWithError, openPostgresBackend, registerShutdown } from './startup';

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const backend = await openPostgresBackend(settings.DATABASE_URL);
  const { app } = await createServer({
    ...backend,
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    clock: systemClock,
    assistant: null,
    pushSender: settings.EXPO_PUSH_URL
      ? createExpoPushSender({
          url: settings.EXPO_PUSH_URL,
          accessToken: settings.EXPO_ACCESS_TOKEN,
        })
      : null,
    mapTileUrl: settings.MAP_TILE_URL ?? null,
    mapAttribution: settings.MAP_ATTRIBUTION ?? null,
    tokenSecret: settings.TOKEN_SECRET,
    webDirectory: fileURLToPath(new URL('../../app/dist', import.meta.url)),
    proxyCount: settings.PROXY_COUNT,
    sentryDsn: settings.EXPO_PUBLIC_SENTRY_DSN ?? null,
    logStream: process.stdout,
  });
  // Node would print the error's message and fields, which can quote users' values.
  process.on('uncaughtException', (error) => {
    app.log.fatal({ err: error }, 'Uncaught exception');
    process.exit(1);
  });
  registerShutdown(async () => {
    await app.close();
    await backend.store.close();
  });
  await app.listen({ host: settings.HOST, port: settings.PORT });
}

startServer().catch(exitWithError);
