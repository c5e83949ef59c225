import { z } from 'zod';
import { idSchema } from '../../schemas.ts';
import { visitSchema } from '../visits/schemas.ts';

const MAX_VISITOR_COUNT = 10_000;

export const marksSchema = z
  .record(z.string(), z.object({ isSafe: z.boolean(), at: z.iso.datetime(), actorId: z.string() }))
  .describe('The latest mark of each visitor, by visitId');

export const rollCallSchema = z
  .object({
    id: z.string(),
    orgId: z.string(),
    mergedIds: z
      .array(z.string())
      .describe('Roll calls that other devices started for the same emergency'),
    startedAt: z.iso.datetime(),
    startedBy: z.string(),
    endedAt: z.iso.datetime().nullable(),
    endedBy: z.string().nullable(),
    visitIds: z.array(z.string()).describe('Complete once the roll call has ended'),
    marks: marksSchema,
    changeSeq: z.int(),
  })
  .meta({ id: 'RollCall' });

export const rollCallReportSchema = z
  .object({ rollCall: rollCallSchema, visits: z.array(visitSchema) })
  .meta({ id: 'RollCallReport' });

export const rosterSchema = z.object({
  rollCallId: idSchema,
  visitIds: z.array(idSchema).max(MAX_VISITOR_COUNT).describe('The visitors that the device lists'),
});

export const newMarkSchema = z.object({
  rollCallId: idSchema,
  visitId: idSchema,
  isSafe: z.boolean(),
});

export type FormattedRollCall = z.output<typeof rollCallSchema>;
