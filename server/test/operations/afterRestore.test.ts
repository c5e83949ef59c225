import { readFile } from 'node:fs/promises';
import pg from 'pg';
import { expect, test } from 'vitest';
import { createClient } from '../support/clients.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();

async function runAfterRestoreScript(): Promise<void> {
  const client = new pg.Client(testApp.app.context.config.DATABASE_URL);
  await client.connect();
  await client.query(
    await readFile(new URL('../../scripts/afterRestore.sql', import.meta.url), 'utf8'),
  );
  await client.end();
}

test('resets a cursor from after the backup, even once new writes have passed it', async () => {
  const { orgId, security, createVisit } = await createTestOrganization(testApp);
  const cursorAfterBackup = (await security.getChanges()).changeSeq + 1;

  await runAfterRestoreScript();
  const desk = Object.assign(await createClient(testApp, security.email), { orgId });
  await createVisit({}, desk);
  await createVisit({}, desk);

  expect((await desk.getChanges(cursorAfterBackup)).reset).toBe(true);
});

test('ends the sessions that the backup holds', async () => {
  const client = await createClient(testApp);

  await runAfterRestoreScript();

  expect((await client.request('GET', '/me')).statusCode).toBe(401);
});
