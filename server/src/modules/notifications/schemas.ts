import { z } from 'zod';
import { NotificationKind } from '../../generated/prisma/enums.ts';
import { instantSchema } from '../../schemas.ts';

export const notificationContentSchema = z
  .object({
    template: z.enum([
      'visitor_arrived',
      'department_arrival',
      'approval_needed',
      'approval_reminder',
      'visit_approved',
      'visit_declined',
      'visit_cancelled',
      'visitor_checked_out',
      'admission_conflict',
      'roll_call_started',
      'watchlist_match',
      'message',
    ]),
    visitorName: z.string().optional(),
    company: z.string().optional(),
    departmentName: z.string().optional(),
    actorName: z.string().optional(),
    text: z.string().optional().describe("A message's body or a decision's reason"),
    occurredAt: z
      .string()
      .describe('When it happened on the device, which can be long before createdAt'),
  })
  .meta({ id: 'NotificationContent' });

export const notificationSchema = z
  .object({
    id: z.string(),
    orgId: z.string(),
    userId: z.string(),
    kind: z.enum(NotificationKind),
    visitId: z.string().nullable().describe('Null when the recipient may not see the visit'),
    title: z.string(),
    content: notificationContentSchema,
    read: z.boolean(),
    createdAt: instantSchema,
  })
  .meta({ id: 'Notification' });

export type NotificationContent = z.output<typeof notificationContentSchema>;
export type NotificationTemplate = NotificationContent['template'];
export type FormattedNotification = z.output<typeof notificationSchema>;
