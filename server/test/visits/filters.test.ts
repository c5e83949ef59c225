import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/time.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();
const { admin, security, createVisit } = await createTestOrganization(testApp);
const salesId = (await admin.request('POST', 'departments', { name: 'Sales' })).json().id;

// All are created on 11 January. The check-in is on 12 January.
const expectedAt = '2077-01-13T15:00:00Z';
await createVisit({ name: 'Undated', initialStatus: 'expected' });
await createVisit({
  name: 'Expected',
  initialStatus: 'expected',
  expectedAt,
  departmentId: salesId,
});
const earlyVisit = await createVisit({ name: 'Early', initialStatus: 'expected', expectedAt });
testApp.clock.advance(DAY_MS);
await security.transitionVisit(earlyVisit.id, 'check_in');

async function listNames(query: string): Promise<string[]> {
  const visits: { name: string }[] = await security.getItems(`visits?${query}`);
  return visits.map(({ name }) => name);
}

test.each([
  { field: 'createdAt', date: '2077-01-11', expectedName: 'Undated' },
  { field: 'checkedInAt', date: '2077-01-12', expectedName: 'Early' },
  { field: 'expectedAt', date: '2077-01-13', expectedName: 'Expected' },
])('the date filter finds visit $expectedName by $field', async ({ date, expectedName }) => {
  expect(await listNames(`from=${date}&to=${date}`)).toEqual([expectedName]);
});

test('filters by status', async () => {
  expect(await listNames('status=checked_in')).toEqual(['Early']);
});

test('filters by departmentId', async () => {
  expect(await listNames(`departmentId=${salesId}`)).toEqual(['Expected']);
});
