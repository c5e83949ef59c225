import { expect, test } from 'vitest';
import { scopeDatabase } from '../../src/database/client.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();
const own = await createTestOrganization(testApp);
const other = await createTestOrganization(testApp);
const scopedDatabase = scopeDatabase(testApp.database, own.orgId);

test('a query without a filter returns only rows of the scope', async () => {
  const departments = await scopedDatabase.department.findMany();

  expect(departments.map(({ id }) => id)).toEqual([own.departmentId]);
});

test('a transaction keeps the scope', async () => {
  const update = await scopedDatabase.$transaction((transaction) =>
    transaction.department.updateMany({
      where: { id: other.departmentId },
      data: { archived: true },
    }),
  );

  expect(update.count).toBe(0);
});

test('refuses to write a row with another orgId', async () => {
  const creation = scopedDatabase.department.create({
    data: { orgId: other.orgId, name: 'Sales', changeSeq: 1 },
  });

  await expect(creation).rejects.toThrow('differs from the client');
});
