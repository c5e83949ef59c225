import { runSql } from './apiFixtures';

/** Ends the organization's trial now, which makes it read-only. */
export async function expireSubscription(orgId: string): Promise<void> {
  await runSql(`UPDATE subscriptions SET "trialEndsAt" = now() WHERE "orgId" = $1`, [orgId]);
}
