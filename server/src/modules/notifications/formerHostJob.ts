import { z } from 'zod';
import { createOrganizationContext } from '../../context.ts';
import { defineJob } from '../../database/jobs.ts';
import { runLockedWrite } from '../../database/organizationWrite.ts';
import { deleteInaccessibleNotifications } from './deleteInaccessibleNotifications.ts';

/** Notifications name the visitor, so they are deleted for a host who was replaced. */
export const formerHostJob = defineJob({
  name: 'delete_former_host_notifications',
  payloadSchema: z.object({ orgId: z.string(), visitId: z.string() }),
  async run(appContext, { orgId, visitId }) {
    const context = createOrganizationContext(appContext, orgId);
    const userIds = await runLockedWrite(context, async (write) => {
      const visit = await write.transaction.visit.findFirstOrThrow({ where: { id: visitId } });
      await deleteInaccessibleNotifications(write, visit.formerHostUserIds);
      return visit.formerHostUserIds;
    });
    for (const userId of userIds) context.realtime.publishMemberChange(orgId, userId);
  },
});
