import type { Profile } from '../../shared/api/types';
import type { SqlConnection } from '../../shared/platform/sqlConnection';

interface Settings {
  /** Lives with the badge counters, so that a new database gets new provisional badge prefixes. */
  deviceId: string;
  profile: Profile;
  activeOrgId: string | null;
  clock: { offsetMs: number; lastServerTime: number };
}

export async function getSetting<Key extends keyof Settings>(
  sql: SqlConnection,
  key: Key,
): Promise<Settings[Key] | null> {
  const [row] = await sql.getAllAsync<{ value: string }>(
    'SELECT value FROM settings WHERE key = ?',
    [key],
  );
  return row ? (JSON.parse(row.value) as Settings[Key]) : null;
}

export async function saveSetting<Key extends keyof Settings>(
  sql: SqlConnection,
  key: Key,
  value: Settings[Key],
): Promise<void> {
  await sql.runAsync('INSERT OR REPLACE INTO settings VALUES (?, ?)', [key, JSON.stringify(value)]);
}
