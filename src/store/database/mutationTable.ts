import { MAX_BATCH_SIZE, type VisitStatus } from '../../shared/api/generated/visitRules';
import type { Mutation, MutationResult } from '../../shared/api/types';
import type { SqlConnection, SqlValue } from '../../shared/platform/sqlConnection';
import { isDependentOn } from './mutationDependencies';

interface QueueEntry {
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

export interface QueueCounts {
  pendingCount: number;
  rejectedCount: number;
}

/** SQLite reads a negative LIMIT as none. */
const NO_LIMIT = -1;

export function getVisitIds(queue: QueuedMutation[]): string[] {
  return queue.flatMap(({ mutation }) => mutation.visitId ?? []);
}

async function selectMutations(
  sql: SqlConnection,
  condition: string,
  values: SqlValue[],
  limit = NO_LIMIT,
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

export function listRejectedMutations(
  sql: SqlConnection,
  orgId: string,
): Promise<QueuedMutation[]> {
  return selectMutations(sql, 'orgId = ? AND rejection IS NOT NULL', [orgId]);
}

/** The next batch. It leaves out rejected mutations and those that depend on them. */
export async function listSendableMutations(
  sql: SqlConnection,
  orgId: string,
): Promise<QueuedMutation[]> {
  const rejectedMutations = await listRejectedMutations(sql, orgId);
  const heldPositions = (await listVisitMutations(sql, orgId, getVisitIds(rejectedMutations)))
    .filter((queued) => rejectedMutations.some((rejected) => isDependentOn(queued, rejected)))
    .map(({ position }) => position);
  // The unary plus makes SQLite scan the primary key instead of sorting the whole queue.
  const condition =
    '+orgId = ? AND rejection IS NULL AND position NOT IN (SELECT value FROM json_each(?))';
  return selectMutations(sql, condition, [orgId, JSON.stringify(heldPositions)], MAX_BATCH_SIZE);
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
 * Counts changes as a user does: unless it is rejected, a photo belongs to its visit's queued
 * change, and a provisional badge to its check-in. With `orgId` null, it counts every
 * organization.
 */
export async function countQueue(sql: SqlConnection, orgId: string | null): Promise<QueueCounts> {
  const [counts] = await sql.getAllAsync<QueueCounts>(
    `SELECT count(*) - count(failure) AS pendingCount, count(failure) AS rejectedCount FROM (
       SELECT orgId, rejection AS failure FROM mutations WHERE type <> 'visit.assign_badge' OR rejection IS NOT NULL
       UNION ALL
       SELECT orgId, failureCode FROM photos WHERE failureCode IS NOT NULL OR NOT EXISTS (
         SELECT 1 FROM mutations
         WHERE mutations.orgId = photos.orgId AND mutations.visitId = photos.visitId AND type <> 'visit.assign_badge')
     ) WHERE orgId = coalesce(?, orgId)`,
    [orgId],
  );
  return counts ?? { pendingCount: 0, rejectedCount: 0 };
}
