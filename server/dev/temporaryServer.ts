// Serves the API on a free loopback port and a temporary database, for the app's tests.
// Prints one JSON line with its addresses, and cleans up when standard input closes.
// With --seed, the database holds the demo data.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, disableSynchronousCommit, dropDatabase } from './databases.ts';
import { createDevConfig } from './devConfig.ts';
import { startMailbox } from './mailbox.ts';
import { startDevServer } from './startDevServer.ts';

const databaseUrl = await createTemporaryDatabase();
await disableSynchronousCommit(databaseUrl);
const photoDirectory = await mkdtemp(path.join(tmpdir(), 'gatebook-photos-'));
const config = createDevConfig({
  DATABASE_URL: databaseUrl,
  PHOTO_DIRECTORY: photoDirectory,
  HOST: '127.0.0.1',
  PORT: '0',
  LOG_LEVEL: 'error',
});
const mailbox = await startMailbox();
const { app, apiUrl } = await startDevServer(config, mailbox, {
  isSeeded: process.argv.includes('--seed'),
});
console.log(JSON.stringify({ apiUrl, inboxUrl: mailbox.inboxUrl, databaseUrl, photoDirectory }));

await once(process.stdin.resume(), 'end');
await app.close();
await dropDatabase(databaseUrl);
await rm(photoDirectory, { recursive: true });
process.exit();
