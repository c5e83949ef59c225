import { expect, test } from 'vitest';
import { createClient } from '../support/clients.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();

test('a repeated mutation gives one visit, one badge and one notification', async () => {
  const { security, host, buildWalkIn } = await createTestOrganization(testApp);
  const walkIn = buildWalkIn({ hostUserId: host.userId });

  await Promise.all([security.sync(walkIn), security.sync(walkIn)]);

  const { visits, notifications } = await host.getChanges();
  expect({ visits, notifications }).toMatchObject({
    visits: [{ badgeNo: 1 }],
    notifications: [{ kind: 'arrival' }],
  });
});

test('an invalid mutation is rejected alone', async () => {
  const { security, buildWalkIn } = await createTestOrganization(testApp);

  const { results } = await security.sync(
    buildWalkIn(),
    buildWalkIn({ phone: '12ab' }),
    buildWalkIn(),
  );

  expect(results).toMatchObject([
    { status: 'applied' },
    { status: 'rejected', code: 'VALIDATION_FAILED' },
    { status: 'applied' },
  ]);
});

test('mutations of one batch apply in order', async () => {
  const { security, buildWalkIn, buildMutation } = await createTestOrganization(testApp);
  const walkIn = buildWalkIn();

  const { visits } = await security.sync(
    walkIn,
    buildMutation('visit.transition', walkIn.visitId, {
      action: 'check_out',
      fromStatus: 'checked_in',
    }),
  );

  expect(visits).toMatchObject([{ status: 'checked_out' }]);
});

test('the response maps a provisional badge to its number', async () => {
  const { security, buildWalkIn } = await createTestOrganization(testApp);
  const walkIn = buildWalkIn({ provisionalBadge: 'T1-4' });

  expect((await security.sync(walkIn)).badges).toEqual([
    { visitId: walkIn.visitId, provisionalBadge: 'T1-4', badgeNo: 1 },
  ]);
});

test('a batch of 201 mutations is refused', async () => {
  const { security, buildWalkIn } = await createTestOrganization(testApp);

  expect((await security.sync(...Array.from({ length: 201 }, () => buildWalkIn()))).code).toBe(
    'VALIDATION_FAILED',
  );
});

test('each device of a user keeps its own deviceNumber', async () => {
  const { security, orgId } = await createTestOrganization(testApp);
  const secondDevice = Object.assign(await createClient(testApp, security.email), { orgId });

  const responses = [await security.sync(), await secondDevice.sync(), await security.sync()];

  expect(responses.map(({ deviceNumber }) => deviceNumber)).toEqual([1, 2, 1]);
});

test('with the counter at 7, two desks get badges 8 and 9 and keep them on retry', async () => {
  const { security, admin, buildWalkIn } = await createTestOrganization(testApp);
  await security.sync(...Array.from({ length: 7 }, () => buildWalkIn()));
  const [first, second] = [buildWalkIn(), buildWalkIn()];

  const responses = [
    await security.sync(first),
    await admin.sync(second),
    await admin.sync(second),
    await security.sync(first),
  ];

  expect(responses.map(({ badges }) => badges[0].badgeNo)).toEqual([8, 9, 9, 8]);
});

test('two visits with the same phone stay separate', async () => {
  const { security, buildWalkIn } = await createTestOrganization(testApp);

  expect((await security.sync(buildWalkIn(), buildWalkIn())).visits).toHaveLength(2);
});

test('a provisional badge issued after a lost response is added to the visit', async () => {
  const { security, buildWalkIn, buildMutation } = await createTestOrganization(testApp);
  const walkIn = buildWalkIn();
  await security.sync(walkIn);

  const { badges } = await security.sync(
    walkIn,
    buildMutation('visit.assign_badge', walkIn.visitId, { provisionalBadge: 'T1-1' }),
  );

  expect(badges).toMatchObject([{ provisionalBadge: 'T1-1', badgeNo: 1 }]);
});

test('a mutation of a visit that the member may not see returns no visit', async () => {
  const { host, createVisit, buildMutation } = await createTestOrganization(testApp);
  const { id } = await createVisit();

  expect(await host.sync(buildMutation('message.create', id, { body: 'Hello' }))).toMatchObject({
    results: [{ code: 'NOT_FOUND' }],
    visits: [],
  });
});
