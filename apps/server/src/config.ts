import { resolve } from 'node:path';
import { z } from 'zod';

const required = { error: 'is missing' };
const url = (protocol: RegExp, example: string) =>
  z.string(required).pipe(z.url({ protocol, error: `must be an address such as ${example}` }));
const list = z.string(required).transform((text) =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean),
);

const isVaried = (secret: string) => new Set(secret).size >= 12;
const makeOne = '`openssl rand -base64 32` makes one';

const webhookSecret = z
  .string()
  .refine(
    (secret) => /^whsec_[A-Za-z0-9+/]{32,}={0,2}$/.test(secret) && isVaried(secret),
    `is weak: use "whsec_" and at least 24 random bytes in base64 (${makeOne})`,
  );

const fingerprint = z
  .string()
  .toUpperCase()
  .regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must be SHA-256 fingerprints, as in 14:6D:…:E5');

const proxyAddress = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'linklocal', 'uniquelocal'])],
  'must be IP addresses or CIDR ranges, such as 127.0.0.1 or 10.0.0.0/8',
);

/** Every setting, by the name of its environment variable. */
export const settings = z.object({
  DATABASE_URL: z.string(required),
  DATABASE_TIMEOUT_SECONDS: z.coerce.number('must be a number').int().min(5).max(3600).default(30),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000),
  PUBLIC_URL: url(/^https?$/, 'https://fleet.example.com'),
  SESSION_SECRET: z
    .string(required)
    .refine(
      (secret) => secret.length >= 32 && isVaried(secret),
      `is weak: use at least 32 random characters (${makeOne})`,
    ),
  /** The first one signs what we send. */
  TELEMETRY_SECRET: list.pipe(z.tuple([webhookSecret], webhookSecret)),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com'),
  MAIL_FROM: z.string().optional(),
  IOT_COMMAND_URL: url(/^https?$/, 'https://iot.example.com/commands').optional(),
  RIDER_WEBHOOK_URL: url(/^https?$/, 'https://riders.example.com/fleet').optional(),
  RIDER_WEBHOOK_SECRET: webhookSecret.optional(),
  DATA_DIR: z
    .string()
    .default('.data')
    .transform((path) => resolve(path)),
  /** With it, photos go to this bucket instead of DATA_DIR. */
  S3_URL: url(/^https?$/, 'https://s3.example.com/fleet-photos').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  MAP_STYLE_URL: z.string().optional(),
  MAP_STYLE_DARK_URL: z.string().optional(),
  QR_PATTERNS: list
    .pipe(z.array(z.string().includes('{code}', 'must hold {code} in each pattern')))
    .default([]),
  /** Addresses or CIDR ranges of the proxies whose X-Forwarded-For is believed. */
  TRUSTED_PROXIES: list.pipe(z.array(proxyAddress)).default([]),
  METRICS_TOKEN: z.string().min(16, 'is weak: use at least 16 random characters').optional(),
  IOS_APP_ID: z.string().optional(),
  ANDROID_PACKAGE: z.string().optional(),
  ANDROID_CERT_SHA256: list.pipe(z.array(fingerprint)).default([]),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const neededWith = [
  ['RIDER_WEBHOOK_URL', 'RIDER_WEBHOOK_SECRET'],
  ['S3_URL', 'S3_ACCESS_KEY_ID'],
  ['S3_URL', 'S3_SECRET_ACCESS_KEY'],
] as const;

/** What a server needs to start. `fleet` commands pick theirs from `settings`. */
export const serverSettings = neededWith.reduce(
  (schema, [given, needed]) =>
    schema.refine((set) => !set[given] || set[needed], {
      path: [needed],
      error: `is missing: ${given} needs it`,
      when: () => true,
    }),
  settings,
);

export interface Config extends z.infer<typeof settings> {
  /** The `iss` of session tokens. The dev entry point has its own, so production refuses its tokens. */
  tokenIssuer: string;
  /** The exported web app. Without it, only the API is served. */
  webRoot?: string;
}

export class SettingsError extends Error {}

/** Names everything that is missing or weak at once. An empty variable counts as unset. */
export function readSettings<T>(schema: z.ZodType<T>, env: Record<string, string | undefined>): T {
  const parsed = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, set]) => set)));
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new SettingsError(['Fix these settings:', ...faults].join('\n  '));
}
