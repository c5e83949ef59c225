import { readFile } from 'node:fs/promises';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { MIGRATION_OPTIONS, migrateDatabase } from '../../src/database/migrations.ts';

const ROWS_FILE = new URL('../fixtures/rowsAtMigration9.sql', import.meta.url);

const databaseUrl = await createTemporaryDatabase();
const client = new pg.Client(databaseUrl);

beforeAll(async () => {
  await runner({ ...MIGRATION_OPTIONS, databaseUrl, count: 9 });
  await client.connect();
  await client.query(await readFile(ROWS_FILE, 'utf8'));
  await migrateDatabase(databaseUrl);
});

afterAll(async () => {
  await client.end();
  await dropDatabase(databaseUrl);
});

test('deletes only the notifications that a demoted member may not read', async () => {
  const { rows } = await client.query(`
    SELECT email, coalesce(visits.name, content ->> 'template') AS subject
    FROM notifications JOIN users ON users.id = "userId" LEFT JOIN visits ON visits.id = "visitId"
    WHERE deleted ORDER BY subject`);

  expect(rows).toEqual([
    { email: 'demoted@test.example', subject: 'unrelated' },
    { email: 'demoted@test.example', subject: 'watchlist_match' },
  ]);
});

test('gives the deletions a changeSeq that no device has read', async () => {
  const { rows } = await client.query(`
    SELECT DISTINCT notifications."changeSeq", organizations."changeSeq" AS "organizationChangeSeq"
    FROM notifications JOIN organizations ON organizations.id = "orgId" WHERE deleted`);

  expect(rows).toEqual([{ changeSeq: 21, organizationChangeSeq: 21 }]);
});

test('removes the stored name of only a deleted account', async () => {
  const { rows } = await client.query('SELECT "invitedName" FROM memberships ORDER BY 1');

  expect(rows.map(({ invitedName }) => invitedName)).toEqual(['Anika Shah', 'Victor Reyes', null]);
});
