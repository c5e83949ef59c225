import type { MemberContext } from '../../context.ts';
import { requireFound } from '../../errors.ts';
import type { Prisma } from '../../generated/prisma/client.ts';
import { isDeskRole } from '../../rules/visitRules.ts';
import type { Member } from './schemas.ts';

/** A profile stays private until its owner accepts the invitation. Only the desk sees phones. */
export async function listMembers(
  context: MemberContext,
  query: Pick<Prisma.MembershipFindManyArgs, 'where' | 'orderBy' | 'take'>,
): Promise<Member[]> {
  const memberships = await context.database.membership.findMany({
    ...query,
    include: { user: { select: { displayName: true, phone: true } } },
  });
  return memberships.map(({ user, ...membership }) => ({
    ...membership,
    displayName:
      (membership.accepted ? user.displayName : null) ??
      membership.invitedName ??
      membership.invitedEmail,
    phone: membership.accepted && isDeskRole(context.actor.role) ? user.phone : null,
  }));
}

export async function getMember(context: MemberContext, membershipId: string): Promise<Member> {
  const [member] = await listMembers(context, { where: { id: membershipId } });
  return requireFound(member, `member ${membershipId}`);
}
