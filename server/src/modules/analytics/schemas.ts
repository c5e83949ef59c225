import { z } from 'zod';
import { idSchema, localDateSchema } from '../../schemas.ts';

export const analyticsQuerySchema = z.object({
  from: localDateSchema.optional().describe('Defaults to 29 days before `to`.'),
  to: localDateSchema.optional().describe('Inclusive. Defaults to today.'),
  departmentId: idSchema.optional(),
});

const visitorCount = z.int();
const breakdownSchema = z
  .array(z.object({ id: z.string(), visitorCount }))
  .describe('Highest visitorCount first.');

export const analyticsSchema = z
  .object({
    from: z.string(),
    to: z.string(),
    visitorCount,
    onSiteCount: z.int().describe('Visits with status checked_in now, whatever their date.'),
    averageDurationSeconds: z.int().nullable().describe('Excludes auto-checkouts.'),
    busiestHour: z.int().nullable().describe('The local hour with the most check-ins.'),
    byDay: z.array(z.object({ date: z.string(), visitorCount })),
    byDepartment: breakdownSchema,
    byType: breakdownSchema,
  })
  .meta({ id: 'Analytics' });

export type AnalyticsQuery = z.output<typeof analyticsQuerySchema>;
export type Analytics = z.output<typeof analyticsSchema>;
