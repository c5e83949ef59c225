import { exitOnConfigError, parseDatabaseUrl } from './config.ts';
import { listPendingMigrations, migrateDatabase } from './database/migrations.ts';

async function runMigrations(): Promise<void> {
  const databaseUrl = parseDatabaseUrl(process.env);
  const pendingNames = await listPendingMigrations(databaseUrl);
  console.log(`Pending migrations: ${pendingNames.join(', ') || 'none'}`);
  await migrateDatabase(databaseUrl);
  console.log('The database is up to date.');
}

await runMigrations().catch(exitOnConfigError);
