import { FailureError } from '../../shared/api/failures';
import type { AppServices } from '../../shared/platform/services';
import type { SqlConnection } from '../../shared/platform/sqlConnection';
import { MIGRATIONS } from './migrations';
import { startVisitChangeLog } from './visitChangeLog';

type Task<Result> = (sql: SqlConnection) => Promise<Result>;
type DatabaseServices = Pick<AppServices, 'secureStorage' | 'databaseDriver' | 'createDatabaseKey'>;

/** Tasks run one at a time, because expo-sqlite's transactions do not exclude other queries. */
export interface LocalDatabase {
  read<Result>(task: Task<Result>): Promise<Result>;
  /** Runs `task` in one transaction. */
  write<Result>(task: Task<Result>): Promise<Result>;
  close(): Promise<void>;
}

const getFileName = (userId: string) => `gatebook-${userId}.db`;
const getKeyItemName = (userId: string) => `database-key.${userId}`;

async function runTransaction<Result>(sql: SqlConnection, task: Task<Result>): Promise<Result> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await task(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK itself fails.
    await sql.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function migrateDatabase(sql: SqlConnection): Promise<void> {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < (row?.user_version ?? 0)) continue;
    await runTransaction(sql, () =>
      sql.execAsync(`${migration}; PRAGMA user_version = ${index + 1}`),
    );
  }
}

async function getDatabaseKey(services: DatabaseServices, userId: string): Promise<string> {
  const itemName = getKeyItemName(userId);
  const storedKey = await services.secureStorage.getItem(itemName);
  if (storedKey) return storedKey;
  const key = services.createDatabaseKey();
  await services.secureStorage.setItem(itemName, key);
  return key;
}

/** Each user has their own encrypted file, so one user's queue is never read or sent by another. */
export async function openLocalDatabase(
  services: DatabaseServices,
  userId: string,
): Promise<LocalDatabase> {
  const key = await getDatabaseKey(services, userId);
  const sql = await services.databaseDriver
    .open(getFileName(userId), key)
    .catch((error: unknown) => {
      throw new FailureError({ code: 'DATABASE_UNREADABLE', message: String(error) });
    });
  try {
    await sql.execAsync('PRAGMA secure_delete = ON');
    await migrateDatabase(sql);
    await startVisitChangeLog(sql);
  } catch (error) {
    // expo-sqlite refuses to delete an open database, which recovery needs to do.
    await sql.closeAsync();
    throw error;
  }

  let lastTask: Promise<unknown> = Promise.resolve();
  function enqueueTask<Result>(task: Task<Result>): Promise<Result> {
    const result = lastTask
      .then(() => task(sql))
      .catch((error: unknown) => {
        throw error instanceof FailureError
          ? error
          : new FailureError({ code: 'LOCAL_STORAGE_FAILED', message: String(error) });
      });
    lastTask = result.catch(() => {});
    return result;
  }

  return {
    read: enqueueTask,
    write: (task) => enqueueTask(() => runTransaction(sql, task)),
    close: () => enqueueTask(() => sql.closeAsync()),
  };
}

export async function deleteLocalDatabase(
  services: DatabaseServices,
  userId: string,
): Promise<void> {
  await services.databaseDriver.delete(getFileName(userId));
  await services.secureStorage.deleteItem(getKeyItemName(userId));
}
