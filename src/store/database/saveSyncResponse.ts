import type { Schemas } from '../../shared/api/types';
import type { SqlConnection } from '../../shared/platform/sqlConnection';
import { getVisitIds, type QueuedMutation } from './mutationTable';
import { saveRollCalls } from './rollCallTable';
import { reprojectVisits, saveConfirmedVisits } from './visitWrites';

/** Stores the records of `response`. Call after the results of `batch` have updated the queue. */
export async function saveSyncResponse(
  sql: SqlConnection,
  orgId: string,
  batch: QueuedMutation[],
  response: Schemas['SyncResponse'],
): Promise<void> {
  await saveRollCalls(sql, orgId, response.rollCalls);
  await saveConfirmedVisits(sql, orgId, response, 'additional');
  const returnedVisitIds = new Set(response.visits.map(({ id }) => id));
  const otherVisitIds = getVisitIds(batch).filter((id) => !returnedVisitIds.has(id));
  await reprojectVisits(sql, orgId, otherVisitIds);
}
