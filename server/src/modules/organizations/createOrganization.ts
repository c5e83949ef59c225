import type { AppContext } from '../../context.ts';
import type { Organization } from '../../generated/prisma/client.ts';
import { getTexts } from '../../i18n/texts.ts';
import { addMilliseconds } from '../../time.ts';
import { TRIAL_DURATION_MS } from '../billing/subscriptionRules.ts';
import type { NewOrganization } from './schemas.ts';

export function createOrganization(
  context: AppContext,
  userId: string,
  fields: NewOrganization,
): Promise<Organization> {
  const now = context.services.getCurrentTime();
  return context.database.$transaction(async (transaction) => {
    const { email, locale } = await transaction.user.findUniqueOrThrow({ where: { id: userId } });
    const { starterTypes, starterPurposes } = getTexts(locale);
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
      data: starterTypes.map((name, sortOrder) => ({ orgId, changeSeq, name, sortOrder })),
    });
    await transaction.purpose.createMany({
      data: starterPurposes.map((purpose, sortOrder) => ({
        orgId,
        changeSeq,
        ...purpose,
        sortOrder,
      })),
    });
    return organization;
  });
}
