import { describe, expect, test } from 'vitest';
import { HOUR_MS } from '../../src/time.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();
const { clock } = testApp;

describe('badge numbers', () => {
  test('are consecutive under concurrent check-ins', async () => {
    const { createVisit } = await createTestOrganization(testApp);

    const visits = await Promise.all(Array.from({ length: 8 }, () => createVisit()));

    expect(visits.map(({ badgeNo }) => badgeNo).sort()).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
  });

  test("restart at midnight in the organization's time zone", async () => {
    const { createVisit } = await createTestOrganization(testApp, {
      timezone: 'America/Los_Angeles',
    });
    await createVisit();
    clock.setTime('2077-01-12T01:30:00Z');
    const eveningVisit = await createVisit();
    clock.setTime('2077-01-12T08:00:00Z');
    const midnightVisit = await createVisit();

    expect([eveningVisit, midnightVisit]).toMatchObject([
      { badgeDate: '2077-01-11', badgeNo: 2 },
      { badgeDate: '2077-01-12', badgeNo: 1 },
    ]);
  });

  test('are not assigned to an expected visit', async () => {
    const { createVisit } = await createTestOrganization(testApp);

    expect((await createVisit({ initialStatus: 'expected' })).badgeNo).toBeNull();
  });
});

describe('validation', async () => {
  const { security, buildVisitFields, createVisit } = await createTestOrganization(testApp);

  test.each([
    ['name', ' A '],
    ['name', 'A'.repeat(81)],
    ['name', 'Ana\u0000Cruz'],
    ['name', 'Ana\nCruz'],
    ['name', 'Ana\ud800'],
    ['phone', '12ab'],
    ['phone', '+112'],
    ['typeId', 'not-a-uuid'],
    ['departmentId', undefined],
  ])('refuses %s = %j', async (field, value) => {
    const response = await security.request('POST', 'visits', buildVisitFields({ [field]: value }));

    expect(Object.keys(response.json().fields)).toEqual([field]);
  });

  test('counts a name in code points after NFC', async () => {
    expect((await createVisit({ name: 'e\u0301𠮷'.repeat(40) })).name).toBe('é𠮷'.repeat(40));
  });

  test('refuses expectedAt more than 1 hour in the past', async () => {
    const expectedAt = new Date(clock.getTime().getTime() - HOUR_MS - 1).toISOString();

    const response = await security.request(
      'POST',
      'visits',
      buildVisitFields({ initialStatus: 'expected', expectedAt }),
    );

    expect(response.json().code).toBe('EXPECTED_AT_IN_PAST');
  });

  test('accepts an edit of an overdue visit that keeps expectedAt', async () => {
    const { id, expectedAt } = await createVisit({
      initialStatus: 'expected',
      expectedAt: clock.getTime(),
    });
    clock.advance(5 * HOUR_MS);

    expect(
      (await security.request('PATCH', `visits/${id}`, { company: 'Nordform', expectedAt }))
        .statusCode,
    ).toBe(200);
  });
});

test.each([
  [false, 422],
  [true, 201],
])(
  'with photoRequired, a check-in with hasPhoto %s gets status %i',
  async (hasPhoto, expectedStatus) => {
    const { security, buildVisitFields } = await createTestOrganization(testApp, {
      photoRequired: true,
    });

    expect(
      (await security.request('POST', 'visits', buildVisitFields({ hasPhoto }))).statusCode,
    ).toBe(expectedStatus);
  },
);

test('role user cannot register a walk-in', async () => {
  const { host, buildVisitFields } = await createTestOrganization(testApp);

  expect((await host.request('POST', 'visits', buildVisitFields())).json().code).toBe('FORBIDDEN');
});

test('every change writes an event', async () => {
  const { security, createVisit } = await createTestOrganization(testApp);
  const { id } = await createVisit({ initialStatus: 'expected' });
  await security.request('PATCH', `visits/${id}`, { company: 'Nordform' });
  await security.transitionVisit(id, 'check_in');
  await security.transitionVisit(id, 'check_out');

  expect(await security.getItems(`visits/${id}/events`)).toMatchObject([
    { kind: 'created', toStatus: 'expected' },
    { kind: 'edited', changedFields: ['company'] },
    { kind: 'status_change', fromStatus: 'expected', toStatus: 'checked_in' },
    { kind: 'status_change', fromStatus: 'checked_in', toStatus: 'checked_out' },
  ]);
});
