import { z } from 'zod';
import { cursorSchema } from '../../database/pagination.ts';
import { idSchema, instantSchema, localDateSchema } from '../../schemas.ts';

export const auditValuesSchema = z.record(
  z.string(),
  z.union([z.string(), z.number(), z.boolean()]).nullable(),
);

export const auditEntrySchema = z
  .object({
    id: z.string(),
    actorId: z.string().describe('A userId, or "system"'),
    action: z.string().describe('`<subject>.<verb>`, for example `member.update`'),
    targetId: z.string().nullable(),
    before: auditValuesSchema,
    after: auditValuesSchema,
    at: instantSchema,
  })
  .meta({ id: 'AuditEntry' });

const auditSubjectSchema = z
  .enum([
    'member',
    'settings',
    'department',
    'type',
    'purpose',
    'watchlist',
    'import',
    'export',
    'erasure',
    'subscription',
  ])
  .meta({ id: 'AuditSubject' });

export const auditQuerySchema = z.object({
  subject: auditSubjectSchema.optional(),
  actorId: idSchema.optional(),
  from: localDateSchema.optional().describe("First date, in the organization's time zone"),
  to: localDateSchema.optional().describe('Last date, inclusive'),
  cursor: cursorSchema,
});

export type AuditQuery = z.output<typeof auditQuerySchema>;
