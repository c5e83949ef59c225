import { buildSearchKey } from '../../shared/api/generated/searchRules';
import { getVisitAt } from '../../shared/api/generated/visitRules';
import type { Message, Visit, VisitEvent } from '../../shared/api/types';
import type { SqlConnection } from '../../shared/platform/sqlConnection';
import { groupBy, mergeById } from '../../shared/utils/collections';
import { deleteMutations, listVisitMutations } from './mutationTable';
import { deleteVisitPhotos } from './photoTables';
import { projectVisit } from './projectVisit';

/** A visit as the server last sent it. */
export interface ConfirmedVisit {
  visit: Visit;
  events: VisitEvent[];
  messages: Message[];
}

interface VisitRecords {
  visits: Visit[];
  events?: VisitEvent[];
  messages?: Message[];
}

export async function loadConfirmedVisits(
  sql: SqlConnection,
  orgId: string,
  visitIds: string[],
): Promise<Map<string, ConfirmedVisit>> {
  const rows = await sql.getAllAsync<{ id: string; confirmed: string }>(
    'SELECT id, confirmed FROM visits WHERE orgId = ? AND id IN (SELECT value FROM json_each(?)) AND confirmed IS NOT NULL',
    [orgId, JSON.stringify(visitIds)],
  );
  return new Map(rows.map(({ id, confirmed }) => [id, JSON.parse(confirmed) as ConfirmedVisit]));
}

/** Rewrites the rows of `visitIds` from their confirmed versions and their queued mutations. */
async function writeVisitRows(
  sql: SqlConnection,
  orgId: string,
  visitIds: string[],
  confirmedVisits: Map<string, ConfirmedVisit>,
): Promise<void> {
  if (visitIds.length === 0) return;
  const queues = groupBy(
    await listVisitMutations(sql, orgId, visitIds),
    ({ mutation }) => mutation.visitId,
  );
  const rows = [...new Set(visitIds)].flatMap((id) => {
    const confirmed = confirmedVisits.get(id) ?? null;
    const visit = projectVisit(orgId, confirmed?.visit ?? null, queues.get(id) ?? []);
    if (!visit) return [];
    return { visit, confirmed, visitAt: getVisitAt(visit), searchKey: buildSearchKey(visit) };
  });
  await sql.runAsync(
    'DELETE FROM visits WHERE orgId = ? AND id IN (SELECT value FROM json_each(?))',
    [orgId, JSON.stringify(visitIds)],
  );
  await sql.runAsync(
    `INSERT INTO visits (orgId, id, status, visitAt, checkedOutAt, departmentId, photoKey, searchKey, projected, confirmed)
     SELECT ?, value ->> '$.visit.id', value ->> '$.visit.status', value ->> 'visitAt',
       value ->> '$.visit.checkedOutAt', value ->> '$.visit.departmentId', value ->> '$.visit.photoKey',
       value ->> 'searchKey', value ->> 'visit', value ->> 'confirmed'
     FROM json_each(?)`,
    [orgId, JSON.stringify(rows)],
  );
}

/** Call after the queued mutations of `visitIds` have changed. */
export async function reprojectVisits(
  sql: SqlConnection,
  orgId: string,
  visitIds: string[],
): Promise<void> {
  await writeVisitRows(sql, orgId, visitIds, await loadConfirmedVisits(sql, orgId, visitIds));
}

/** A queued edit, message or photo would keep an erased visitor's details on the device. */
async function deleteAnonymizedQueues(sql: SqlConnection, orgId: string, visits: Visit[]) {
  const visitIds = visits.filter(({ anonymizedAt }) => anonymizedAt).map(({ id }) => id);
  if (visitIds.length === 0) return;
  await deleteMutations(sql, await listVisitMutations(sql, orgId, visitIds));
  await deleteVisitPhotos(sql, orgId, visitIds);
}

/**
 * Stores visits from the server, unless the device holds a newer version. The change feed sends
 * each visit's `complete` events and messages; a write's response sends `additional` ones.
 */
export async function saveConfirmedVisits(
  sql: SqlConnection,
  orgId: string,
  records: VisitRecords,
  content: 'complete' | 'additional',
): Promise<void> {
  await deleteAnonymizedQueues(sql, orgId, records.visits);
  const visitIds = records.visits.map(({ id }) => id);
  const confirmedVisits = await loadConfirmedVisits(sql, orgId, visitIds);
  const eventsByVisit = groupBy(records.events ?? [], ({ visitId }) => visitId);
  const messagesByVisit = groupBy(records.messages ?? [], ({ visitId }) => visitId);

  for (const visit of records.visits) {
    const stored = confirmedVisits.get(visit.id);
    const isStoredNewer = stored !== undefined && stored.visit.changeSeq > visit.changeSeq;
    const kept = content === 'additional' || isStoredNewer ? stored : undefined;
    confirmedVisits.set(visit.id, {
      visit: isStoredNewer ? stored.visit : visit,
      events: mergeById(kept?.events ?? [], eventsByVisit.get(visit.id) ?? []),
      messages: mergeById(kept?.messages ?? [], messagesByVisit.get(visit.id) ?? []),
    });
  }
  await writeVisitRows(sql, orgId, visitIds, confirmedVisits);
}

/** Deletes the confirmed versions. A visit whose `visit.create` is still queued stays. */
export function removeConfirmedVisits(
  sql: SqlConnection,
  orgId: string,
  visitIds: string[],
): Promise<void> {
  return writeVisitRows(sql, orgId, visitIds, new Map());
}
