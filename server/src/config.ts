import { z } from 'zod';
import { listErrorCodes } from './serializeError.ts';

type Environment = Record<string, string | undefined>;

const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_CHARACTER_COUNT = 10;
const PLACEHOLDER_PATTERN = /secret|password|example|change.?me/i;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const createUrlSchema = (protocol: RegExp, schemes: string) =>
  z.url({ protocol, error: `must be a URL that starts with ${schemes}` });
const httpUrlSchema = createUrlSchema(/^https?$/, 'https:// or http://');
const portSchema = z.coerce.number().int().min(0).max(65535);
const secretSchema = z
  .string()
  .min(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`);
const addressRangeSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], {
  error: 'must be an IP address or a CIDR range',
});

const configSchema = z.object({
  DATABASE_URL: createUrlSchema(/^postgres(ql)?$/, 'postgres://'),
  JWT_SECRET: secretSchema,
  SMTP_URL: createUrlSchema(/^smtps?$/, 'smtp:// or smtps://'),
  MAIL_FROM: z.string().includes('@', 'must hold an email address'),
  PUBLIC_URL: httpUrlSchema,
  /** A path, or `s3://<bucket>`. */
  PHOTO_DIRECTORY: z.string(),
  S3_ENDPOINT: httpUrlSchema.optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  HOST: z.string().default('localhost'),
  PORT: portSchema.default(3000),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(addressRangeSchema))
    .optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  /** 0 turns load shedding off. */
  MAX_EVENT_LOOP_DELAY_MS: z.coerce.number().int().min(0).default(0),
  PUSH_GATEWAY_URL: httpUrlSchema.optional(),
  PUSH_IOS_TOPIC: z.string().optional(),
  BILLING_CHECKOUT_URL: httpUrlSchema.optional(),
  BILLING_EVENT_SECRET: secretSchema.optional(),
});

const randomSecretSchema = secretSchema.refine(
  (secret) =>
    new Set(secret).size >= MIN_DISTINCT_CHARACTER_COUNT && !PLACEHOLDER_PATTERN.test(secret),
  'must be random; generate it with `openssl rand -hex 32`',
);

const productionConfigSchema = configSchema.extend({
  JWT_SECRET: randomSecretSchema,
  BILLING_EVENT_SECRET: randomSecretSchema.optional(),
  PUBLIC_URL: httpUrlSchema.pipe(
    z
      .string()
      .refine(
        (url) => url.startsWith('https:') || LOOPBACK_HOSTNAMES.includes(new URL(url).hostname),
        'must start with https:// unless its host is a loopback address',
      ),
  ),
  MAX_EVENT_LOOP_DELAY_MS: configSchema.shape.MAX_EVENT_LOOP_DELAY_MS.unwrap().default(1000),
});

export type Config = z.output<typeof configSchema>;

/** `message` is one line that names the variable and never quotes a credential. */
export class ConfigError extends Error {
  constructor(description: string) {
    super(`Invalid configuration. ${description}`);
  }
}

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  // Container tools pass an unset variable as an empty string.
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const descriptions = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name}: ${name in variables ? message : 'is not set'}`;
  });
  throw new ConfigError(descriptions.join('; '));
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

/** Also refuses guessable secrets and a PUBLIC_URL without TLS, and turns load shedding on. */
export function parseProductionConfig(environment: Environment): Config {
  return parseEnvironment(productionConfigSchema, environment);
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(configSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

/** Prints a ConfigError as one line and exits with status 1. Rethrows any other error. */
export function exitOnConfigError(error: unknown): never {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exit(1);
}

export function createListenError(variableNames: string, cause: unknown): ConfigError {
  return new ConfigError(`${variableNames}: cannot listen (${listErrorCodes(cause).join(' ')})`);
}
