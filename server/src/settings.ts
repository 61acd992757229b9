import * as z from 'zod';

const settingsSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.email('must be an email address'),
  TOKEN_SECRET: z.string('must be set').min(32, 'must have at least 32 characters'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  MAP_TILE_URL: z.url({ protocol: /^https?$/ }).optional(),
  MAP_ATTRIBUTION: z.string().max(200).optional(),
  EXPO_PUSH_URL: z.url({ protocol: /^https?$/ }).optional(),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  EXPO_PUBLIC_SENTRY_DSN: z.url({ protocol: /^https?$/ }).optional(),
});

/** Throws one error that names every wrong setting. An empty variable counts as unset. */
export function parseSettings(environment: NodeJS.ProcessEnv): z.output<typeof settingsSchema> {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(`Invalid settings. ${problems.join('; ')}.`);
}
