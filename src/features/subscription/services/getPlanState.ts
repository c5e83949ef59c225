import type { Subscription } from '../../../shared/api/types';
import { DAY_MS } from '../../../shared/utils/time';

/** `overdue` is past_due after its grace period. */
export type PlanState = Subscription['status'] | 'overdue';

/** Follows `now`, so that a cached trial or grace period also ends offline. */
export function getPlanState({ status, writableUntil }: Subscription, now: number): PlanState {
  const hasEnded = writableUntil !== null && now >= Date.parse(writableUntil);
  if (status === 'trialing' && hasEnded) return 'expired';
  return status === 'past_due' && hasEnded ? 'overdue' : status;
}

/** The days until the organization becomes read-only, to the nearest day and at least 1. */
export function getRemainingDayCount({ writableUntil }: Subscription, now: number): number {
  if (writableUntil === null) return Infinity;
  return Math.max(1, Math.round((Date.parse(writableUntil) - now) / DAY_MS));
}
