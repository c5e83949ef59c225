import type { AppContext } from '../../context.ts';
import { ApiError } from '../../errors.ts';
import type { Membership, Prisma } from '../../generated/prisma/client.ts';
import { DELETED_ACCOUNT_EMAIL_SUFFIX } from '../../rules/memberRules.ts';

const CURRENT_MEMBER = { active: true, accepted: true };

/** The organizations in which `userId` is the only admin and other members remain. */
export function listBlockingOrganizations(
  database: Pick<Prisma.TransactionClient, 'organization'>,
  userId: string,
) {
  const otherMember = { ...CURRENT_MEMBER, userId: { not: userId } };
  return database.organization.findMany({
    where: {
      AND: [
        { memberships: { some: { ...CURRENT_MEMBER, userId, role: 'admin' } } },
        { memberships: { some: otherMember } },
        { memberships: { none: { ...otherMember, role: 'admin' } } },
      ],
    },
    select: { id: true, name: true },
    orderBy: { name: 'asc' },
  });
}

/** The row stays without personal details, because visits refer to it. */
async function closeMembership(
  transaction: Prisma.TransactionClient,
  { id, orgId, userId, role, accepted }: Membership,
  { changeSeq, invitedEmail, now }: { changeSeq: number; invitedEmail: string; now: Date },
): Promise<void> {
  await transaction.membership.update({
    where: { orgId_id: { orgId, id } },
    data: {
      invitedEmail,
      invitedName: null,
      role: 'user',
      departmentId: null,
      active: false,
      accepted: false,
      changeSeq,
      accessChangeSeq: changeSeq,
    },
  });
  await transaction.notification.deleteMany({ where: { orgId, userId } });
  if (!accepted) return;

  // Whoever accepted an open invitation now would join an organization without an admin.
  if ((await transaction.membership.count({ where: { orgId, ...CURRENT_MEMBER } })) === 0) {
    await transaction.membership.updateMany({
      where: { orgId, active: true },
      data: { active: false, changeSeq },
    });
  }
  await transaction.auditEntry.create({
    data: {
      orgId,
      actorId: userId,
      action: 'member.delete_account',
      targetId: id,
      before: { role },
      after: {},
      at: now,
    },
  });
}

/** One transaction spans all of the user's organizations, so a refusal by one changes none. */
export async function deleteAccount(context: AppContext, userId: string): Promise<void> {
  const now = context.services.getCurrentTime();
  const placeholderEmail = userId + DELETED_ACCOUNT_EMAIL_SUFFIX;

  const memberships = await context.database.$transaction(async (transaction) => {
    // Locking in orgId order keeps two concurrent deletions from deadlocking.
    const memberships = await transaction.membership.findMany({
      where: { userId },
      orderBy: { orgId: 'asc' },
    });
    const lockedMemberships = [];
    for (const membership of memberships) {
      const { changeSeq } = await transaction.organization.update({
        where: { id: membership.orgId },
        data: { changeSeq: { increment: 1 } },
      });
      lockedMemberships.push({ membership, changeSeq });
    }
    const [blockingOrganization] = await listBlockingOrganizations(transaction, userId);
    if (blockingOrganization) {
      throw new ApiError(
        'LAST_ADMIN',
        `organization ${blockingOrganization.id} must keep one active admin`,
      );
    }

    for (const { membership, changeSeq } of lockedMemberships)
      await closeMembership(transaction, membership, {
        changeSeq,
        invitedEmail: placeholderEmail,
        now,
      });
    const { email } = await transaction.user.findUniqueOrThrow({ where: { id: userId } });
    await transaction.signInCode.deleteMany({ where: { email } });
    await transaction.$executeRaw`
      DELETE FROM rate_limits WHERE right(key, length(${email}) + 1) = ':' || ${email}`;
    await transaction.session.deleteMany({ where: { userId } });
    await transaction.user.update({
      where: { id: userId },
      data: { email: placeholderEmail, displayName: null, phone: null, notificationsOn: false },
    });
    return memberships;
  });

  for (const { orgId } of memberships) {
    context.realtime.disconnectMember(orgId, userId);
    context.realtime.publishOrganizationChange(orgId);
  }
}
