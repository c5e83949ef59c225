import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { unlockDatabase, type SqlConnection } from './sqlConnection';

export interface DatabaseDriver {
  open(fileName: string, key: string): Promise<SqlConnection>;
  delete(fileName: string): Promise<void>;
}

export const deviceDatabaseDriver: DatabaseDriver = {
  open: async (fileName, key) =>
    unlockDatabase(await openDatabaseAsync(fileName, { useNewConnection: true }), key),
  delete: (fileName) => deleteDatabaseAsync(fileName),
};
