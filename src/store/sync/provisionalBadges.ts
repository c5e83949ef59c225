import type { SqlConnection } from '../../shared/platform/sqlConnection';
import { issueProvisionalBadge } from '../database/syncStateTable';
import { insertVisitDraft } from './enqueueMutations';
import type { SyncContext } from './syncContext';

/** The visits whose queued check-in has neither a badge number nor a provisional badge. */
export async function listUnbadgedVisitIds(sql: SqlConnection, orgId: string): Promise<string[]> {
  const rows = await sql.getAllAsync<{ id: string }>(
    `SELECT id FROM mutations CROSS JOIN visits ON visits.orgId = mutations.orgId AND id = visitId
     WHERE mutations.orgId = ? AND status = 'checked_in'
       AND projected ->> 'badgeNo' IS NULL AND projected ->> 'provisionalBadge' IS NULL
     GROUP BY id ORDER BY min(position)`,
    [orgId],
  );
  return rows.map(({ id }) => id);
}

/**
 * Gives a provisional badge to each of `visitIds` that still has no badge. Its check-in may have
 * reached the server already, so the badge is sent as a separate mutation.
 */
export async function assignProvisionalBadges(
  context: SyncContext,
  orgId: string,
  visitIds: string[],
): Promise<void> {
  if (visitIds.length === 0) return;
  const assignedCount = await context.database.write(async (sql) => {
    const dueIds = (await listUnbadgedVisitIds(sql, orgId)).filter((id) => visitIds.includes(id));
    for (const visitId of dueIds) {
      const payload = { provisionalBadge: await issueProvisionalBadge(sql, orgId) };
      await insertVisitDraft(context, sql, orgId, { type: 'visit.assign_badge', visitId, payload });
    }
    return dueIds.length;
  });
  if (assignedCount > 0) context.onLocalChange(['Visits']);
}
