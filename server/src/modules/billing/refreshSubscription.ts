import type { OrganizationWrite } from '../../database/organizationWrite.ts';
import type { Subscription, SubscriptionChange } from '../../generated/prisma/client.ts';
import { SYSTEM_ACTOR_ID } from '../../rules/visitRules.ts';
import { addMilliseconds, getEarlierInstant } from '../../time.ts';
import { recordAuditedUpdate } from '../audit/recordAuditEntry.ts';
import { getWritableUntil, TRIAL_DURATION_MS } from './subscriptionRules.ts';

function applyChange(previous: Subscription, change: SubscriptionChange): Subscription {
  const { orgId, plan, status, trialEndsAt, currentPeriodEnd, occurredAt } = change;
  // Ending a subscription that was read-only already must not reopen the time in between.
  const endedAt = getEarlierInstant(getWritableUntil(previous) ?? occurredAt, occurredAt);
  return {
    orgId,
    plan,
    status,
    trialEndsAt,
    currentPeriodEnd,
    pastDueSince: status === 'past_due' ? (previous.pastDueSince ?? occurredAt) : null,
    endedAt: status === 'cancelled' || status === 'expired' ? endedAt : null,
  };
}

/**
 * Derives the subscription by applying every stored change to the initial trial, in order of
 * occurredAt. The result therefore does not depend on the order in which the changes arrived.
 */
export async function refreshSubscription(write: OrganizationWrite): Promise<void> {
  const { transaction, orgId, organization } = write;
  const current = await transaction.subscription.findUniqueOrThrow({ where: { orgId } });
  const changes = await transaction.subscriptionChange.findMany({
    orderBy: [{ occurredAt: 'asc' }, { id: 'asc' }],
  });
  const next = changes.reduce(applyChange, {
    ...current,
    status: 'trialing',
    trialEndsAt: addMilliseconds(organization.createdAt, TRIAL_DURATION_MS),
    pastDueSince: null,
    endedAt: null,
  });

  await transaction.subscription.update({ where: { orgId }, data: next });
  await recordAuditedUpdate(
    write,
    { actorId: SYSTEM_ACTOR_ID, action: 'subscription.update' },
    { id: orgId, plan: current.plan, status: current.status },
    { plan: next.plan, status: next.status },
  );
}
