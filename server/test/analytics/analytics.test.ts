import { describe, expect, test } from 'vitest';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization, type TestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();

async function recordVisit(
  { createVisit, security }: TestOrganization,
  checkedInAt: string,
  checkedOutAt: string | null = null,
  fields: object = {},
) {
  testApp.clock.setTime(checkedInAt);
  const visit = await createVisit(fields);
  if (!checkedOutAt) return;
  testApp.clock.setTime(checkedOutAt);
  await security.transitionVisit(visit.id, 'check_out');
}

async function getAnalytics({ admin }: TestOrganization, query = '') {
  return (await admin.request('GET', `analytics?${query}`)).json();
}

// New York moves from UTC-5 to UTC-4 at 2027-03-14T07:00Z.
describe('a range across midnight and the start of daylight-saving time', async () => {
  const RANGE = 'from=2027-03-12&to=2027-03-15';
  const organization = await createTestOrganization(testApp);
  const { admin, departmentId, typeId } = organization;
  const salesId = (await admin.request('POST', 'departments', { name: 'Sales' })).json().id;
  const customerId = (await admin.getItems('types'))[1].id;

  // 11 March 23:59, before the range, and still on site.
  await recordVisit(organization, '2027-03-12T04:59Z');
  // 13 March 23:30 to 14 March 03:30: 3 hours, although the wall clock advances by 4.
  await recordVisit(organization, '2027-03-14T04:30Z', '2027-03-14T07:30Z');
  // 14 March 00:00, 1 hour.
  await recordVisit(organization, '2027-03-14T05:00Z', '2027-03-14T06:00Z', { typeId: customerId });
  // 14 March 23:15, 30 minutes.
  await recordVisit(organization, '2027-03-15T03:15Z', '2027-03-15T03:45Z', {
    departmentId: salesId,
  });
  // 15 March 23:59, still on site.
  await recordVisit(organization, '2027-03-16T03:59Z');
  // Expected on 15 March, and never admitted.
  await organization.createVisit({ initialStatus: 'expected', expectedAt: '2027-03-16T03:59:00Z' });
  // 16 March 00:00, after the range.
  await recordVisit(organization, '2027-03-16T04:00Z', '2027-03-16T09:00Z');

  test('gives the figures of the organization', async () => {
    expect(await getAnalytics(organization, RANGE)).toEqual({
      from: '2027-03-12',
      to: '2027-03-15',
      visitorCount: 4,
      onSiteCount: 2,
      averageDurationSeconds: 90 * 60,
      busiestHour: 23,
      byDay: [
        { date: '2027-03-12', visitorCount: 0 },
        { date: '2027-03-13', visitorCount: 1 },
        { date: '2027-03-14', visitorCount: 2 },
        { date: '2027-03-15', visitorCount: 1 },
      ],
      byDepartment: [
        { id: departmentId, visitorCount: 3 },
        { id: salesId, visitorCount: 1 },
      ],
      byType: [
        { id: typeId, visitorCount: 3 },
        { id: customerId, visitorCount: 1 },
      ],
    });
  });

  test('limits every figure to departmentId', async () => {
    expect(await getAnalytics(organization, `${RANGE}&departmentId=${salesId}`)).toMatchObject({
      visitorCount: 1,
      onSiteCount: 0,
      averageDurationSeconds: 30 * 60,
      byDepartment: [{ id: salesId, visitorCount: 1 }],
      byType: [{ id: typeId, visitorCount: 1 }],
    });
  });

  test('counts no visit of another organization', async () => {
    const other = await createTestOrganization(testApp);

    expect(await getAnalytics(other, `${RANGE}&departmentId=${salesId}`)).toMatchObject({
      visitorCount: 0,
      onSiteCount: 0,
    });
  });
});

test('counts both occurrences of a repeated hour as one local hour', async () => {
  const organization = await createTestOrganization(testApp);
  await recordVisit(organization, '2027-11-07T04:30Z');
  await recordVisit(organization, '2027-11-07T05:30Z');
  await recordVisit(organization, '2027-11-07T06:00Z');

  expect((await getAnalytics(organization)).busiestHour).toBe(1);
});

test('uses a half-hour offset and a legacy time zone name', async () => {
  const organization = await createTestOrganization(testApp, { timezone: 'Asia/Calcutta' });
  await recordVisit(organization, '2027-01-11T18:30Z');

  expect(await getAnalytics(organization, 'from=2027-01-12')).toMatchObject({
    busiestHour: 0,
    byDay: [{ date: '2027-01-12', visitorCount: 1 }],
  });
});

test('an overnight visit from 23:00 to 08:00 lasts 9 hours', async () => {
  const organization = await createTestOrganization(testApp);
  await recordVisit(organization, '2027-01-12T04:00Z', '2027-01-12T13:00Z');

  expect((await getAnalytics(organization)).averageDurationSeconds).toBe(9 * 3600);
});

test('defaults to the 30 local dates that end today', async () => {
  const organization = await createTestOrganization(testApp);
  testApp.clock.setTime('2027-01-12T01:30Z');

  const { from, to, byDay } = await getAnalytics(organization);

  expect([from, to, byDay.length]).toEqual(['2026-12-13', '2027-01-11', 30]);
});

test('has no average and no busiest hour without visits', async () => {
  expect(await getAnalytics(await createTestOrganization(testApp))).toMatchObject({
    visitorCount: 0,
    averageDurationSeconds: null,
    busiestHour: null,
  });
});

test.each(['from=2027-01-02&to=2027-01-01', 'from=2026-01-01&to=2027-01-02', 'from=2027-02-30'])(
  'rejects the range %s',
  async (query) => {
    const organization = await createTestOrganization(testApp);

    expect((await getAnalytics(organization, query)).code).toBe('VALIDATION_FAILED');
  },
);
