import { z } from 'zod';
import { defineJob } from '../../database/jobs.ts';
import { createOrganizationContext, runLockedWrite } from '../../database/organizationWrite.ts';
import { canViewVisit } from '../../rules/visitRules.ts';

/** A notification names the visitor, so a host who loses the visit loses these too. */
export const formerHostJob = defineJob({
  name: 'delete_former_host_notifications',
  payloadSchema: z.object({ orgId: z.string(), visitId: z.string() }),
  async run(appContext, { orgId, visitId }) {
    const context = createOrganizationContext(appContext, orgId);
    const userIds = await runLockedWrite(context, async ({ transaction, changeSeq }) => {
      const visit = await transaction.visit.findFirstOrThrow({ where: { id: visitId } });
      const formerHosts = await transaction.membership.findMany({
        where: { userId: { in: visit.formerHostUserIds } },
      });
      const userIds = formerHosts
        .filter((member) => !canViewVisit(member, visit))
        .map(({ userId }) => userId);
      await transaction.notification.updateMany({
        where: { visitId, userId: { in: userIds }, deleted: false },
        data: { deleted: true, changeSeq },
      });
      return userIds;
    });
    for (const userId of userIds) context.realtime.publishMemberChange(orgId, userId);
  },
});
