import { fileURLToPath } from 'node:url';
import { Logger, runMigrations as runWorkerMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies pending migrations and returns their names. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  await runWorkerMigrations({ connectionString: databaseUrl, logger: new Logger(() => () => {}) });
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    singleTransaction: true,
    log: () => {},
  });
  return migrations.map((migration) => migration.name);
}
