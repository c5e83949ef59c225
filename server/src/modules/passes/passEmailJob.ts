import createCalendar, { ICalCalendarMethod } from 'ical-generator';
import { DateTime } from 'luxon';
import QRCode from 'qrcode';
import { z } from 'zod';
import { createOrganizationContext } from '../../context.ts';
import type { ScopedDatabase } from '../../database/client.ts';
import { defineJob } from '../../database/jobs.ts';
import { renderEmail } from '../../email/renderEmail.ts';
import type { Organization, Visit } from '../../generated/prisma/client.ts';
import { getTexts, type Texts } from '../../i18n/texts.ts';
import { formatScanCode } from '../../rules/passRules.ts';
import { addMilliseconds, HOUR_MS } from '../../time.ts';

const QR_IMAGE_CID = 'pass@gatebook';
const QR_IMAGE_WIDTH = 660;

function createCalendarAttachment(
  organization: Organization,
  visit: Visit,
  start: Date,
  texts: Texts,
) {
  const calendar = createCalendar({ method: ICalCalendarMethod.PUBLISH });
  calendar.createEvent({
    // With the same id and a higher sequence, a second email updates the first one's event.
    id: visit.id,
    sequence: visit.changeSeq,
    start,
    end: addMilliseconds(start, HOUR_MS),
    summary: texts.pass.eventSummary(organization.name),
    description: texts.pass.eventDescription,
  });
  return {
    filename: 'visit.ics',
    contentType: 'text/calendar; charset=utf-8; method=PUBLISH',
    content: calendar.toString(),
  };
}

function formatExpectedTime(expectedAt: Date, timezone: string, texts: Texts): string {
  return DateTime.fromJSDate(expectedAt, { zone: timezone })
    .setLocale(texts.pass.timeLocale)
    .toFormat(texts.pass.timePattern);
}

/** Never the member's email address, which the visitor may not know. */
async function findMemberName(database: ScopedDatabase, userId: string) {
  const membership = await database.membership.findFirst({
    where: { userId },
    include: { user: { select: { displayName: true } } },
  });
  return (membership?.accepted ? membership.user.displayName : null) ?? membership?.invitedName;
}

export const passEmailJob = defineJob({
  name: 'send_pass_email',
  payloadSchema: z.object({ orgId: z.string(), visitId: z.string() }),
  async run(context, { orgId, visitId }) {
    const { database, services } = createOrganizationContext(context, orgId);
    const visit = await database.visit.findFirst({ where: { id: visitId, status: 'expected' } });
    if (!visit?.visitorEmail || !visit.passToken) return;

    const { expectedAt, hostUserId, departmentId } = visit;
    const organization = await database.organization.findUniqueOrThrow({ where: { id: orgId } });
    const department = await database.department.findFirst({ where: { id: departmentId } });
    const hostName = hostUserId && (await findMemberName(database, hostUserId));
    // The visitor's language is unknown, so the pass is in that of whoever invited them.
    const { locale } = await database.user.findUniqueOrThrow({ where: { id: visit.createdBy } });
    const texts = getTexts(locale);
    const details = [
      { label: texts.labels.visitor, value: visit.name },
      {
        label: texts.labels.when,
        value: expectedAt && formatExpectedTime(expectedAt, organization.timezone, texts),
      },
      { label: texts.labels.host, value: hostName },
      { label: texts.labels.department, value: department?.name },
    ].flatMap(({ label, value }) => (value ? [{ label, value }] : []));
    const qrImage = await QRCode.toBuffer(
      formatScanCode({ kind: 'pass', orgId, token: visit.passToken }),
      { width: QR_IMAGE_WIDTH },
    );

    await services.mailer.send(
      renderEmail({
        to: visit.visitorEmail,
        texts,
        subject: texts.pass.subject(organization.name),
        heading: texts.pass.heading(organization.name),
        paragraphs: [texts.pass.instruction],
        image: { cid: QR_IMAGE_CID, alt: texts.pass.imageDescription },
        details,
        footnote: texts.pass.footnote,
        attachments: [
          { filename: 'pass.png', contentType: 'image/png', content: qrImage, cid: QR_IMAGE_CID },
          ...(expectedAt ? [createCalendarAttachment(organization, visit, expectedAt, texts)] : []),
        ],
      }),
    );
  },
});
