import type { SqlConnection } from '../../shared/platform/sqlConnection';

export interface SyncState {
  /** The change feed cursor; 0 until the first page has arrived. */
  changeSeq: number;
  historyCursor: string | null;
  lastSyncAt: string | null;
  unreadCount: number;
  deviceNumber: number | null;
  badgeCounter: number;
}

const INITIAL_STATE: SyncState = {
  changeSeq: 0,
  historyCursor: null,
  lastSyncAt: null,
  unreadCount: 0,
  deviceNumber: null,
  badgeCounter: 0,
};

export async function getSyncState(sql: SqlConnection, orgId: string): Promise<SyncState> {
  const [state] = await sql.getAllAsync<SyncState>('SELECT * FROM sync_states WHERE orgId = ?', [
    orgId,
  ]);
  return state ?? INITIAL_STATE;
}

export async function updateSyncState(
  sql: SqlConnection,
  orgId: string,
  changes: Partial<SyncState>,
): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  await sql.runAsync('INSERT OR IGNORE INTO sync_states (orgId) VALUES (?)', [orgId]);
  await sql.runAsync(`UPDATE sync_states SET ${assignments.join(', ')} WHERE orgId = ?`, [
    ...Object.values(changes),
    orgId,
  ]);
}

/** Advances the device's counter, and returns a badge such as `T1-4`. */
export async function issueProvisionalBadge(sql: SqlConnection, orgId: string): Promise<string> {
  const { deviceNumber, badgeCounter } = await getSyncState(sql, orgId);
  await updateSyncState(sql, orgId, { badgeCounter: badgeCounter + 1 });
  return `T${deviceNumber}-${badgeCounter + 1}`;
}

export async function listSyncedOrgIds(sql: SqlConnection): Promise<string[]> {
  const rows = await sql.getAllAsync<{ orgId: string }>('SELECT orgId FROM sync_states', []);
  return rows.map(({ orgId }) => orgId);
}
