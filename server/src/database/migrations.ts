import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Logger, runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { ConfigError } from '../config.ts';
import { serializeError } from '../serializeError.ts';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATION_TABLE = 'schema_migrations';
const CONNECTION_TIMEOUT_MS = 10_000;

export const MIGRATION_OPTIONS = {
  dir: MIGRATION_DIRECTORY,
  direction: 'up',
  migrationsTable: MIGRATION_TABLE,
  singleTransaction: true,
  log: () => {},
} as const;

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWorkerMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
  await runner({ ...MIGRATION_OPTIONS, databaseUrl });
}

/** Throws a ConfigError if `databaseUrl` accepts no connection. */
export async function listPendingMigrations(databaseUrl: string): Promise<string[]> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect().catch((error: unknown) => {
    throw new ConfigError(
      `DATABASE_URL: cannot connect to PostgreSQL at ${client.host}:${client.port} (${serializeError(error).message}). Start it, or correct the address, database and credentials`,
    );
  });
  try {
    const table = await client.query('SELECT WHERE to_regclass($1) IS NOT NULL', [MIGRATION_TABLE]);
    const applied = table.rowCount
      ? (await client.query<{ name: string }>(`SELECT name FROM ${MIGRATION_TABLE}`)).rows
      : [];
    return (await readdir(MIGRATION_DIRECTORY))
      .map((fileName) => path.parse(fileName).name)
      .filter((name) => !applied.some((migration) => migration.name === name));
  } finally {
    await client.end();
  }
}
