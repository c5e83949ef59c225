import { migrateDatabase } from './database/migrations.ts';

const { DATABASE_URL } = process.env;
if (!DATABASE_URL) throw new Error('Invalid configuration. DATABASE_URL is not set');

const migrationNames = await migrateDatabase(DATABASE_URL);
console.log(`Applied ${migrationNames.length} migrations. ${migrationNames.join(' ')}`);
