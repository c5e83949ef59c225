import { rmSync } from 'node:fs';
import path from 'node:path';
import { Database } from '@signalapp/sqlcipher';
import type { DatabaseDriver } from '../../src/shared/platform/databaseDriver';
import { unlockDatabase, type SqlConnection } from '../../src/shared/platform/sqlConnection';

function openConnection(filePath: string): SqlConnection {
  const database = new Database(filePath);
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, values) => database.prepare(sql).run(values),
    getAllAsync: async <Row>(sql: string, values: Parameters<SqlConnection['runAsync']>[1]) =>
      database.prepare(sql).all(values) as Row[],
    closeAsync: async () => database.close(),
  };
}

/** Real SQLCipher behind the app's own keying code. */
export function createSqlcipherDriver(directory: string): DatabaseDriver {
  return {
    open: (fileName, key) => unlockDatabase(openConnection(path.join(directory, fileName)), key),
    delete: async (fileName) => rmSync(path.join(directory, fileName)),
  };
}
