import createCalendar, { ICalCalendarMethod } from 'ical-generator';
import { DateTime } from 'luxon';
import QRCode from 'qrcode';
import { z } from 'zod';
import type { ScopedDatabase } from '../../database/client.ts';
import { defineJob } from '../../database/jobs.ts';
import { createOrganizationContext } from '../../database/organizationWrite.ts';
import { renderEmail } from '../../email/renderEmail.ts';
import type { Organization, Visit } from '../../generated/prisma/client.ts';
import { formatScanCode } from '../../rules/passRules.ts';
import { addMilliseconds, HOUR_MS } from '../../time.ts';

const QR_IMAGE_CID = 'pass@gatebook';
const QR_IMAGE_WIDTH = 660;

function createCalendarAttachment(organization: Organization, visit: Visit, start: Date) {
  const calendar = createCalendar({ method: ICalCalendarMethod.PUBLISH });
  calendar.createEvent({
    // With the same id and a higher sequence, a second email updates the first one's event.
    id: visit.id,
    sequence: visit.changeSeq,
    start,
    end: addMilliseconds(start, HOUR_MS),
    summary: `Visit to ${organization.name}`,
    description: 'Show the pass from your email at the front desk.',
  });
  return {
    filename: 'visit.ics',
    contentType: 'text/calendar; charset=utf-8; method=PUBLISH',
    content: calendar.toString(),
  };
}

function formatExpectedTime(expectedAt: Date, timezone: string): string {
  return DateTime.fromJSDate(expectedAt, { zone: timezone })
    .setLocale('en-US')
    .toFormat("cccc d MMMM yyyy 'at' HH:mm ZZZZ");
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
    const details = Object.entries({
      Visitor: visit.name,
      When: expectedAt && formatExpectedTime(expectedAt, organization.timezone),
      Host: hostName,
      Department: department?.name,
    }).flatMap(([label, value]) => (value ? [{ label, value }] : []));
    const qrImage = await QRCode.toBuffer(
      formatScanCode({ kind: 'pass', orgId, token: visit.passToken }),
      { width: QR_IMAGE_WIDTH },
    );

    await services.mailer.send(
      renderEmail({
        to: visit.visitorEmail,
        subject: `Your visitor pass for ${organization.name}`,
        heading: `You are expected at ${organization.name}`,
        paragraphs: ['Show this pass at the front desk when you arrive.'],
        image: { cid: QR_IMAGE_CID, alt: 'QR code of your visitor pass' },
        details,
        footnote: 'If you cannot show the pass, give your name at the desk.',
        attachments: [
          { filename: 'pass.png', contentType: 'image/png', content: qrImage, cid: QR_IMAGE_CID },
          ...(expectedAt ? [createCalendarAttachment(organization, visit, expectedAt)] : []),
        ],
      }),
    );
  },
});
