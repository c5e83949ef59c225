import { createDatabase, createPool } from './database/client.ts';
import { runSubscriptionCommand } from './modules/billing/runSubscriptionCommand.ts';

const { DATABASE_URL } = process.env;
if (!DATABASE_URL) throw new Error('Invalid configuration. DATABASE_URL is not set');

const pool = createPool(DATABASE_URL, console.error);
try {
  console.log(
    await runSubscriptionCommand(createDatabase(pool), process.argv.slice(2), new Date()),
  );
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  await pool.end();
}
