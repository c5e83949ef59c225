import { createOrganizationContext, type AppContext, type MemberContext } from '../../context.ts';
import { runOrganizationWrite } from '../../database/organizationWrite.ts';
import { assertAssignableDepartment } from '../members/memberChecks.ts';
import type { Profile, ProfileChanges } from './schemas.ts';

export async function getProfile(context: AppContext, userId: string): Promise<Profile> {
  const user = await context.database.user.findUniqueOrThrow({
    where: { id: userId },
    include: {
      memberships: {
        where: { active: true },
        include: { organization: true },
        orderBy: { organization: { name: 'asc' } },
      },
    },
  });
  const memberships = user.memberships.map((membership) => ({
    ...membership,
    orgName: membership.organization.name,
  }));
  return { ...user, userId, memberships };
}

export async function updateProfile(
  context: AppContext,
  userId: string,
  changes: ProfileChanges,
): Promise<void> {
  const { memberships } = await context.database.user.update({
    where: { id: userId },
    data: changes,
    include: { memberships: { where: { accepted: true } } },
  });
  if (changes.displayName === undefined && changes.phone === undefined) return;

  // Devices hold displayName and phone as part of each organization's member list.
  for (const { orgId } of memberships) {
    await runOrganizationWrite(
      createOrganizationContext(context, orgId),
      ({ transaction, changeSeq }) =>
        transaction.membership.updateMany({ where: { userId }, data: { changeSeq } }),
    );
  }
}

export async function setDefaultDepartment(
  context: MemberContext,
  departmentId: string | null,
): Promise<void> {
  await runOrganizationWrite(context, async (write) => {
    await assertAssignableDepartment(write, departmentId);
    await write.transaction.membership.updateMany({
      where: { userId: context.actor.userId },
      data: { departmentId, changeSeq: write.changeSeq },
    });
  });
}
