import type { AppContext } from '../../context.ts';
import type { Organization } from '../../generated/prisma/client.ts';
import { addMilliseconds } from '../../time.ts';
import { TRIAL_DURATION_MS } from '../billing/subscriptionRules.ts';
import type { NewOrganization } from './schemas.ts';

const STARTER_TYPES = ['Guest', 'Customer', 'Vendor', 'Contractor', 'Candidate'];

const STARTER_PURPOSES = [
  { category: 'Business', name: 'Meeting' },
  { category: 'Business', name: 'Interview' },
  { category: 'Business', name: 'Contract review' },
  { category: 'Business', name: 'Training' },
  { category: 'Service', name: 'Delivery' },
  { category: 'Service', name: 'Maintenance' },
  { category: 'Service', name: 'Inspection' },
  { category: 'Personal', name: 'Family or friend' },
  { category: 'Personal', name: 'Event' },
];

export function createOrganization(
  context: AppContext,
  userId: string,
  fields: NewOrganization,
): Promise<Organization> {
  const now = context.services.getCurrentTime();
  return context.database.$transaction(async (transaction) => {
    const { email } = await transaction.user.findUniqueOrThrow({ where: { id: userId } });
    const organization = await transaction.organization.create({
      data: { ...fields, createdAt: now },
    });
    const { id: orgId, changeSeq } = organization;

    await transaction.membership.create({
      data: { orgId, changeSeq, userId, role: 'admin', invitedEmail: email, accepted: true },
    });
    await transaction.subscription.create({
      data: {
        orgId,
        plan: 'Trial',
        status: 'trialing',
        trialEndsAt: addMilliseconds(now, TRIAL_DURATION_MS),
      },
    });
    await transaction.visitorType.createMany({
      data: STARTER_TYPES.map((name, sortOrder) => ({ orgId, changeSeq, name, sortOrder })),
    });
    await transaction.purpose.createMany({
      data: STARTER_PURPOSES.map((purpose, sortOrder) => ({
        orgId,
        changeSeq,
        ...purpose,
        sortOrder,
      })),
    });
    return organization;
  });
}
