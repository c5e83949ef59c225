import Papa from 'papaparse';
import { expect, test } from 'vitest';
import type { TestClient } from '../support/clients.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();

async function exportRows(admin: TestClient, query = '') {
  const { body } = await admin.request('GET', `log-export${query}`);
  return Papa.parse<Record<string, string>>(body, { header: true, skipEmptyLines: true }).data;
}

test('starts with a UTF-8 byte order mark', async () => {
  const { admin } = await createTestOrganization(testApp);

  const { rawPayload } = await admin.request('GET', 'log-export');

  expect([...rawPayload.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test("writes names instead of ids, and times in the organization's time zone", async () => {
  const { admin, host, createVisit } = await createTestOrganization(testApp);
  await createVisit({ name: '王芳', hostUserId: host.userId, note: 'First\n"second", third' });

  expect(await exportRows(admin)).toMatchObject([
    {
      Name: '王芳',
      Host: 'Anika Shah',
      Department: 'Facilities',
      Status: 'On site',
      Note: 'First\n"second", third',
      'Checked in (America/New_York)': '2077-01-11 10:00',
    },
  ]);
});

test('keeps formulas and phone numbers as text', async () => {
  const { admin, createVisit } = await createTestOrganization(testApp);
  await createVisit({ name: '=1+1', phone: '+12025550143', company: '@SUM(A1)' });

  expect(await exportRows(admin)).toMatchObject([
    { Name: "'=1+1", Phone: "'+12025550143", Company: "'@SUM(A1)" },
  ]);
});

test('applies the filters of the visit list', async () => {
  const { admin, createVisit } = await createTestOrganization(testApp);
  await createVisit({ name: 'Inés Díaz' });
  await createVisit({ name: 'Omar Haddad' });

  const rows = await exportRows(admin, '?search=diaz&status=checked_in&from=2077-01-11');

  expect(rows).toMatchObject([{ Name: 'Inés Díaz' }]);
});

test('writes each visit once when a page ends among visits of the same instant', async () => {
  const { admin, security, buildWalkIn } = await createTestOrganization(testApp);
  for (let batchIndex = 0; batchIndex < 3; batchIndex++)
    await security.sync(...Array.from({ length: 200 }, () => buildWalkIn()));

  const badges = (await exportRows(admin)).map((row) => Number(row.Badge));

  expect(badges.sort((first, second) => first - second)).toEqual(
    Array.from({ length: 600 }, (_, index) => index + 1),
  );
});

test('the summary counts the matching visits', async () => {
  const { admin, createVisit } = await createTestOrganization(testApp);
  await createVisit({ name: 'Inés Díaz' });
  await createVisit({ name: 'Omar Haddad' });

  const response = await admin.request('GET', 'log-export/summary?search=omar');

  expect(response.json()).toMatchObject({ visitCount: 1, fileName: 'visitor-log-2077-01-11.csv' });
});

test('audits the export without its search text', async () => {
  const { admin } = await createTestOrganization(testApp);

  await exportRows(admin, '?search=diaz&status=declined');

  const [entry] = await admin.getItems('audit-entries?subject=export');
  expect(entry.after).toEqual({ visitCount: 0, status: 'declined', hasSearch: true });
});

test('works after the subscription has ended', async () => {
  const { admin, expireSubscription, createVisit } = await createTestOrganization(testApp);
  await createVisit();
  await expireSubscription();

  expect(await exportRows(admin)).toHaveLength(1);
});
