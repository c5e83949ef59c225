import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/time.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();

test('lists who changed a setting, when, and its values before and after', async () => {
  const { admin } = await createTestOrganization(testApp);

  await admin.request('PATCH', 'settings', { photoRequired: true });

  expect(await admin.getItems('audit-entries?subject=settings')).toMatchObject([
    {
      actorId: admin.userId,
      at: testApp.clock.getTime().toISOString(),
      before: { photoRequired: false },
      after: { photoRequired: true },
    },
  ]);
});

test('filters by actor', async () => {
  const { addMember } = await createTestOrganization(testApp);
  const secondAdmin = await addMember('admin');
  await secondAdmin.request('POST', 'departments', { name: 'Legal' });

  const entries = await secondAdmin.getItems(`audit-entries?actorId=${secondAdmin.userId}`);

  expect(entries).toMatchObject([{ action: 'department.create' }]);
});

test('filters by local date', async () => {
  const { admin } = await createTestOrganization(testApp);
  testApp.clock.advance(DAY_MS);
  await admin.request('POST', 'departments', { name: 'Legal' });

  const entries = await admin.getItems('audit-entries?from=2077-01-12&to=2077-01-12');

  expect(entries).toMatchObject([{ after: { name: 'Legal' } }]);
});

test('the second page continues where the first ends', async () => {
  const { admin } = await createTestOrganization(testApp);
  for (let index = 0; index < 50; index++)
    await admin.request('POST', 'departments', { name: `Department ${index}` });

  const firstPage = (await admin.request('GET', 'audit-entries?subject=department')).json();
  const secondItems = await admin.getItems(
    `audit-entries?subject=department&cursor=${firstPage.nextCursor}`,
  );

  expect(secondItems).toHaveLength(1);
  expect(firstPage.items).not.toContainEqual(secondItems[0]);
});

test.each([
  "UPDATE audit_entries SET action = 'edited'",
  'DELETE FROM audit_entries',
  'TRUNCATE audit_entries',
])('PostgreSQL refuses %s', async (statement) => {
  await expect(testApp.database.$executeRawUnsafe(statement)).rejects.toThrow('append-only');
});
