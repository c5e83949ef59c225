import { z } from 'zod';
import { createOrganizationContext } from '../../context.ts';
import { defineJob, enqueueJobs } from '../../database/jobs.ts';
import type { Visit } from '../../generated/prisma/client.ts';
import { getTexts } from '../../i18n/texts.ts';
import { canViewVisit, isOpenStatus, type Actor } from '../../rules/visitRules.ts';
import { sendPush } from '../push/pushDevices.ts';
import { buildHostEmail, buildPushPayload } from './deliveryContent.ts';
import { findPendingDelivery } from './findPendingDelivery.ts';
import { countUnreadNotifications } from './inbox.ts';
import type { FormattedNotification } from './schemas.ts';
import { formatNotification, TEMPLATES } from './templates.ts';

/** `visitId` is separate because a department arrival does not name its visit. */
const sourceSchema = z.object({ orgId: z.string(), visitId: z.string().nullable() });

/** The visit can change between the notification's commit and its delivery. */
function isDeliverable(notification: FormattedNotification, member: Actor, visit: Visit): boolean {
  if (notification.visitId && !canViewVisit(member, visit)) return false;
  switch (TEMPLATES[notification.content.template].deliveryCondition) {
    case 'waiting':
      return visit.status === 'pending_approval' && visit.hostUserId === member.userId;
    case 'open':
      return isOpenStatus(visit.status);
    case 'always':
      return true;
  }
}

export const deliveryJob = defineJob({
  name: 'deliver_notification',
  payloadSchema: sourceSchema.extend({ notificationId: z.string() }),
  async run(appContext, { orgId, visitId, notificationId }) {
    const row = await findPendingDelivery(appContext, orgId, notificationId);
    if (!row) return;
    const { userId, recipient, organization } = row;
    const { database, services } = createOrganizationContext(appContext, orgId);
    const notification = formatNotification(row);
    const texts = getTexts(recipient.locale);
    const visit = visitId ? await database.visit.findFirst({ where: { id: visitId } }) : null;
    if (visit && !isDeliverable(notification, recipient, visit)) return;

    // An invited host cannot open the organization in the app, whatever devices they have.
    if (recipient.accepted) {
      const unreadCount = await countUnreadNotifications({ database, actor: recipient });
      const payload = buildPushPayload(notification, organization, unreadCount, texts);
      if (await sendPush(appContext, userId, payload)) return;
    }
    if (TEMPLATES[notification.content.template].hasEmail && visit?.hostUserId === userId)
      await services.mailer.send(
        buildHostEmail(notification, organization, recipient.email, texts),
      );
  },
});

/** Keeps a write at one job however many recipients it has, while each one retries alone. */
export const deliveryFanOutJob = defineJob({
  name: 'fan_out_notifications',
  payloadSchema: sourceSchema.extend({ notificationIds: z.array(z.string()) }),
  run: ({ database }, { notificationIds, ...source }) =>
    enqueueJobs(
      database,
      notificationIds.map((notificationId) =>
        deliveryJob.createRequest({ ...source, notificationId }),
      ),
    ),
});
