import { rmSync } from 'node:fs';
import path from 'node:path';
import { Database } from '@signalapp/sqlcipher';
import type { DatabaseDriver } from '../../src/shared/platform/databaseDriver';
import {
  unlockDatabase,
  type SqlConnection,
  type SqlValue,
} from '../../src/shared/platform/sqlConnection';

/** expo-sqlite binds `?1` by position; this binding treats it as a parameter named "1". */
function convertParameters(sql: string, values: SqlValue[]) {
  return /\?\d/.test(sql)
    ? Object.fromEntries(values.map((value, index) => [index + 1, value]))
    : values;
}

function openConnection(filePath: string): SqlConnection {
  const database = new Database(filePath);
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, values) => database.prepare(sql).run(convertParameters(sql, values)),
    getAllAsync: async <Row>(sql: string, values: SqlValue[]) =>
      database.prepare(sql).all(convertParameters(sql, values)) as Row[],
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
