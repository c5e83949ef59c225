import { z } from 'zod';
import { defineJob, enqueueJobs } from '../../database/jobs.ts';
import { createOrganizationContext } from '../../database/organizationWrite.ts';
import type { Visit } from '../../generated/prisma/client.ts';
import { getTexts } from '../../i18n/texts.ts';
import { canViewVisit, isOpenStatus, type Actor } from '../../rules/visitRules.ts';
import { addMilliseconds, HOUR_MS } from '../../time.ts';
import { sendPush } from '../push/pushDevices.ts';
import { buildHostEmail, buildPushPayload } from './deliveryContent.ts';
import { countUnreadNotifications } from './inbox.ts';
import type { FormattedNotification } from './schemas.ts';
import { formatNotification, TEMPLATES } from './templates.ts';

/** Retries end here: after a longer outage, the in-app list is all that is left. */
const MAX_DELIVERY_AGE_MS = HOUR_MS;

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
    const context = createOrganizationContext(appContext, orgId);
    const { database, services } = context;
    const minCreatedAt = addMilliseconds(services.getCurrentTime(), -MAX_DELIVERY_AGE_MS);
    const row = await database.notification.findFirst({
      where: { id: notificationId, read: false, deleted: false, createdAt: { gte: minCreatedAt } },
    });
    if (!row) return;
    const { userId } = row;
    const member = await database.membership.findFirst({
      where: { userId, active: true, user: { notificationsOn: true } },
      include: { user: true, organization: true },
    });
    if (!member) return;
    const notification = formatNotification(row);
    const texts = getTexts(member.user.locale);
    const visit = visitId ? await database.visit.findFirst({ where: { id: visitId } }) : null;
    if (visit && !isDeliverable(notification, member, visit)) return;

    // An invited host cannot open the organization in the app, whatever devices they have.
    if (member.accepted) {
      const unreadCount = await countUnreadNotifications({ database, actor: member });
      const payload = buildPushPayload(notification, member.organization, unreadCount, texts);
      if (await sendPush(appContext, userId, payload)) return;
    }
    if (TEMPLATES[notification.content.template].hasEmail && visit?.hostUserId === userId)
      await services.mailer.send(
        buildHostEmail(notification, member.organization, member.user.email, texts),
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
