import { z } from 'zod';

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  JWT_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  PHOTO_DIRECTORY: z.string().min(1),
  HOST: z.string().default('localhost'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  PUSH_GATEWAY_URL: z.url({ protocol: /^https?$/ }).optional(),
  PUSH_IOS_TOPIC: z.string().min(1).optional(),
  BILLING_CHECKOUT_URL: z.url({ protocol: /^https?$/ }).optional(),
  BILLING_EVENT_SECRET: z.string().min(32).optional(),
});

export type Config = z.output<typeof configSchema>;

export function parseConfig(environment: Record<string, string | undefined>): Config {
  const result = configSchema.safeParse(environment);
  if (result.success) return result.data;
  const descriptions = result.error.issues.map(
    (issue) => `${issue.path.join('.')}: ${issue.message}`,
  );
  throw new Error(`Invalid configuration. ${descriptions.join('; ')}`);
}
