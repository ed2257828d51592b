import { z } from 'zod';

const DAY_SECONDS = 86_400;

const commaSeparated = z
  .string()
  .default('')
  .transform(list =>
    list
      .split(',')
      .map(item => item.trim())
      .filter(Boolean)
  );

const settingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error:
      'Set it to a PostgreSQL address: postgres://user:password@host/database'
  }),
  /** The most that requests and jobs hold at a time. Exports alone may hold two. */
  DATABASE_CONNECTIONS: z.coerce.number().int().min(3).max(1000).default(10),
  /** In seconds. */
  DATABASE_TIMEOUT: z.coerce.number().int().min(1).max(DAY_SECONDS).default(15),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Ironcue <ironcue@localhost>'),
  AI_BASE_URL: z
    .url({ protocol: /^https?$/ })
    .overwrite(url => url.replace(/\/$/, ''))
    .endsWith('/v1', 'It ends in /v1, such as http://127.0.0.1:8080/v1')
    .optional(),
  /** llama.cpp needs none; Ollama and vLLM do. */
  AI_MODEL: z.string().optional(),
  AI_API_KEY: z.string().optional(),
  /** How many proxies stand in front of the server. */
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  CORS_ORIGINS: commaSeparated.pipe(
    z.array(
      z.url({ protocol: /^https?$/ }).transform(url => new URL(url).origin)
    )
  ),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'It is ten capital letters and digits')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: commaSeparated.pipe(
    z.array(
      z
        .string()
        .toUpperCase()
        .regex(
          /^[\dA-F]{2}(:[\dA-F]{2}){31}$/,
          'Each is a SHA-256 fingerprint: 32 pairs such as 14:6D:E9'
        )
    )
  ),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info')
});

export type Settings = z.output<typeof settingsSchema>;

export function readSettings(
  env: Record<string, string | undefined>
): Settings {
  // `SMTP_URL=` in an env file means not set.
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const result = settingsSchema.safeParse(Object.fromEntries(given));

  if (!result.success) {
    throw new Error(
      `The server's settings are not valid.\n${z.prettifyError(result.error)}`
    );
  }

  return result.data;
}

/** For migrations and commands, whose statements may cover whole tables. */
export function forLongWork(settings: Settings): Settings {
  return { ...settings, DATABASE_TIMEOUT: DAY_SECONDS };
}
