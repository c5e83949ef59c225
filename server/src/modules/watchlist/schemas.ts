import { z } from 'zod';
import { TEXT_RULES } from '../../rules/textRules.ts';
import { WATCHLIST_DECISIONS } from '../../rules/watchlistRules.ts';
import { createTextSchema, idSchema, instantSchema, phoneSchema } from '../../schemas.ts';

const MAX_MATCH_COUNT = 1000;

export const watchlistEntrySchema = z
  .object({ id: z.string(), name: z.string(), phone: z.string().nullable(), reason: z.string() })
  .meta({ id: 'WatchlistEntry' });

export const newEntrySchema = z
  .object({
    name: createTextSchema(TEXT_RULES.personName),
    phone: phoneSchema.nullish(),
    reason: createTextSchema(TEXT_RULES.reason),
  })
  .meta({ id: 'NewWatchlistEntry' });

export const entryChangesSchema = newEntrySchema.partial();

export const newDecisionSchema = z.object({
  visitId: idSchema.describe('A refused walk-in has no visit with this id'),
  entryIds: z.array(idSchema).min(1).max(MAX_MATCH_COUNT),
  decision: z.enum(WATCHLIST_DECISIONS),
});

export const watchlistDecisionSchema = z
  .object({
    id: z.string(),
    visitId: z.string(),
    visitorName: z.string().nullable().describe('Null without a visit, and after erasure'),
    entryIds: z.array(z.string()),
    decision: z.enum(WATCHLIST_DECISIONS),
    actorId: z.string(),
    at: instantSchema,
  })
  .meta({ id: 'WatchlistDecision' });

export type NewEntry = z.output<typeof newEntrySchema>;
