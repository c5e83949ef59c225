import type { MemberContext } from '../../context.ts';
import { requireFound } from '../../errors.ts';
import type { Membership, Prisma } from '../../generated/prisma/client.ts';
import { isDeletedAccount } from '../../rules/memberRules.ts';
import { isDeskRole } from '../../rules/visitRules.ts';
import type { Member } from './schemas.ts';

/** The app shows its own translation wherever `isDeletedAccount` holds. */
const DELETED_ACCOUNT_NAME = 'Deleted account';

function getDisplayName(membership: Membership, profileName: string | null): string {
  if (isDeletedAccount(membership)) return DELETED_ACCOUNT_NAME;
  if (membership.accepted && profileName !== null) return profileName;
  return membership.invitedName ?? membership.invitedEmail;
}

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
    displayName: getDisplayName(membership, user.displayName),
    phone: membership.accepted && isDeskRole(context.actor.role) ? user.phone : null,
  }));
}

export async function getMember(context: MemberContext, membershipId: string): Promise<Member> {
  const [member] = await listMembers(context, { where: { id: membershipId } });
  return requireFound(member, `member ${membershipId}`);
}
