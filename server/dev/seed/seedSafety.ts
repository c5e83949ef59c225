import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../src/context.ts';
import { applyBatch } from '../../src/modules/sync/applyBatch.ts';
import { createWatchlistEntry } from '../../src/modules/watchlist/watchlistEntries.ts';
import { addMilliseconds, DAY_MS } from '../../src/time.ts';

const MARK_INTERVAL_MS = 50_000;
const DRILL_AGE_DAYS = 5;

export async function seedWatchlist(admin: MemberContext): Promise<void> {
  await createWatchlistEntry(admin, {
    name: 'Gareth Locke',
    phone: '+12025550199',
    reason: 'Former contractor whose access was revoked. Call Dana before admitting.',
  });
}

/** A finished drill, at the busiest arrival of an earlier week, in which everyone was found. */
export async function seedRollCall(desk: MemberContext): Promise<void> {
  const latestEnd = addMilliseconds(desk.services.getCurrentTime(), -DRILL_AGE_DAYS * DAY_MS);
  const [drill] = await desk.database.$queryRaw<{ startedAt: Date; visitIds: string[] }[]>`
    SELECT arrival."checkedInAt" AS "startedAt", array_agg(present.id::text) AS "visitIds"
    FROM visits AS arrival
    JOIN visits AS present ON present."orgId" = arrival."orgId"
      AND arrival."checkedInAt" BETWEEN present."checkedInAt" AND present."checkedOutAt"
    WHERE arrival."orgId" = ${desk.orgId}::uuid AND present."checkedOutAt" < ${latestEnd}
    GROUP BY arrival.id, arrival."checkedInAt"
    ORDER BY count(*) DESC LIMIT 1`;
  if (!drill) throw new Error(`organization ${desk.orgId} has no finished visit for a roll call`);

  const { startedAt, visitIds } = drill;
  const rollCallId = randomUUID();
  const createEnvelope = (stepIndex: number) => ({
    id: randomUUID(),
    visitId: null,
    timestamp: addMilliseconds(startedAt, stepIndex * MARK_INTERVAL_MS),
  });
  await applyBatch(desk, null, [
    { ...createEnvelope(0), type: 'roll_call.start', payload: { rollCallId, visitIds } },
    ...visitIds.map((visitId, index) => ({
      ...createEnvelope(index + 1),
      type: 'roll_call.mark' as const,
      payload: { rollCallId, visitId, isSafe: true },
    })),
    {
      ...createEnvelope(visitIds.length + 1),
      type: 'roll_call.end',
      payload: { rollCallId, visitIds },
    },
  ]);
}
