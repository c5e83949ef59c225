import { DEVICE_HISTORY_DAYS, OPEN_STATUSES } from '../../shared/api/generated/visitRules';
import type { SqlConnection } from '../../shared/platform/sqlConnection';
import { DAY_MS } from '../../shared/utils/time';
import { getVisitIds, listMutations } from './mutationTable';
import { deleteUnusedThumbnails } from './photoTables';
import { updateSyncState } from './syncStateTable';
import { reprojectVisits } from './visitWrites';

/** Deletes everything that the server can send again. The queues and the badge counter stay. */
export async function clearCachedRecords(sql: SqlConnection, orgId: string): Promise<void> {
  for (const table of ['records', 'visits', 'thumbnails'])
    await sql.runAsync(`DELETE FROM ${table} WHERE orgId = ?`, [orgId]);
  await updateSyncState(sql, orgId, {
    changeSeq: 0,
    historyCursor: null,
    lastSyncAt: null,
    unreadCount: 0,
  });
  await reprojectVisits(sql, orgId, getVisitIds(await listMutations(sql, orgId)));
}

/** Deletes what has aged out of the device's history. */
export async function pruneCachedRecords(
  sql: SqlConnection,
  orgId: string,
  serverTime: string,
): Promise<void> {
  const historyStart = new Date(
    Date.parse(serverTime) - DEVICE_HISTORY_DAYS * DAY_MS,
  ).toISOString();
  await sql.runAsync(
    `DELETE FROM visits
     WHERE orgId = ? AND visitAt < ? AND status NOT IN (SELECT value FROM json_each(?))
       AND coalesce(checkedOutAt, visitAt) < ? AND projected ->> 'syncState' = 'synced'`,
    [orgId, historyStart, JSON.stringify(OPEN_STATUSES), historyStart],
  );
  await sql.runAsync(
    "DELETE FROM records WHERE orgId = ? AND kind = 'notification' AND data ->> 'createdAt' < ?",
    [orgId, historyStart],
  );
  await sql.runAsync(
    "DELETE FROM records WHERE orgId = ? AND kind = 'rollCall' AND data ->> 'endedAt' < ?",
    [orgId, historyStart],
  );
  await deleteUnusedThumbnails(sql, orgId);
}
