import type { MemberContext } from '../../context.ts';
import type { ScopedTransaction } from '../../database/client.ts';
import { enqueueJobs } from '../../database/jobs.ts';
import { runOrganizationWrite } from '../../database/organizationWrite.ts';
import { consumeRateLimit, type RateLimitRule } from '../../database/rateLimit.ts';
import { createValidationError } from '../../schemas.ts';
import { HOUR_MS } from '../../time.ts';
import { assertAdminRemains } from '../members/memberChecks.ts';
import { deleteInaccessibleNotifications } from '../notifications/deleteInaccessibleNotifications.ts';
import { parseMemberFile } from './parseMemberFile.ts';
import { planImport, type Directory, type ImportPlan } from './planImport.ts';
import { savePlan } from './savePlan.ts';
import { scheduleInvitationsJob } from './scheduleInvitationsJob.ts';
import type { ImportOptions } from './schemas.ts';

const INVITING_IMPORT_LIMIT: RateLimitRule = {
  name: 'inviting_import',
  maxCount: 10,
  windowMs: HOUR_MS,
};

async function loadDirectory(database: ScopedTransaction): Promise<Directory> {
  return {
    memberships: await database.membership.findMany({
      include: { user: { select: { email: true, displayName: true } } },
    }),
    departments: await database.department.findMany(),
  };
}

function listUserIdsWithNewRole({ changedMembers }: ImportPlan): string[] {
  return changedMembers
    .filter(({ before, after }) => before.role !== after.role)
    .map(({ membership }) => membership.userId);
}

export async function previewImport(context: MemberContext, bytes: Buffer): Promise<ImportPlan> {
  return planImport(await parseMemberFile(bytes), await loadDirectory(context.database));
}

/** Plans again under the organization's lock, and writes the whole plan or nothing. */
export async function importMembers(
  context: MemberContext,
  bytes: Buffer,
  { sendInvitations, skipProblemRows }: ImportOptions,
): Promise<ImportPlan> {
  const file = await parseMemberFile(bytes);
  const plan = await runOrganizationWrite(context, async (write) => {
    const { transaction, orgId, now } = write;
    const plan = planImport(file, await loadDirectory(transaction));
    if (plan.problems.length > 0 && !skipProblemRows) {
      throw createValidationError([
        ['skipProblemRows', `must be true, because ${plan.problems.length} rows have a problem`],
      ]);
    }
    if (plan.newMembers.length + plan.changedMembers.length === 0) return plan;

    const membershipIds = await savePlan(write, plan, context.actor);
    await assertAdminRemains(write);
    await deleteInaccessibleNotifications(write, listUserIdsWithNewRole(plan));
    if (sendInvitations && membershipIds.length > 0) {
      await consumeRateLimit(transaction, INVITING_IMPORT_LIMIT, orgId, now);
      await enqueueJobs(transaction, [
        scheduleInvitationsJob.createRequest({ orgId, membershipIds }),
      ]);
    }
    return plan;
  });

  // A reconnecting socket joins the rooms of the new role.
  for (const userId of listUserIdsWithNewRole(plan))
    context.realtime.disconnectMember(context.orgId, userId);
  return plan;
}
