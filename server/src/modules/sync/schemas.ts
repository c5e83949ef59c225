import { z } from 'zod';
import { MAX_BATCH_SIZE } from '../../rules/visitRules.ts';
import { errorCodeSchema, idSchema, instantSchema, integerSchema } from '../../schemas.ts';
import { newMarkSchema, rollCallSchema, rosterSchema } from '../rollCall/schemas.ts';
import {
  messageSchema,
  newMessageSchema,
  newVisitSchema,
  provisionalBadgeSchema,
  transitionSchema,
  visitChangesSchema,
  visitEventSchema,
  visitSchema,
} from '../visits/schemas.ts';
import { newDecisionSchema } from '../watchlist/schemas.ts';

const envelopeSchema = z.object({
  id: idSchema,
  timestamp: instantSchema,
  baseChangeSeq: integerSchema
    .optional()
    .describe("The device's change feed cursor at `timestamp`"),
  visitId: idSchema,
});

/** For the roll call and the watchlist, whose mutations change no visit. */
const safetyEnvelopeSchema = envelopeSchema.extend({ visitId: z.null() });

export const mutationSchema = z
  .discriminatedUnion('type', [
    envelopeSchema.extend({ type: z.literal('visit.create'), payload: newVisitSchema }),
    envelopeSchema.extend({ type: z.literal('visit.update'), payload: visitChangesSchema }),
    envelopeSchema.extend({ type: z.literal('visit.transition'), payload: transitionSchema }),
    envelopeSchema.extend({
      type: z.literal('visit.assign_badge'),
      payload: z.object({ provisionalBadge: provisionalBadgeSchema }),
    }),
    envelopeSchema.extend({ type: z.literal('message.create'), payload: newMessageSchema }),
    safetyEnvelopeSchema.extend({ type: z.literal('roll_call.start'), payload: rosterSchema }),
    safetyEnvelopeSchema.extend({ type: z.literal('roll_call.mark'), payload: newMarkSchema }),
    safetyEnvelopeSchema.extend({ type: z.literal('roll_call.end'), payload: rosterSchema }),
    safetyEnvelopeSchema.extend({
      type: z.literal('watchlist.decide'),
      payload: newDecisionSchema,
    }),
  ])
  .meta({ id: 'Mutation' });

export const syncRequestSchema = z.object({
  deviceId: idSchema,
  // Each element is validated on its own, so that an invalid one does not fail the batch.
  mutations: z
    .array(z.looseObject({ id: z.string().max(100) }))
    .max(MAX_BATCH_SIZE)
    .describe('Elements follow the schema MutationInput'),
});

export const mutationResultSchema = z
  .object({
    id: z.string(),
    status: z.enum(['applied', 'rejected']),
    code: errorCodeSchema.optional(),
    message: z.string().optional(),
    fields: z.record(z.string(), z.string()).optional(),
    notice: z
      .enum(['ALREADY_CHECKED_IN', 'ADMISSION_OVERRODE_STATUS'])
      .optional()
      .describe('How an applied mutation was merged with a concurrent change'),
    actorId: z.string().optional().describe('Who made the concurrent change'),
  })
  .meta({ id: 'MutationResult' });

export const syncResponseSchema = z
  .object({
    results: z.array(mutationResultSchema),
    visits: z.array(visitSchema),
    events: z.array(visitEventSchema),
    messages: z.array(messageSchema),
    rollCalls: z.array(rollCallSchema),
    badges: z.array(
      z.object({ visitId: z.string(), provisionalBadge: z.string().nullable(), badgeNo: z.int() }),
    ),
    deviceNumber: z.int(),
    serverTime: instantSchema,
  })
  .meta({ id: 'SyncResponse' });

export type Mutation = z.output<typeof mutationSchema>;
export type VisitMutation = Extract<Mutation, { visitId: string }>;
export type SafetyMutation = Exclude<Mutation, VisitMutation>;
export type MutationOf<Type extends Mutation['type']> = Extract<Mutation, { type: Type }>;
export type MutationResult = z.output<typeof mutationResultSchema>;
export type SyncRequest = z.output<typeof syncRequestSchema>;
export type SyncResponse = z.output<typeof syncResponseSchema>;
