import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { defineJob, type Job } from '../../database/jobs.ts';
import { createOrganizationContext } from '../../database/organizationWrite.ts';
import { closeDueVisits } from './closeDueVisits.ts';
import { findDueCutoff, type CutoffSettings } from './cutoffs.ts';

type CandidateRow = CutoffSettings & { id: string; firstCheckInAt: Date };

/** Takes no lock. An organization has a due visit exactly when its oldest open visit is due. */
async function listDueOrgIds({ database, services }: AppContext): Promise<string[]> {
  const candidates = await database.$queryRaw<CandidateRow[]>`
    SELECT id, timezone, "autoCheckoutHour", "autoCheckoutChangedAt", "firstCheckInAt"
    FROM organizations, LATERAL (
      SELECT "visitAt" AS "firstCheckInAt" FROM visits
      WHERE "orgId" = organizations.id AND status = 'checked_in'
      ORDER BY "visitAt" LIMIT 1
    ) AS oldest_open_visit
    WHERE "autoCheckoutHour" IS NOT NULL`;
  const now = services.getCurrentTime();
  return candidates
    .filter((row) => findDueCutoff(row, row.firstCheckInAt, now))
    .map(({ id }) => id);
}

export const autoCheckoutJob = defineJob({
  name: 'check_out_due_visits',
  schedule: '* * * * *',
  payloadSchema: z.object({}),
  async run(context) {
    // A failure in one organization must not keep the others' visits open.
    const errors: unknown[] = [];
    for (const orgId of await listDueOrgIds(context)) {
      await closeDueVisits(createOrganizationContext(context, orgId)).catch((error: unknown) =>
        errors.push(error),
      );
    }
    if (errors.length > 0)
      throw new AggregateError(errors, `auto-checkout failed in ${errors.length} organizations`);
  },
});

export const autoCheckoutJobs: Job[] = [autoCheckoutJob];
