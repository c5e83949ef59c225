import type { MemberContext } from '../../context.ts';
import { enqueueJobs } from '../../database/jobs.ts';
import { consumeRateLimit, type RateLimitRule } from '../../database/rateLimit.ts';
import { ApiError } from '../../errors.ts';
import { HOUR_MS } from '../../time.ts';
import { applyDirectMutation } from '../sync/directMutations.ts';
import { getVisit } from '../visits/visitQueries.ts';
import { passEmailJob } from './passEmailJob.ts';

export const VISIT_RATE_LIMIT: RateLimitRule = {
  name: 'pass_email_by_visit',
  maxCount: 5,
  windowMs: HOUR_MS,
};
export const SENDER_RATE_LIMIT: RateLimitRule = {
  name: 'pass_email_by_sender',
  maxCount: 60,
  windowMs: HOUR_MS,
};

/** Stores `visitorEmail` on the visit, where the job reads it, and enqueues the email. */
export async function requestPassEmail(
  context: MemberContext,
  visitId: string,
  visitorEmail: string,
): Promise<void> {
  const { database, orgId, actor, services } = context;
  const visit = await getVisit(context, visitId);
  if (visit.status !== 'expected' || visit.passToken === null) {
    throw new ApiError(
      'INVALID_TRANSITION',
      `visit ${visitId} with status ${visit.status} has no valid pass`,
    );
  }

  const now = services.getCurrentTime();
  await consumeRateLimit(database, VISIT_RATE_LIMIT, `${orgId}:${visitId}`, now);
  await consumeRateLimit(database, SENDER_RATE_LIMIT, actor.userId, now);
  if (visit.visitorEmail !== visitorEmail)
    await applyDirectMutation(context, {
      type: 'visit.update',
      visitId,
      payload: { visitorEmail },
    });
  await enqueueJobs(database, [passEmailJob.createRequest({ orgId, visitId })]);
}
