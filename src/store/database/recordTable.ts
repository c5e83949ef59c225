import type {
  Department,
  Member,
  Notification,
  Organization,
  Purpose,
  Schemas,
  Subscription,
  VisitorType,
} from '../../shared/api/types';
import type { SqlConnection } from '../../shared/platform/sqlConnection';

/** Server records that the device stores as they arrive, by kind. */
interface Records {
  organization: Organization;
  subscription: Subscription & { id: string };
  member: Member;
  department: Department;
  type: VisitorType;
  purpose: Purpose;
  notification: Notification;
  rollCall: Schemas['RollCall'];
  watchlistEntry: Schemas['WatchlistEntry'];
}

export async function listRecords<Kind extends keyof Records>(
  sql: SqlConnection,
  orgId: string,
  kind: Kind,
): Promise<Records[Kind][]> {
  const rows = await sql.getAllAsync<{ data: string }>(
    'SELECT data FROM records WHERE orgId = ? AND kind = ?',
    [orgId, kind],
  );
  return rows.map(({ data }) => JSON.parse(data) as Records[Kind]);
}

/** Returns whether any stored record changed. */
export async function saveRecords<Kind extends keyof Records>(
  sql: SqlConnection,
  orgId: string,
  kind: Kind,
  records: Records[Kind][],
): Promise<boolean> {
  if (records.length === 0) return false;
  // SQLite's grammar requires a WHERE clause between SELECT and ON CONFLICT.
  const changedRows = await sql.getAllAsync(
    `INSERT INTO records SELECT ?, ?, value ->> 'id', value FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET data = excluded.data WHERE data <> excluded.data RETURNING id`,
    [orgId, kind, JSON.stringify(records)],
  );
  return changedRows.length > 0;
}

export async function deleteRecords(
  sql: SqlConnection,
  orgId: string,
  kind: keyof Records,
  ids: string[],
): Promise<void> {
  if (ids.length === 0) return;
  await sql.runAsync(
    'DELETE FROM records WHERE orgId = ? AND kind = ? AND id IN (SELECT value FROM json_each(?))',
    [orgId, kind, JSON.stringify(ids)],
  );
}
