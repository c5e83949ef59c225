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
