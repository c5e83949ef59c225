import { readdir, readFile } from 'node:fs/promises';
import internals from '@prisma/internals';
import { expect, test } from 'vitest';
import { createTestApp } from '../support/testApp.ts';

const { database } = await createTestApp();
const schemaDirectory = new URL('../../prisma/', import.meta.url);
const UNMODELLED_TABLES = ['schema_migrations', 'socket_io_attachments'];

async function listModelColumns() {
  const fileNames = await readdir(schemaDirectory);
  const sources = await Promise.all(
    fileNames.map((name) => readFile(new URL(name, schemaDirectory), 'utf8')),
  );
  const { datamodel } = await internals.getDMMF({ datamodel: sources.join('\n') });
  return datamodel.models.flatMap((model) =>
    model.fields
      .filter((field) => field.kind !== 'object')
      .map((field) => `${model.dbName}.${field.name} nullable=${field.isRequired ? 'NO' : 'YES'}`),
  );
}

test('the Prisma models list the columns of the migrated database', async () => {
  const rows = await database.$queryRaw<{ description: string }[]>`
    SELECT table_name || '.' || column_name || ' nullable=' || is_nullable AS description
    FROM information_schema.columns
    WHERE table_schema = 'public' AND table_name::text <> ALL(${UNMODELLED_TABLES}::text[])`;

  expect((await listModelColumns()).sort()).toEqual(rows.map((row) => row.description).sort());
});
