import { isValidPhoneNumber } from 'libphonenumber-js';
import { z } from 'zod';
import { ApiError, ERROR_CODES } from './errors.ts';
import { findTextViolation, normalizeText, type TextRule } from './rules/textRules.ts';
import { ROLES } from './rules/visitRules.ts';

const MAX_POSTGRES_INTEGER = 2 ** 31 - 1;

// PostgreSQL returns UUIDs in lowercase, and ids are compared as strings.
export const idSchema = z.guid().toLowerCase();
export const integerSchema = z.int().min(0).max(MAX_POSTGRES_INTEGER);
export const emailSchema = z.string().trim().toLowerCase().max(254).check(z.email());
export const roleSchema = z.enum(ROLES).meta({ id: 'Role' });
export const emptyResponseSchema = z.null();

export const instantSchema = z.codec(
  z.iso.datetime({ offset: true }),
  z.date().min(new Date('1970-01-01')).max(new Date('2200-01-01')),
  { decode: (text) => new Date(text), encode: (date) => date.toISOString() },
);

/** A calendar date in the organization's time zone. */
export const localDateSchema = z.iso
  .date()
  .refine((date) => date >= '1970' && date < '2200', 'year must be between 1970 and 2199');

export const phoneSchema = z
  .string()
  .regex(/^\+[1-9]\d{5,14}$/, { message: 'must be in E.164 format', abort: true })
  .refine((phone) => isValidPhoneNumber(phone), 'is not a valid phone number');

export function createTextSchema(rule: TextRule) {
  const limits = `${rule.minLength} to ${rule.maxLength} code points without control characters`;
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => findTextViolation(text, rule) === null, `must be ${limits}`)
    .describe(limits);
}

export const organizationParamsSchema = z.object({ orgId: idSchema });
export const itemParamsSchema = organizationParamsSchema.extend({ itemId: idSchema });

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const errorCodeSchema = z.enum(ERROR_CODES).meta({ id: 'ErrorCode' });

export const errorSchema = z
  .object({
    statusCode: z.int(),
    code: errorCodeSchema,
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    actorId: z.string().optional(),
  })
  .meta({ id: 'Error' });

/** Parses `input` that did not pass through a route schema, or throws VALIDATION_FAILED. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw createValidationError(
    result.error.issues.map((issue) => [issue.path.join('.'), issue.message]),
  );
}

export function createValidationError(issues: [path: string, message: string][]): ApiError {
  const message = issues
    .map(([path, description]) => `${path || 'input'}: ${description}`)
    .join('; ');
  return new ApiError('VALIDATION_FAILED', message, { fields: Object.fromEntries(issues) });
}
