import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { forEachOrganization } from '../../database/forEachOrganization.ts';
import { defineJob } from '../../database/jobs.ts';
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
    await forEachOrganization(context, await listDueOrgIds(context), closeDueVisits);
  },
});
