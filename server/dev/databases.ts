import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { createDevConfig } from './devConfig.ts';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href;
}

/** Runs `sql` on the `postgres` database of the server that `databaseUrl` names. */
async function runMaintenanceQuery(databaseUrl: string, sql: string, values: string[] = []) {
  const client = new pg.Client({ connectionString: replaceDatabaseName(databaseUrl, 'postgres') });
  try {
    await client.connect();
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${message || code}). Start it, or set DATABASE_URL.`,
      { cause: error },
    );
  }
  try {
    return await client.query(sql, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0)
    await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

/** Returns the new database's URL. Its time zone is not UTC, so that code which assumes UTC fails. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
  const name = `gatebook_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(createDevConfig().DATABASE_URL, name);
  const template = templateUrl ? getDatabaseName(templateUrl) : 'template1';
  await runMaintenanceQuery(databaseUrl, `CREATE DATABASE ${name} TEMPLATE ${template}`);
  await runMaintenanceQuery(databaseUrl, `ALTER DATABASE ${name} SET timezone = 'Asia/Kathmandu'`);
  return databaseUrl;
}

/** Commits on later connections do not wait for the disk, which only a crash could reveal. */
export async function disableSynchronousCommit(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    databaseUrl,
    `ALTER DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} SET synchronous_commit = off`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runMaintenanceQuery(
    databaseUrl,
    `DROP DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );
}
