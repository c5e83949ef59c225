import { z } from 'zod';
import { TEXT_RULES } from '../../rules/textRules.ts';
import { createTextSchema, emailSchema, idSchema, roleSchema } from '../../schemas.ts';

export const memberSchema = z
  .object({
    id: z.string(),
    orgId: z.string(),
    userId: z.string(),
    role: roleSchema,
    departmentId: z.string().nullable(),
    active: z.boolean(),
    accepted: z.boolean(),
    invitedEmail: z.string(),
    displayName: z.string(),
    phone: z.string().nullable(),
  })
  .meta({ id: 'Member' });

export const invitationSchema = z
  .object({
    email: emailSchema,
    name: createTextSchema(TEXT_RULES.personName).nullable().default(null),
    role: roleSchema,
    departmentId: idSchema.nullable().default(null),
  })
  .meta({ id: 'Invitation' });

export const memberChangesSchema = z
  .object({ role: roleSchema, departmentId: idSchema.nullable(), active: z.boolean() })
  .partial()
  .meta({ id: 'MemberChanges' });

export type Member = z.output<typeof memberSchema>;
export type Invitation = z.output<typeof invitationSchema>;
export type MemberChanges = z.output<typeof memberChangesSchema>;
