import { ApiError } from '../../errors.ts';
import type { Subscription } from '../../generated/prisma/client.ts';
import { addMilliseconds, DAY_MS } from '../../time.ts';

export const TRIAL_DURATION_MS = 14 * DAY_MS;
const PAST_DUE_GRACE_MS = 7 * DAY_MS;
const EPOCH = new Date(0);

/** The instant from which the organization is read-only, or null if there is none. */
export function getWritableUntil(subscription: Subscription): Date | null {
  switch (subscription.status) {
    case 'active':
      return null;
    case 'trialing':
      return subscription.trialEndsAt;
    case 'past_due':
      return addMilliseconds(subscription.pastDueSince ?? EPOCH, PAST_DUE_GRACE_MS);
    case 'cancelled':
    case 'expired':
      return subscription.endedAt ?? EPOCH;
  }
}

function isWritable(subscription: Subscription, instant: Date): boolean {
  const writableUntil = getWritableUntil(subscription);
  return writableUntil === null || instant < writableUntil;
}

export function assertWritable(subscription: Subscription, instant: Date): void {
  if (!isWritable(subscription, instant)) {
    throw new ApiError(
      'SUBSCRIPTION_READ_ONLY',
      `the subscription allows no write at ${instant.toISOString()}`,
    );
  }
}

/** The subscription as clients see it: a trial past trialEndsAt reads as expired. */
export function formatSubscription(subscription: Subscription, now: Date) {
  const isTrialOver = subscription.status === 'trialing' && !isWritable(subscription, now);
  return {
    ...subscription,
    status: isTrialOver ? ('expired' as const) : subscription.status,
    writableUntil: getWritableUntil(subscription),
  };
}
