import { z } from 'zod';
import { cursorSchema } from '../../database/pagination.ts';
import { VisitEventKind } from '../../generated/prisma/enums.ts';
import { MAX_SEARCH_LENGTH } from '../../rules/searchRules.ts';
import { TEXT_RULES } from '../../rules/textRules.ts';
import { VISIT_ACTIONS, VISIT_STATUSES } from '../../rules/visitRules.ts';
import {
  createTextSchema,
  emailSchema,
  idSchema,
  instantSchema,
  localDateSchema,
  organizationParamsSchema,
  phoneSchema,
} from '../../schemas.ts';

const statusSchema = z.enum(VISIT_STATUSES).meta({ id: 'VisitStatus' });
const actionSchema = z.enum(VISIT_ACTIONS).meta({ id: 'VisitAction' });

export const visitSchema = z
  .object({
    id: z.string(),
    orgId: z.string(),
    name: z.string(),
    phone: z.string(),
    company: z.string().nullable(),
    typeId: z.string(),
    purposeId: z.string(),
    departmentId: z.string(),
    hostUserId: z.string().nullable(),
    note: z.string().nullable(),
    visitorEmail: z.string().nullable(),
    passToken: z.string().nullable(),
    anonymizedAt: instantSchema.nullable(),
    photoKey: z.string().nullable(),
    hasPhoto: z.boolean(),
    badgeNo: z.int().nullable(),
    badgeDate: z.string().nullable(),
    provisionalBadge: z.string().nullable(),
    otherProvisionalBadges: z.array(z.string()),
    status: statusSchema,
    statusChangedBy: z.string(),
    expectedAt: instantSchema.nullable(),
    waitingSince: instantSchema.nullable(),
    checkedInAt: instantSchema.nullable(),
    checkedOutAt: instantSchema.nullable(),
    autoCheckedOut: z.boolean(),
    createdBy: z.string(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    changeSeq: z.int(),
  })
  .meta({ id: 'Visit' });

export const visitEventSchema = z
  .object({
    id: z.string(),
    orgId: z.string(),
    visitId: z.string(),
    kind: z.enum(VisitEventKind),
    action: actionSchema.nullable(),
    fromStatus: statusSchema.nullable(),
    toStatus: statusSchema.nullable(),
    actorId: z.string(),
    reason: z.string().nullable(),
    changedFields: z.array(z.string()),
    ignoredSettings: z.array(z.string()),
    at: instantSchema,
    changeSeq: z.int(),
  })
  .meta({ id: 'VisitEvent' });

export const messageSchema = z
  .object({
    id: z.string(),
    orgId: z.string(),
    visitId: z.string(),
    authorId: z.string(),
    body: z.string(),
    at: instantSchema,
  })
  .meta({ id: 'Message' });

const editableFieldsSchema = z.object({
  name: createTextSchema(TEXT_RULES.personName),
  phone: phoneSchema,
  company: createTextSchema(TEXT_RULES.company).nullish(),
  typeId: idSchema,
  purposeId: idSchema,
  departmentId: idSchema,
  hostUserId: idSchema.nullish(),
  note: createTextSchema(TEXT_RULES.note).nullish(),
  visitorEmail: emailSchema.nullish(),
  expectedAt: instantSchema.nullish(),
});

export const provisionalBadgeSchema = z.string().regex(/^T\d{1,9}-\d{1,9}$/);

const checkInFieldsSchema = z.object({
  hasPhoto: z.boolean().optional(),
  provisionalBadge: provisionalBadgeSchema.nullish(),
});

export const newVisitSchema = editableFieldsSchema
  .extend({
    initialStatus: z.enum(['expected', 'checked_in']),
    passToken: idSchema.optional().describe('Made by the device, so that the pass works offline'),
    ...checkInFieldsSchema.shape,
  })
  .meta({ id: 'NewVisit' });

export const visitChangesSchema = editableFieldsSchema.partial().meta({ id: 'VisitChanges' });

export const transitionSchema = checkInFieldsSchema
  .extend({
    action: actionSchema,
    fromStatus: statusSchema.optional().describe('The status that the device held'),
    reason: createTextSchema(TEXT_RULES.reason).nullish(),
  })
  .meta({ id: 'Transition' });

export const newMessageSchema = z.object({ body: createTextSchema(TEXT_RULES.message) });

export const visitParamsSchema = organizationParamsSchema.extend({ visitId: idSchema });

export const visitFilterSchema = z.object({
  from: localDateSchema.optional().describe("First date, in the organization's time zone"),
  to: localDateSchema.optional().describe('Last date, inclusive'),
  status: statusSchema.optional(),
  departmentId: idSchema.optional(),
  search: z.string().max(MAX_SEARCH_LENGTH).optional(),
});

export const visitListQuerySchema = visitFilterSchema.extend({
  cursor: cursorSchema,
  limit: z.coerce.number().int().min(1).max(200).optional(),
});

export type ApiVisit = z.output<typeof visitSchema>;
export type VisitChanges = z.output<typeof visitChangesSchema>;
export type VisitFilter = z.output<typeof visitFilterSchema>;
