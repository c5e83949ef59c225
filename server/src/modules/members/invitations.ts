import { createOrganizationContext, type AppContext, type MemberContext } from '../../context.ts';
import { enqueueJobs } from '../../database/jobs.ts';
import { runOrganizationWrite } from '../../database/organizationWrite.ts';
import { consumeRateLimit, type RateLimitRule } from '../../database/rateLimit.ts';
import { ApiError, requireFound } from '../../errors.ts';
import { HOUR_MS } from '../../time.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { invitationEmailJob } from './invitationEmailJob.ts';
import { assertAssignableDepartment } from './memberChecks.ts';
import type { Invitation } from './schemas.ts';

const ORGANIZATION_LIMIT: RateLimitRule = {
  name: 'invitation_organization',
  maxCount: 500,
  windowMs: HOUR_MS,
};
const RECIPIENT_LIMIT: RateLimitRule = {
  name: 'invitation_recipient',
  maxCount: 3,
  windowMs: HOUR_MS,
};
const OPEN_INVITATION = { active: true, accepted: false };

async function consumeInvitationLimits(context: MemberContext, email: string): Promise<void> {
  const now = context.services.getCurrentTime();
  await consumeRateLimit(context.database, ORGANIZATION_LIMIT, context.orgId, now);
  await consumeRateLimit(context.database, RECIPIENT_LIMIT, `${context.orgId}:${email}`, now);
}

/** Returns the membership's id. A declined or withdrawn invitation is opened again. */
export async function inviteMember(
  context: MemberContext,
  { email, name, role, departmentId }: Invitation,
): Promise<string> {
  await consumeInvitationLimits(context, email);
  return runOrganizationWrite(context, async (write) => {
    const { transaction, orgId, changeSeq } = write;
    await assertAssignableDepartment(write, departmentId);
    // The user row exists before the first sign-in, so that a visit can name it as host.
    const { id: userId } = await transaction.user.upsert({
      where: { email },
      create: { email, locale: context.actor.locale },
      update: { email },
    });
    const existing = await transaction.membership.findFirst({ where: { userId } });
    if (existing && (existing.active || existing.accepted)) {
      throw new ApiError('ALREADY_MEMBER', `email already has membership ${existing.id}`, {
        fields: { email: 'already has a membership' },
      });
    }

    const fields = { role, departmentId, invitedName: name, changeSeq, ...OPEN_INVITATION };
    const { id: membershipId } = await transaction.membership.upsert({
      where: { orgId_userId: { orgId, userId } },
      create: { orgId, userId, invitedEmail: email, ...fields },
      update: fields,
    });
    await recordAuditEntry(write, {
      actorId: context.actor.userId,
      action: 'member.invite',
      targetId: membershipId,
      after: { role, departmentId },
    });
    await enqueueJobs(transaction, [invitationEmailJob.createRequest({ orgId, membershipId })]);
    return membershipId;
  });
}

export async function resendInvitation(
  context: MemberContext,
  membershipId: string,
): Promise<void> {
  const { invitedEmail } = requireFound(
    await context.database.membership.findFirst({
      where: { id: membershipId, ...OPEN_INVITATION },
    }),
    `invitation ${membershipId}`,
  );
  await consumeInvitationLimits(context, invitedEmail);
  await enqueueJobs(context.database, [
    invitationEmailJob.createRequest({ orgId: context.orgId, membershipId }),
  ]);
}

export async function answerInvitation(
  context: AppContext,
  userId: string,
  membershipId: string,
  answer: 'accept' | 'decline',
): Promise<void> {
  const where = { id: membershipId, userId, ...OPEN_INVITATION };
  const { orgId, invitedName } = requireFound(
    await context.database.membership.findFirst({ where }),
    `invitation ${membershipId}`,
  );
  await runOrganizationWrite(
    createOrganizationContext(context, orgId),
    async ({ transaction, changeSeq }) => {
      // A declined membership stays, because visits may name the invited person as host.
      const isAccepted = answer === 'accept';
      await transaction.membership.updateMany({
        where,
        data: { accepted: isAccepted, active: isAccepted, changeSeq },
      });
      if (isAccepted)
        await transaction.user.updateMany({
          where: { id: userId, displayName: null },
          data: { displayName: invitedName },
        });
    },
  );
}
