import { DateTime } from 'luxon';
import { renderEmail } from '../../email/renderEmail.ts';
import type { Organization } from '../../generated/prisma/client.ts';
import type { Email } from '../../services.ts';
import { getLocalDate } from '../../time.ts';
import type { PushPayload } from '../push/pushService.ts';
import type { FormattedNotification } from './schemas.ts';
import { TEXTS } from './texts.ts';

/** `occurredAt` in `timezone`, with its date when it was synced on a later day. */
function formatOccurrence({ content, createdAt }: FormattedNotification, timezone: string): string {
  const occurredAt = new Date(content.occurredAt);
  const isSameDay = getLocalDate(occurredAt, timezone) === getLocalDate(createdAt, timezone);
  return DateTime.fromJSDate(occurredAt, { zone: timezone })
    .setLocale(TEXTS.locale)
    .toLocaleString(isSameDay ? DateTime.TIME_SIMPLE : DateTime.DATETIME_MED_WITH_WEEKDAY);
}

export function buildPushPayload(
  notification: FormattedNotification,
  organization: Organization,
  unreadCount: number,
): PushPayload {
  const { id, orgId, userId, visitId, title, content } = notification;
  const bodyParts = [
    content.text ?? content.company,
    formatOccurrence(notification, organization.timezone),
    organization.name,
  ];
  return {
    title,
    body: bodyParts.filter(Boolean).join(' · '),
    badge: unreadCount,
    target: { orgId, userId, notificationId: id, visitId },
  };
}

export function buildHostEmail(
  notification: FormattedNotification,
  organization: Organization,
  emailAddress: string,
): Email {
  const { title, kind, content } = notification;
  const texts = TEXTS.email;
  const details = [
    { label: texts.visitorLabel, value: content.visitorName ?? '' },
    { label: texts.companyLabel, value: content.company ?? '' },
    { label: texts.arrivalLabel, value: formatOccurrence(notification, organization.timezone) },
  ];
  return renderEmail({
    to: emailAddress,
    subject: title,
    heading: title,
    paragraphs:
      kind === 'approval_needed'
        ? [texts.approval(organization.name), texts.approvalSteps(emailAddress)]
        : [texts.arrival(organization.name)],
    details: details.filter(({ value }) => value !== ''),
    footnote: texts.footnote,
  });
}
