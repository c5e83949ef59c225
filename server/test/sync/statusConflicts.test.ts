import { describe, expect, test } from 'vitest';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();

/** An expected visit with a host, and mutations of a desk that went offline after seeing it. */
async function createConflictFixture(settings: object = {}) {
  const organization = await createTestOrganization(testApp, settings);
  const { host, security, createVisit, buildMutation } = organization;
  const { id: visitId } = await createVisit({ initialStatus: 'expected', hostUserId: host.userId });
  const { changeSeq: baseChangeSeq } = await security.getChanges();
  const buildTransition = (action: string, fromStatus: string, fields: object = {}) =>
    buildMutation(
      'visit.transition',
      visitId,
      { action, fromStatus, ...fields },
      { baseChangeSeq },
    );
  return {
    ...organization,
    visitId,
    buildTransition,
    buildCheckIn: (provisionalBadge = 'T1-1') =>
      buildTransition('check_in', 'expected', { provisionalBadge }),
  };
}

test.each([
  ['check_in', 'expected'],
  ['approve', 'pending_approval'],
  ['decline', 'pending_approval'],
  ['cancel', 'expected'],
  ['check_out', 'checked_in'],
])('a queued %s leaves a checked_out visit checked_out', async (action, fromStatus) => {
  const { admin, security, visitId, buildTransition } = await createConflictFixture({
    securityCanApprove: true,
  });
  await admin.transitionVisit(visitId, 'check_in');
  const { checkedOutAt } = (await admin.transitionVisit(visitId, 'check_out')).json();

  const { visits } = await security.sync(buildTransition(action, fromStatus, { reason: 'Phoned' }));

  expect(visits).toMatchObject([{ status: 'checked_out', checkedOutAt }]);
});

test('a queued transition that is not in the transition table is rejected', async () => {
  const { security, buildTransition } = await createConflictFixture();

  const { results } = await security.sync(buildTransition('check_out', 'expected'));

  expect(results).toMatchObject([{ code: 'INVALID_TRANSITION' }]);
});

describe('two desks check in the same expected visit', async () => {
  const { admin, security, host, visitId, buildCheckIn } = await createConflictFixture();
  await admin.sync(buildCheckIn('T1-1'));
  const secondResponse = await security.sync(buildCheckIn('T2-1'));

  test('there is one transition, one badge and one notification', async () => {
    const { visits, events, notifications } = await host.getChanges();

    expect({ visits, events, notifications }).toMatchObject({
      visits: [{ badgeNo: 1 }],
      events: [{ kind: 'created' }, { action: 'check_in' }],
      notifications: [{ kind: 'arrival' }],
    });
  });

  test('the second desk is told who checked them in', () => {
    expect(secondResponse.results).toMatchObject([
      { status: 'applied', notice: 'ALREADY_CHECKED_IN', actorId: admin.userId },
    ]);
  });

  test.each(['T1-1', 'T2-1'])('provisional badge %s stays searchable', async (badge) => {
    expect(await security.getItems(`visits?search=${badge}`)).toMatchObject([{ id: visitId }]);
  });
});

describe('an offline desk admits a visitor whose visit was cancelled', async () => {
  const { admin, security, host, addMember, visitId, buildCheckIn } = await createConflictFixture();
  const otherDesk = await addMember('security');
  await admin.transitionVisit(visitId, 'cancel');
  const { changeSeq } = await admin.getChanges();
  const response = await security.sync(buildCheckIn());

  test('the admission stands', () => {
    expect(response).toMatchObject({
      results: [{ notice: 'ADMISSION_OVERRODE_STATUS', actorId: admin.userId }],
      visits: [{ status: 'checked_in', badgeNo: 1 }],
    });
  });

  test('the timeline shows both changes', async () => {
    expect(await host.getItems(`visits/${visitId}/events`)).toMatchObject([
      { kind: 'created' },
      { toStatus: 'cancelled' },
      { fromStatus: 'cancelled', toStatus: 'checked_in' },
    ]);
  });

  test.each([
    ['host', host],
    ['desk', otherDesk],
  ])('the %s is notified', async (_role, client) => {
    expect((await client.getChanges(changeSeq)).notifications).toMatchObject([{ visitId }]);
  });
});

test('an offline approval stands over an unseen decline', async () => {
  const { admin, security, host, visitId, buildTransition } = await createConflictFixture({
    requireHostApproval: true,
    securityCanApprove: true,
  });
  await admin.transitionVisit(visitId, 'check_in');
  await host.transitionVisit(visitId, 'decline');

  const { visits } = await security.sync(
    buildTransition('approve', 'pending_approval', { reason: 'Phoned' }),
  );

  expect(visits).toMatchObject([{ status: 'checked_in' }]);
});

test('an admission over a cancellation waits for the host when approval is required', async () => {
  const { security, host, visitId, buildCheckIn } = await createConflictFixture({
    requireHostApproval: true,
  });
  await host.transitionVisit(visitId, 'cancel');

  const { visits } = await security.sync(buildCheckIn());

  expect(visits).toMatchObject([{ status: 'pending_approval', badgeNo: null }]);
});

test('a check-in does not override a cancellation that the device had seen', async () => {
  const { security, host, visitId, buildCheckIn } = await createConflictFixture();
  await host.transitionVisit(visitId, 'cancel');
  const { changeSeq } = await security.getChanges();

  const { results } = await security.sync({ ...buildCheckIn(), baseChangeSeq: changeSeq });

  expect(results).toMatchObject([{ code: 'INVALID_TRANSITION', actorId: host.userId }]);
});

test('a REST check-in does not override a cancellation', async () => {
  const { security, host, visitId } = await createConflictFixture();
  await host.transitionVisit(visitId, 'cancel');

  const response = await security.transitionVisit(visitId, 'check_in', { fromStatus: 'expected' });

  expect(response.json().code).toBe('INVALID_TRANSITION');
});
