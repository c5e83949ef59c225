import { z } from 'zod';
import { defineJob, enqueueJobs } from '../../database/jobs.ts';
import { addMilliseconds, MINUTE_MS } from '../../time.ts';
import { invitationEmailJob } from '../members/invitationEmailJob.ts';

const INVITATIONS_PER_MINUTE = 300;

/** Spreads the emails over time, so that a large import does not delay hosts' notifications. */
export const scheduleInvitationsJob = defineJob({
  name: 'schedule_invitations',
  payloadSchema: z.object({ orgId: z.string(), membershipIds: z.array(z.string()) }),
  async run({ database, services }, { orgId, membershipIds }) {
    const now = services.getCurrentTime();
    const requests = membershipIds.map((membershipId, index) => {
      const delayMs = Math.floor(index / INVITATIONS_PER_MINUTE) * MINUTE_MS;
      const runAt = delayMs > 0 ? addMilliseconds(now, delayMs) : undefined;
      return invitationEmailJob.createRequest({ orgId, membershipId }, runAt);
    });
    await enqueueJobs(database, requests);
  },
});
