import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/time.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();
const { clock } = testApp;

/** A visit, and two desks of which `secondDesk` has the greater deviceId. */
async function createEditFixture() {
  const { security, admin, createVisit, buildMutation } = await createTestOrganization(testApp);
  const { id } = await createVisit();
  const startTime = clock.getTime().getTime();
  clock.advance(10 * MINUTE_MS);
  return {
    firstDesk: Object.assign(security, { deviceId: '00000000-0000-4000-8000-000000000001' }),
    secondDesk: Object.assign(admin, { deviceId: '00000000-0000-4000-8000-000000000002' }),
    getVisit: () => admin.getVisit(id),
    buildEdit: (changes: object, minute: number) =>
      buildMutation('visit.update', id, changes, {
        timestamp: new Date(startTime + minute * MINUTE_MS),
      }),
  };
}

test.each([
  { firstMinute: 2, secondMinute: 1, isReversed: false, expected: 'First' },
  { firstMinute: 2, secondMinute: 1, isReversed: true, expected: 'First' },
  { firstMinute: 1, secondMinute: 1, isReversed: false, expected: 'Second' },
  { firstMinute: 1, secondMinute: 1, isReversed: true, expected: 'Second' },
])(
  'of edits at minutes $firstMinute and $secondMinute, $expected wins (arrival reversed: $isReversed)',
  async ({ firstMinute, secondMinute, isReversed, expected }) => {
    const { firstDesk, secondDesk, buildEdit, getVisit } = await createEditFixture();
    const requests = [
      () => firstDesk.sync(buildEdit({ company: 'First' }, firstMinute)),
      () => secondDesk.sync(buildEdit({ company: 'Second' }, secondMinute)),
    ];

    for (const sendRequest of isReversed ? requests.reverse() : requests) await sendRequest();

    expect((await getVisit()).company).toBe(expected);
  },
);

test('an earlier edit keeps the fields that the later one did not set', async () => {
  const { firstDesk, secondDesk, buildEdit, getVisit } = await createEditFixture();
  await secondDesk.sync(buildEdit({ company: 'Second' }, 2));

  await firstDesk.sync(buildEdit({ company: 'First', note: 'Van' }, 1));

  expect(await getVisit()).toMatchObject({ company: 'Second', note: 'Van' });
});

test("one device's edits keep their queue order, whatever their timestamps", async () => {
  const { firstDesk, buildEdit, getVisit } = await createEditFixture();

  await firstDesk.sync(buildEdit({ company: 'Typo' }, 5), buildEdit({ company: 'Corrected' }, 1));

  expect((await getVisit()).company).toBe('Corrected');
});

test('an edit from a clock that is an hour fast loses to one made 5 minutes later', async () => {
  const { firstDesk, secondDesk, buildEdit, getVisit } = await createEditFixture();
  await firstDesk.sync(buildEdit({ company: 'First' }, 10 + HOUR_MS / MINUTE_MS));
  clock.advance(5 * MINUTE_MS);

  await secondDesk.sync(buildEdit({ company: 'Second' }, 15));

  expect((await getVisit()).company).toBe('Second');
});

test('an edit cannot change the status', async () => {
  const { firstDesk, buildEdit, getVisit } = await createEditFixture();

  await firstDesk.sync(buildEdit({ status: 'expected' }, 1));

  expect((await getVisit()).status).toBe('checked_in');
});

test("a host's queued edit is rejected once the visitor has checked in", async () => {
  const { host, createVisit, buildMutation } = await createTestOrganization(testApp);
  const { id } = await createVisit({ hostUserId: host.userId });

  const { results } = await host.sync(buildMutation('visit.update', id, { note: 'Van' }));

  expect(results).toMatchObject([{ code: 'VISIT_NOT_EDITABLE' }]);
});
