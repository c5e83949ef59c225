import { z } from 'zod';
import { localeSchema } from '../../i18n/texts.ts';
import { TEXT_RULES } from '../../rules/textRules.ts';
import { createTextSchema, phoneSchema, roleSchema } from '../../schemas.ts';

const profileMembershipSchema = z
  .object({
    id: z.string(),
    orgId: z.string(),
    orgName: z.string(),
    role: roleSchema,
    departmentId: z.string().nullable(),
    accepted: z.boolean().describe('false for an open invitation'),
  })
  .meta({ id: 'ProfileMembership' });

export const profileSchema = z
  .object({
    userId: z.string(),
    email: z.string(),
    displayName: z.string().nullable(),
    phone: z.string().nullable(),
    notificationsOn: z.boolean(),
    locale: z.string(),
    memberships: z.array(profileMembershipSchema),
  })
  .meta({ id: 'Profile' });

export const profileChangesSchema = z
  .object({
    displayName: createTextSchema(TEXT_RULES.personName),
    phone: phoneSchema.nullable(),
    notificationsOn: z.boolean(),
    locale: localeSchema,
  })
  .partial()
  .meta({ id: 'ProfileChanges' });

export type Profile = z.output<typeof profileSchema>;
export type ProfileChanges = z.output<typeof profileChangesSchema>;
