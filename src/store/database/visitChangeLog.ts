import type { SqlConnection } from '../../shared/platform/sqlConnection';

/** The tables that a `LocalVisit` is read from, and their column that holds the visit's id. */
const VISIT_ID_COLUMNS = { visits: 'id', photos: 'visitId' };
const ROW_NAMES_BY_EVENT = { INSERT: 'NEW', UPDATE: 'NEW', DELETE: 'OLD' };

/**
 * Records the latest revision at which each visit changed, in memory and for this connection only.
 * Triggers write the log, so that no statement can change a visit without it.
 */
export async function startVisitChangeLog(sql: SqlConnection): Promise<void> {
  await sql.execAsync(`
    PRAGMA temp_store = MEMORY;
    CREATE TEMP TABLE visit_changes (revision INTEGER PRIMARY KEY AUTOINCREMENT, visitId TEXT UNIQUE)`);
  for (const [table, column] of Object.entries(VISIT_ID_COLUMNS)) {
    for (const [event, rowName] of Object.entries(ROW_NAMES_BY_EVENT)) {
      await sql.execAsync(`
        CREATE TEMP TRIGGER log_${table}_${event} AFTER ${event} ON main.${table} BEGIN
          INSERT OR REPLACE INTO visit_changes (visitId) VALUES (${rowName}.${column});
        END`);
    }
  }
}

export async function getLatestRevision(sql: SqlConnection): Promise<number> {
  const [row] = await sql.getAllAsync<{ revision: number | null }>(
    'SELECT max(revision) AS revision FROM visit_changes',
    [],
  );
  return row?.revision ?? 0;
}

/** The visits that were added, changed or deleted after `revision`. */
export async function listChangedVisitIds(sql: SqlConnection, revision: number): Promise<string[]> {
  const rows = await sql.getAllAsync<{ visitId: string }>(
    'SELECT visitId FROM visit_changes WHERE revision > ?',
    [revision],
  );
  return rows.map(({ visitId }) => visitId);
}
