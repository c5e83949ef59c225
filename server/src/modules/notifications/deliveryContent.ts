import { DateTime } from 'luxon';
import { renderEmail } from '../../email/renderEmail.ts';
import type { Organization } from '../../generated/prisma/client.ts';
import type { Texts } from '../../i18n/texts.ts';
import type { Email } from '../../services.ts';
import { getLocalDate } from '../../time.ts';
import type { PushPayload } from '../push/pushService.ts';
import type { FormattedNotification } from './schemas.ts';

/** `occurredAt` in `timezone`, with its date when it was synced on a later day. */
function formatOccurrence(
  { content, createdAt }: FormattedNotification,
  timezone: string,
  texts: Texts,
): string {
  const occurredAt = new Date(content.occurredAt);
  const isSameDay = getLocalDate(occurredAt, timezone) === getLocalDate(createdAt, timezone);
  return DateTime.fromJSDate(occurredAt, { zone: timezone })
    .setLocale(texts.locale)
    .toLocaleString(isSameDay ? DateTime.TIME_SIMPLE : DateTime.DATETIME_MED_WITH_WEEKDAY);
}

export function buildPushPayload(
  notification: FormattedNotification,
  organization: Pick<Organization, 'name' | 'timezone'>,
  unreadCount: number,
  texts: Texts,
): PushPayload {
  const { id, orgId, userId, visitId, content } = notification;
  const bodyParts = [
    content.text ?? content.company,
    formatOccurrence(notification, organization.timezone, texts),
    organization.name,
  ];
  return {
    title: texts.titles[content.template](content),
    body: bodyParts.filter(Boolean).join(' · '),
    badge: unreadCount,
    target: { orgId, userId, notificationId: id, visitId },
  };
}

export function buildHostEmail(
  notification: FormattedNotification,
  organization: Pick<Organization, 'name' | 'timezone'>,
  emailAddress: string,
  texts: Texts,
): Email {
  const { kind, content } = notification;
  const title = texts.titles[content.template](content);
  const details = [
    { label: texts.labels.visitor, value: content.visitorName ?? '' },
    { label: texts.labels.company, value: content.company ?? '' },
    {
      label: texts.labels.arrived,
      value: formatOccurrence(notification, organization.timezone, texts),
    },
  ];
  return renderEmail({
    texts,
    to: emailAddress,
    subject: title,
    heading: title,
    paragraphs:
      kind === 'approval_needed'
        ? [texts.host.approval(organization.name), texts.host.approvalSteps(emailAddress)]
        : [texts.host.arrival(organization.name)],
    details: details.filter(({ value }) => value !== ''),
    footnote: texts.host.footnote,
  });
}
