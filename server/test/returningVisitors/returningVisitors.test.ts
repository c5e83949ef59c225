import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/time.ts';
import type { TestClient } from '../support/clients.ts';
import { createImage } from '../support/images.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();

function findVisitors(client: TestClient, search: Record<string, string>) {
  return client.getItems(`returning-visitors?${new URLSearchParams(search)}`);
}

const { security: desk, createVisit: createDeskVisit } = await createTestOrganization(testApp);
await createDeskVisit({ name: 'Tomás Herrera', phone: '+12025550177' });

test.each([
  { name: 'to', phone: '', expectedCount: 0 },
  { name: 'tom', phone: '', expectedCount: 1 },
  { name: 'HERRERA tomas', phone: '', expectedCount: 1 },
  { name: '', phone: '177', expectedCount: 0 },
  { name: '', phone: '0177', expectedCount: 1 },
  { name: 'tom', phone: '9999', expectedCount: 0 },
  { name: 'Thomas', phone: '(202) 555-0177', expectedCount: 1 },
  { name: '%%%', phone: '____', expectedCount: 0 },
])(
  'name "$name" with phone "$phone" finds $expectedCount',
  async ({ expectedCount, ...search }) => {
    expect(await findVisitors(desk, search)).toHaveLength(expectedCount);
  },
);

test('visits under spellings that differ in case and accents count for one visitor', async () => {
  const { security, createVisit } = await createTestOrganization(testApp);
  await createVisit({ name: 'tomas herrera' });
  testApp.clock.advance(90 * DAY_MS);
  const lastVisit = await createVisit({ name: 'Tomás Herrera' });

  expect(await findVisitors(security, { name: 'tom' })).toMatchObject([
    { visitCount: 2, lastVisit: { id: lastVisit.id } },
  ]);
});

test('an expected visit is neither counted nor the last visit', async () => {
  const { security, createVisit } = await createTestOrganization(testApp);
  const lastVisit = await createVisit();
  await createVisit({ initialStatus: 'expected', expectedAt: '2077-02-01T15:00:00.000Z' });

  expect(await findVisitors(security, { name: 'tom' })).toMatchObject([
    { visitCount: 1, lastVisit: { id: lastVisit.id } },
  ]);
});

test('two people who share a phone stay separate', async () => {
  const { security, createVisit } = await createTestOrganization(testApp);
  await createVisit({ name: 'Tomás Herrera' });
  await createVisit({ name: 'Lucía Herrera' });

  expect(await findVisitors(security, { phone: '0177' })).toMatchObject([
    { visitCount: 1 },
    { visitCount: 1 },
  ]);
});

test('the photo comes from an earlier visit when the last one has none', async () => {
  const { security, createVisit } = await createTestOrganization(testApp);
  const { id } = await createVisit();
  const photo = await createImage().jpeg().toBuffer();
  const { photoKey } = (await security.uploadFile(`/visits/${id}/photo`, 'photo', photo)).json();
  testApp.clock.advance(DAY_MS);
  await createVisit();

  expect(await findVisitors(security, { name: 'tom' })).toMatchObject([{ photoKey }]);
});

test('a host sees and counts only their own visits', async () => {
  const { host, createVisit } = await createTestOrganization(testApp);
  await createVisit({ hostUserId: host.userId });
  await createVisit();
  await createVisit({ name: 'Tomoko Sato' });

  expect(await findVisitors(host, { name: 'tom' })).toMatchObject([{ visitCount: 1 }]);
});

test('an anonymized visit is not suggested', async () => {
  const { security, createVisit } = await createTestOrganization(testApp);
  const { id } = await createVisit();
  await testApp.database.visit.updateMany({
    where: { id },
    data: { anonymizedAt: testApp.clock.getTime() },
  });

  expect(await findVisitors(security, { name: 'tom' })).toEqual([]);
});
