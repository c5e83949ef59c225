import {
  applyRollCallChange,
  type RollCallChange,
  type RollCallState,
} from '../../shared/api/generated/rollCallRules';
import type { Schemas } from '../../shared/api/types';
import type { SqlConnection } from '../../shared/platform/sqlConnection';
import { listSafetyMutations } from './mutationTable';
import { listRecords, saveRecords } from './recordTable';

/** Stores roll calls from the server, unless the device holds a newer version. */
export async function saveRollCalls(
  sql: SqlConnection,
  orgId: string,
  rollCalls: Schemas['RollCall'][],
): Promise<void> {
  if (rollCalls.length === 0) return;
  const stored = await listRecords(sql, orgId, 'rollCall');
  const newerRollCalls = rollCalls.filter(
    ({ id, changeSeq }) => !stored.some((other) => other.id === id && other.changeSeq > changeSeq),
  );
  await saveRecords(sql, orgId, 'rollCall', newerRollCalls);
}

async function listQueuedChanges(sql: SqlConnection, orgId: string): Promise<RollCallChange[]> {
  return (await listSafetyMutations(sql, orgId)).flatMap(({ mutation, actorId, rejection }) =>
    rejection || mutation.visitId !== null || mutation.type === 'watchlist.decide'
      ? []
      : [{ ...mutation, actorId }],
  );
}

/** The server's roll calls with the device's queued mutations applied on top, newest first. */
export async function listRollCalls(sql: SqlConnection, orgId: string): Promise<RollCallState[]> {
  const rollCalls = new Map<string, RollCallState>(
    (await listRecords(sql, orgId, 'rollCall')).map((rollCall) => [rollCall.id, rollCall]),
  );
  const changes = await listQueuedChanges(sql, orgId);
  for (const change of changes) {
    const rollCall = applyRollCallChange([...rollCalls.values()], change, changes);
    if (rollCall) rollCalls.set(rollCall.id, rollCall);
  }
  return [...rollCalls.values()].sort(
    (first, second) =>
      Date.parse(second.startedAt) - Date.parse(first.startedAt) || (first.id < second.id ? 1 : -1),
  );
}
