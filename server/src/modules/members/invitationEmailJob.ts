import { z } from 'zod';
import { defineJob } from '../../database/jobs.ts';
import { renderEmail } from '../../email/renderEmail.ts';
import { getTexts } from '../../i18n/texts.ts';

export const invitationEmailJob = defineJob({
  name: 'send_invitation_email',
  payloadSchema: z.object({ orgId: z.string(), membershipId: z.string() }),
  async run({ database, services }, { orgId, membershipId }) {
    const membership = await database.membership.findFirst({
      where: { orgId, id: membershipId, active: true, accepted: false },
      include: { organization: true, user: true },
    });
    if (!membership) return;
    const { organization, invitedEmail, role, user } = membership;
    const texts = getTexts(user.locale);
    const { invitation } = texts;
    await services.mailer.send(
      renderEmail({
        to: invitedEmail,
        texts,
        subject: invitation.subject(organization.name),
        heading: invitation.heading(organization.name),
        paragraphs: [
          `${invitation.introduction(organization.name)} ${invitation.roles[role]}`,
          invitation.steps(invitedEmail),
        ],
        footnote: invitation.footnote,
      }),
    );
  },
});
