import type { Notification, NotificationKind } from '../../generated/prisma/client.ts';
import { en } from '../../i18n/en.ts';
import {
  notificationContentSchema,
  type FormattedNotification,
  type NotificationTemplate,
} from './schemas.ts';

interface Template {
  kind: NotificationKind;
  /** The state that the visit must still be in for a push or email to go out. */
  deliveryCondition: 'waiting' | 'open' | 'always';
  /** A host without a push device gets an email. */
  hasEmail?: boolean;
}

export const TEMPLATES: Record<NotificationTemplate, Template> = {
  visitor_arrived: { kind: 'arrival', deliveryCondition: 'open', hasEmail: true },
  department_arrival: { kind: 'arrival', deliveryCondition: 'open' },
  approval_needed: { kind: 'approval_needed', deliveryCondition: 'waiting', hasEmail: true },
  approval_reminder: { kind: 'approval_needed', deliveryCondition: 'waiting', hasEmail: true },
  visit_approved: { kind: 'status', deliveryCondition: 'open' },
  visit_declined: { kind: 'status', deliveryCondition: 'always' },
  visit_cancelled: { kind: 'status', deliveryCondition: 'always' },
  visitor_checked_out: { kind: 'status', deliveryCondition: 'open' },
  admission_conflict: { kind: 'status', deliveryCondition: 'open', hasEmail: true },
  roll_call_started: { kind: 'status', deliveryCondition: 'always' },
  watchlist_match: { kind: 'status', deliveryCondition: 'always' },
  message: { kind: 'message', deliveryCondition: 'open' },
};

/** `title` is English. The app and the delivery jobs translate `content` themselves. */
export function formatNotification(notification: Notification): FormattedNotification {
  const content = notificationContentSchema.parse(notification.content);
  return { ...notification, content, title: en.titles[content.template](content) };
}
