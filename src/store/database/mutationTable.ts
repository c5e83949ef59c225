import { MAX_BATCH_SIZE, type VisitStatus } from '../../shared/api/generated/visitRules';
import type { Mutation, MutationResult } from '../../shared/api/types';
import type { SqlConnection, SqlValue } from '../../shared/platform/sqlConnection';

export interface QueueEntry {
  mutation: Mutation;
  actorId: string;
  /** Names the change on the Sync screen, also after the visit is gone. Empty without a visitId. */
  visitorName: string;
  /** For a create or a transition: the status that the device showed afterwards. */
  targetStatus: VisitStatus | null;
}

export interface QueuedMutation extends QueueEntry {
  position: number;
  rejection: MutationResult | null;
}

async function selectMutations(
  sql: SqlConnection,
  condition: string,
  values: SqlValue[],
  limit = -1,
): Promise<QueuedMutation[]> {
  const rows = await sql.getAllAsync<{ position: number; entry: string; rejection: string | null }>(
    `SELECT position, entry, rejection FROM mutations WHERE ${condition} ORDER BY position LIMIT ${limit}`,
    values,
  );
  return rows.map(({ position, entry, rejection }) => ({
    ...(JSON.parse(entry) as QueueEntry),
    position,
    rejection: rejection === null ? null : (JSON.parse(rejection) as MutationResult),
  }));
}

export function listMutations(sql: SqlConnection, orgId: string): Promise<QueuedMutation[]> {
  return selectMutations(sql, 'orgId = ?', [orgId]);
}

export function listVisitMutations(
  sql: SqlConnection,
  orgId: string,
  visitIds: string[],
): Promise<QueuedMutation[]> {
  return selectMutations(sql, 'orgId = ? AND visitId IN (SELECT value FROM json_each(?))', [
    orgId,
    JSON.stringify(visitIds),
  ]);
}

/** The mutations of the roll call and the watchlist. */
export function listSafetyMutations(sql: SqlConnection, orgId: string): Promise<QueuedMutation[]> {
  return selectMutations(sql, 'orgId = ? AND visitId IS NULL', [orgId]);
}

/** The next batch. Mutations that depend on a rejected `visit.create` wait with it. */
export function listSendableMutations(
  sql: SqlConnection,
  orgId: string,
): Promise<QueuedMutation[]> {
  // The unary plus makes SQLite walk the primary key instead of sorting the whole queue.
  const condition = `+orgId = ? AND rejection IS NULL AND NOT EXISTS (
    SELECT 1 FROM mutations AS creation
    WHERE creation.orgId = mutations.orgId AND creation.visitId = mutations.visitId
      AND creation.type = 'visit.create' AND creation.rejection IS NOT NULL)`;
  return selectMutations(sql, condition, [orgId], MAX_BATCH_SIZE);
}

export async function insertMutation(
  sql: SqlConnection,
  orgId: string,
  entry: QueueEntry,
): Promise<void> {
  const { visitId, type, timestamp } = entry.mutation;
  await sql.runAsync(
    'INSERT INTO mutations (orgId, visitId, type, timestamp, entry) VALUES (?, ?, ?, ?, ?)',
    [orgId, visitId, type, timestamp, JSON.stringify(entry)],
  );
}

/** Keeps the mutation's position in the queue. */
export async function updateMutation(
  sql: SqlConnection,
  { position, rejection, ...entry }: QueuedMutation,
): Promise<void> {
  await sql.runAsync('UPDATE mutations SET entry = ?, rejection = ? WHERE position = ?', [
    JSON.stringify(entry),
    rejection && JSON.stringify(rejection),
    position,
  ]);
}

export async function deleteMutations(
  sql: SqlConnection,
  mutations: QueuedMutation[],
): Promise<void> {
  await sql.runAsync('DELETE FROM mutations WHERE position IN (SELECT value FROM json_each(?))', [
    JSON.stringify(mutations.map(({ position }) => position)),
  ]);
}

/** Milliseconds since the epoch, or 0 for an empty queue. */
export async function getLatestQueuedTime(sql: SqlConnection): Promise<number> {
  const [row] = await sql.getAllAsync<{ timestamp: string | null }>(
    'SELECT max(timestamp) AS timestamp FROM mutations',
    [],
  );
  return row?.timestamp ? Date.parse(row.timestamp) : 0;
}

/**
 * Counts changes as a user does: a photo belongs to its visit's queued change, and a provisional
 * badge to its check-in. With `orgId` null, it counts every organization.
 */
export async function countQueue(sql: SqlConnection, orgId: string | null) {
  const [counts] = await sql.getAllAsync<{ pendingCount: number; rejectedCount: number }>(
    `SELECT count(*) - count(failure) AS pendingCount, count(failure) AS rejectedCount FROM (
       SELECT orgId, rejection AS failure FROM mutations WHERE type <> 'visit.assign_badge' OR rejection IS NOT NULL
       UNION ALL
       SELECT orgId, failureCode FROM photos WHERE NOT EXISTS (
         SELECT 1 FROM mutations WHERE mutations.orgId = photos.orgId AND mutations.visitId = photos.visitId)
     ) WHERE orgId = coalesce(?, orgId)`,
    [orgId],
  );
  return counts ?? { pendingCount: 0, rejectedCount: 0 };
}
