import { createOrganizationContext, type AppContext, type MemberContext } from '../../context.ts';
import { ORGANIZATION_COLUMNS, SUBSCRIPTION_COLUMNS } from '../../database/columns.ts';
import { ApiError } from '../../errors.ts';
import type { Membership, Organization, Subscription } from '../../generated/prisma/client.ts';
import type { SessionIdentity } from './tokens.ts';

type MemberRow = Organization &
  Subscription &
  Pick<Membership, 'role' | 'active' | 'accessChangeSeq'> & { displayName: string; locale: string };

const MEMBER_SQL = `
  SELECT ${ORGANIZATION_COLUMNS}, ${SUBSCRIPTION_COLUMNS},
    memberships.role, memberships.active, memberships."accessChangeSeq",
    users.locale, coalesce(users."displayName", users.email) AS "displayName"
  FROM sessions
  JOIN users ON users.id = sessions."userId"
  JOIN memberships ON memberships."userId" = users.id AND memberships.accepted
  JOIN organizations ON organizations.id = memberships."orgId"
  JOIN subscriptions ON subscriptions."orgId" = organizations.id
  WHERE sessions.id = $1 AND memberships."orgId" = $2`;

export async function requireLiveSession(
  context: AppContext,
  identity: SessionIdentity,
): Promise<void> {
  const sessionCount = await context.database.session.count({ where: { id: identity.sessionId } });
  if (sessionCount === 0) throw new ApiError('UNAUTHENTICATED', 'the session is revoked');
}

/** Reads the session, membership, organization and subscription in one round trip, uncached. */
export async function loadMemberContext(
  context: AppContext,
  identity: SessionIdentity,
  orgId: string,
): Promise<MemberContext> {
  const {
    rows: [row],
  } = await context.pool.query<MemberRow>({
    name: 'load_member',
    text: MEMBER_SQL,
    values: [identity.sessionId, orgId],
  });

  if (!row) {
    await requireLiveSession(context, identity);
    throw new ApiError('NOT_FOUND', `organization ${orgId} does not exist`);
  }
  if (!row.active)
    throw new ApiError(
      'MEMBER_DEACTIVATED',
      `the membership in organization ${orgId} is deactivated`,
    );

  const { role, displayName, locale, accessChangeSeq } = row;
  return {
    ...createOrganizationContext(context, orgId),
    actor: { userId: identity.userId, role, displayName, locale, accessChangeSeq },
    // The row holds the columns of both tables.
    organization: row,
    subscription: row,
  };
}
