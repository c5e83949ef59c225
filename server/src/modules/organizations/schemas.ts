import { IANAZone } from 'luxon';
import { z } from 'zod';
import { TEXT_RULES } from '../../rules/textRules.ts';
import { createTextSchema, instantSchema } from '../../schemas.ts';

export const MAX_RETENTION_DAYS = 3650;

export const organizationSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    timezone: z.string(),
    requireHostApproval: z.boolean(),
    securityCanApprove: z.boolean(),
    photoRequired: z.boolean(),
    autoCheckoutHour: z.int().nullable(),
    retentionDays: z.int().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Organization' });

export const newOrganizationSchema = z
  .object({
    name: createTextSchema(TEXT_RULES.organizationName),
    // A bare offset such as +03:00 is valid for Intl, but PostgreSQL reads its sign inverted.
    timezone: z
      .string()
      .max(64)
      .refine(
        (timezone) => /^[A-Z]/.test(timezone) && IANAZone.isValidZone(timezone),
        'must be an IANA time zone name',
      ),
  })
  .meta({ id: 'NewOrganization' });

export const settingsChangesSchema = newOrganizationSchema
  .extend({
    requireHostApproval: z.boolean(),
    securityCanApprove: z.boolean(),
    photoRequired: z.boolean(),
    autoCheckoutHour: z.int().min(0).max(23).nullable(),
    retentionDays: z.int().min(1).max(MAX_RETENTION_DAYS).nullable(),
  })
  .partial()
  .meta({ id: 'SettingsChanges' });

export type NewOrganization = z.output<typeof newOrganizationSchema>;
export type SettingsChanges = z.output<typeof settingsChangesSchema>;
