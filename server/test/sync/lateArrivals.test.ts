import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { DAY_MS, HOUR_MS } from '../../src/time.ts';
import { createTestApp, START_TIME } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();
const { clock, database } = testApp;
const CHECK_OUT = { action: 'check_out', fromStatus: 'checked_in' };

describe("Monday's check-in syncs on Tuesday", () => {
  test("it keeps Monday's checkedInAt and takes Monday's next number", async () => {
    const { security, createVisit, buildWalkIn } = await createTestOrganization(testApp);
    await createVisit();
    const walkIn = buildWalkIn();
    clock.advance(DAY_MS);
    await createVisit();
    await createVisit();

    expect((await security.sync(walkIn)).visits).toMatchObject([
      { checkedInAt: START_TIME, badgeDate: '2077-01-11', badgeNo: 2 },
    ]);
  });

  test('the notification states the real arrival time', async () => {
    const { security, host, buildWalkIn } = await createTestOrganization(testApp);
    const walkIn = buildWalkIn({ hostUserId: host.userId });
    clock.advance(DAY_MS);

    await security.sync(walkIn);

    expect((await host.getChanges()).notifications).toMatchObject([
      { content: { occurredAt: START_TIME } },
    ]);
  });
});

test('a check-in at 01:30Z is listed on the previous date in America/Los_Angeles', async () => {
  const { security, buildWalkIn } = await createTestOrganization(testApp, {
    timezone: 'America/Los_Angeles',
  });
  clock.setTime('2077-01-12T12:00:00Z');

  await security.sync(buildWalkIn({}, { timestamp: '2077-01-12T01:30:00.000Z' }));

  expect(await security.getItems('visits?from=2077-01-11&to=2077-01-11')).toMatchObject([
    { badgeDate: '2077-01-11' },
  ]);
});

test('an overnight visit from 23:00 to 08:00 lasts 9 hours', async () => {
  const { security, buildWalkIn, buildMutation } = await createTestOrganization(testApp);
  clock.setTime('2077-01-12T04:00:00Z');
  const walkIn = buildWalkIn();
  clock.setTime('2077-01-12T13:00:00Z');

  const { visits } = await security.sync(
    walkIn,
    buildMutation('visit.transition', walkIn.visitId, CHECK_OUT),
  );

  expect(Date.parse(visits[0].checkedOutAt) - Date.parse(visits[0].checkedInAt)).toBe(9 * HOUR_MS);
});

test("a future timestamp is clamped to the server's time", async () => {
  const { security, buildWalkIn } = await createTestOrganization(testApp);

  const { visits } = await security.sync(
    buildWalkIn({}, { timestamp: '2077-01-12T15:00:00.000Z' }),
  );

  expect(visits).toMatchObject([{ checkedInAt: START_TIME, badgeDate: '2077-01-11' }]);
});

test('a check-out stamped before its check-in gives a duration of zero', async () => {
  const { security, createVisit, buildMutation } = await createTestOrganization(testApp);
  const { id } = await createVisit();

  const { visits } = await security.sync(
    buildMutation('visit.transition', id, CHECK_OUT, { timestamp: '2077-01-10T15:00:00.000Z' }),
  );

  expect(visits).toMatchObject([{ checkedInAt: START_TIME, checkedOutAt: START_TIME }]);
});

test("expectedAt is checked against the mutation's timestamp", async () => {
  const { security, buildWalkIn } = await createTestOrganization(testApp);
  const request = buildWalkIn({ initialStatus: 'expected', expectedAt: START_TIME });
  clock.advance(DAY_MS);

  expect((await security.sync(request)).results).toMatchObject([{ status: 'applied' }]);
});

describe('the subscription expires while a desk is offline', () => {
  async function createExpiryFixture() {
    const organization = await createTestOrganization(testApp);
    const earlyWalkIn = organization.buildWalkIn();
    clock.advance(HOUR_MS);
    await organization.expireSubscription();
    return { ...organization, earlyWalkIn, lateWalkIn: organization.buildWalkIn() };
  }

  test('only registrations timestamped before expiry are accepted', async () => {
    const { security, earlyWalkIn, lateWalkIn } = await createExpiryFixture();

    expect((await security.sync(earlyWalkIn, lateWalkIn)).results).toMatchObject([
      { status: 'applied' },
      { status: 'rejected', code: 'SUBSCRIPTION_READ_ONLY' },
    ]);
  });

  test('a check-out after expiry is accepted', async () => {
    const { security, earlyWalkIn, buildMutation } = await createExpiryFixture();

    const { visits } = await security.sync(
      earlyWalkIn,
      buildMutation('visit.transition', earlyWalkIn.visitId, CHECK_OUT),
    );

    expect(visits).toMatchObject([{ status: 'checked_out' }]);
  });

  test('a rejected registration is accepted under a new id after renewal', async () => {
    const { security, orgId, lateWalkIn } = await createExpiryFixture();
    await security.sync(lateWalkIn);
    await database.subscription.update({ where: { orgId }, data: { status: 'active' } });

    const { results } = await security.sync(lateWalkIn, { ...lateWalkIn, id: randomUUID() });

    expect(results).toMatchObject([{ status: 'rejected' }, { status: 'applied' }]);
  });
});
