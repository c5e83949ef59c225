import { parseDatabaseUrl } from './config.ts';
import { createDatabase, createPool } from './database/client.ts';
import { runSubscriptionCommand } from './modules/billing/runSubscriptionCommand.ts';

async function runCommand(): Promise<string> {
  const pool = createPool(parseDatabaseUrl(process.env), console.error);
  try {
    return await runSubscriptionCommand(createDatabase(pool), process.argv.slice(2), new Date());
  } finally {
    await pool.end();
  }
}

try {
  console.log(await runCommand());
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
