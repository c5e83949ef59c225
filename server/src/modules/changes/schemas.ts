import { z } from 'zod';
import { instantSchema } from '../../schemas.ts';
import { subscriptionSchema } from '../billing/schemas.ts';
import { memberSchema } from '../members/schemas.ts';
import { notificationSchema } from '../notifications/schemas.ts';
import { organizationSchema } from '../organizations/schemas.ts';
import { departmentSchema, purposeSchema, visitorTypeSchema } from '../referenceData/schemas.ts';
import { rollCallSchema } from '../rollCall/schemas.ts';
import { messageSchema, visitEventSchema, visitSchema } from '../visits/schemas.ts';
import { watchlistEntrySchema } from '../watchlist/schemas.ts';

/** Each visit comes with all of its events and messages. */
const visitRecordsSchema = z.object({
  visits: z.array(visitSchema),
  events: z.array(visitEventSchema),
  messages: z.array(messageSchema),
  historyCursor: z
    .string()
    .nullable()
    .describe('Continues the finished visits of a reset at /changes/history'),
});

export const historyPageSchema = visitRecordsSchema.meta({ id: 'HistoryPage' });

const deskChangesSchema = z.object({
  rollCalls: z.array(rollCallSchema),
  watchlistEntries: z.array(watchlistEntrySchema),
  removedWatchlistEntryIds: z.array(z.string()),
});

export const changesSchema = visitRecordsSchema
  .extend({
    reset: z.boolean().describe('This page replaces all cached records of the organization'),
    changeSeq: z.int().describe('The next value of `since`'),
    hasMore: z.boolean(),
    serverTime: instantSchema,
    organization: organizationSchema,
    subscription: subscriptionSchema,
    members: z.array(memberSchema),
    departments: z.array(departmentSchema),
    types: z.array(visitorTypeSchema),
    purposes: z.array(purposeSchema),
    removedVisitIds: z.array(z.string()),
    notifications: z.array(notificationSchema),
    removedNotificationIds: z.array(z.string()),
    unreadCount: z.int(),
    desk: deskChangesSchema.optional().describe('Only for the roles admin and security'),
  })
  .meta({ id: 'Changes' });

export type Changes = z.output<typeof changesSchema>;
export type DeskChanges = z.output<typeof deskChangesSchema>;
export type HistoryPage = z.output<typeof historyPageSchema>;
