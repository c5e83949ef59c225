import { z } from 'zod';
import { defineJob } from '../../database/jobs.ts';
import { renderEmail } from '../../email/renderEmail.ts';

const ROLE_DESCRIPTIONS = {
  admin: 'As an admin, you will manage its people, settings and front desk.',
  security: 'At the front desk, you will register visitors and check them in and out.',
  user: 'As a host, you can invite visitors and will be told the moment they arrive.',
};

export const invitationEmailJob = defineJob({
  name: 'send_invitation_email',
  payloadSchema: z.object({ orgId: z.string(), membershipId: z.string() }),
  async run({ database, services }, { orgId, membershipId }) {
    const membership = await database.membership.findFirst({
      where: { orgId, id: membershipId, active: true, accepted: false },
      include: { organization: true },
    });
    if (!membership) return;
    const { organization, invitedEmail, role } = membership;
    await services.mailer.send(
      renderEmail({
        to: invitedEmail,
        subject: `Join ${organization.name} on Gatebook`,
        heading: `You are invited to ${organization.name}`,
        paragraphs: [
          `${organization.name} uses Gatebook to welcome its visitors. ${ROLE_DESCRIPTIONS[role]}`,
          `To accept, open the Gatebook app and sign in as ${invitedEmail}.`,
        ],
        footnote: 'If you were not expecting this, you can ignore this email.',
      }),
    );
  },
});
