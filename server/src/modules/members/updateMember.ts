import type { MemberContext } from '../../context.ts';
import { runOrganizationWrite } from '../../database/organizationWrite.ts';
import { ApiError, requireFound } from '../../errors.ts';
import { isDeletedAccount } from '../../rules/memberRules.ts';
import { recordAuditedUpdate } from '../audit/recordAuditEntry.ts';
import { assertWritable } from '../billing/subscriptionRules.ts';
import { deleteInaccessibleNotifications } from '../notifications/deleteInaccessibleNotifications.ts';
import { assertAdminRemains, assertAssignableDepartment } from './memberChecks.ts';
import type { MemberChanges } from './schemas.ts';

export async function updateMember(
  context: MemberContext,
  membershipId: string,
  changes: MemberChanges,
): Promise<void> {
  const isDeactivationOnly = changes.active === false && Object.keys(changes).length === 1;
  if (!isDeactivationOnly) assertWritable(context.subscription, context.services.getCurrentTime());

  const { userId, isAccessChanged } = await runOrganizationWrite(context, async (write) => {
    const { transaction, changeSeq } = write;
    const previous = requireFound(
      await transaction.membership.findFirst({ where: { id: membershipId } }),
      `member ${membershipId}`,
    );
    if (isDeletedAccount(previous))
      throw new ApiError('NOT_FOUND', `the account of member ${membershipId} is deleted`);
    const next = { ...previous, ...changes };
    const isAccessChanged = next.role !== previous.role || next.active !== previous.active;
    if (next.departmentId !== previous.departmentId)
      await assertAssignableDepartment(write, next.departmentId);

    await transaction.membership.updateMany({
      where: { id: membershipId },
      data: { ...changes, changeSeq, ...(isAccessChanged && { accessChangeSeq: changeSeq }) },
    });
    await assertAdminRemains(write);
    if (next.role !== previous.role)
      await deleteInaccessibleNotifications(write, [previous.userId]);
    await recordAuditedUpdate(
      write,
      { actorId: context.actor.userId, action: 'member.update' },
      previous,
      changes,
    );
    return { userId: previous.userId, isAccessChanged };
  });

  // A reconnecting socket joins the rooms of the new role, or is refused.
  if (isAccessChanged) context.realtime.disconnectMember(context.orgId, userId);
}
