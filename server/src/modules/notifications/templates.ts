import type { Notification, NotificationKind } from '../../generated/prisma/client.ts';
import {
  notificationContentSchema,
  type FormattedNotification,
  type NotificationContent,
  type NotificationTemplate,
} from './schemas.ts';

interface Template {
  kind: NotificationKind;
  formatTitle(content: NotificationContent): string;
}

export const TEMPLATES: Record<NotificationTemplate, Template> = {
  visitor_arrived: {
    kind: 'arrival',
    formatTitle: ({ visitorName }) => `${visitorName} has arrived`,
  },
  department_arrival: {
    kind: 'arrival',
    formatTitle: ({ departmentName }) => `A visitor has arrived for ${departmentName}`,
  },
  approval_needed: {
    kind: 'approval_needed',
    formatTitle: ({ visitorName }) => `${visitorName} is waiting for you`,
  },
  approval_reminder: {
    kind: 'approval_needed',
    formatTitle: ({ visitorName }) => `${visitorName} is still waiting for you`,
  },
  visit_approved: {
    kind: 'status',
    formatTitle: ({ actorName, visitorName }) => `${actorName} approved ${visitorName}`,
  },
  visit_declined: {
    kind: 'status',
    formatTitle: ({ actorName, visitorName }) => `${actorName} declined ${visitorName}`,
  },
  visit_cancelled: {
    kind: 'status',
    formatTitle: ({ actorName, visitorName }) =>
      `${actorName} cancelled the visit of ${visitorName}`,
  },
  visitor_checked_out: {
    kind: 'status',
    formatTitle: ({ visitorName }) => `${visitorName} checked out`,
  },
  admission_conflict: {
    kind: 'status',
    formatTitle: ({ visitorName }) => `${visitorName} arrived although the visit was called off`,
  },
  roll_call_started: { kind: 'status', formatTitle: () => 'An emergency roll call has started' },
  watchlist_match: {
    kind: 'status',
    formatTitle: ({ actorName }) => `${actorName} decided on a watchlist match`,
  },
  message: {
    kind: 'message',
    formatTitle: ({ actorName, visitorName }) => `${actorName} wrote about ${visitorName}`,
  },
};

export function formatNotification(notification: Notification): FormattedNotification {
  const content = notificationContentSchema.parse(notification.content);
  return { ...notification, content, title: TEMPLATES[content.template].formatTitle(content) };
}
