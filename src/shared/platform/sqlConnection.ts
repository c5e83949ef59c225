export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, values: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, values: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** Keys a new SQLCipher connection. Closes it and throws unless it is encrypted and readable. */
export async function unlockDatabase(
  connection: SqlConnection,
  hexKey: string,
): Promise<SqlConnection> {
  try {
    // The x'' form is a raw key, which skips the slow passphrase derivation.
    await connection.execAsync(`PRAGMA key = "x'${hexKey}'"`);
    // Plain SQLite ignores PRAGMA key, and would store everything unencrypted.
    const cipherVersions = await connection.getAllAsync('PRAGMA cipher_version', []);
    if (cipherVersions.length === 0)
      throw new Error('PRAGMA cipher_version is empty: this build has no SQLCipher');
    // A wrong key fails at the first read.
    await connection.getAllAsync('SELECT count(*) FROM sqlite_master', []);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
