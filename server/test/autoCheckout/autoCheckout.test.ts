import { describe, expect, test } from 'vitest';
import { autoCheckoutJob } from '../../src/modules/autoCheckout/autoCheckoutJob.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

// The organization is in America/New_York, so in January hour 20 begins at 01:00Z of the next day.
const CHECK_IN_TIME = '2027-01-11T14:00:00.000Z';
const CUTOFF = '2027-01-12T01:00:00.000Z';

const testApp = await createTestApp();

async function createOpenVisit(autoCheckoutHour: number | null = 20, checkedInAt = CHECK_IN_TIME) {
  testApp.clock.setTime('2027-01-01T12:00Z');
  const organization = await createTestOrganization(testApp, { autoCheckoutHour });
  testApp.clock.setTime(checkedInAt);
  const { id: visitId } = await organization.createVisit();
  return {
    ...organization,
    visitId,
    getVisit: () => organization.admin.getVisit(visitId),
    listSystemEvents: () =>
      testApp.database.visitEvent.findMany({ where: { visitId, actorId: 'system' } }),
  };
}

function runJobAt(instant: string): Promise<void> {
  testApp.clock.setTime(instant);
  return autoCheckoutJob.run(testApp.app.context, {});
}

test('checks a visit out with actor system when the clock passes 20:00', async () => {
  const { getVisit, listSystemEvents } = await createOpenVisit();

  await runJobAt('2027-01-12T01:00:30Z');

  expect(await getVisit()).toMatchObject({ status: 'checked_out', checkedOutAt: CUTOFF });
  expect(await listSystemEvents()).toMatchObject([
    { fromStatus: 'checked_in', toStatus: 'checked_out', at: new Date(CUTOFF) },
  ]);
});

test.each([
  ['hour 20', 20, CHECK_IN_TIME, CUTOFF],
  ['hour 0', 0, CHECK_IN_TIME, '2027-01-12T05:00:00.000Z'],
  ['a skipped hour 2', 2, '2027-03-14T01:00Z', '2027-03-14T07:00:00.000Z'],
  ['a repeated hour 1', 1, '2027-11-07T01:00Z', '2027-11-07T05:00:00.000Z'],
  ['a check-in within a repeated hour 1', 1, '2027-11-07T05:30Z', '2027-11-08T06:00:00.000Z'],
  ['a check-in at 20:30', 20, '2027-01-12T01:30Z', '2027-01-13T01:00:00.000Z'],
  ['a check-in exactly at 20:00', 20, CUTOFF, '2027-01-13T01:00:00.000Z'],
])('closes the visit at its cutoff and no earlier for %s', async (_, hour, checkedInAt, cutoff) => {
  const { getVisit } = await createOpenVisit(hour, checkedInAt);

  await runJobAt(new Date(Date.parse(cutoff) - 1).toISOString());
  const { checkedOutAt: beforeCutoff } = await getVisit();
  await runJobAt(cutoff);

  expect([beforeCutoff, (await getVisit()).checkedOutAt]).toEqual([null, cutoff]);
});

test('leaves a visit on site overnight when autoCheckoutHour is null', async () => {
  const { getVisit } = await createOpenVisit(null);

  await runJobAt('2027-01-13T12:00Z');

  expect((await getVisit()).status).toBe('checked_in');
});

test('after downtime, closes each visit at the first cutoff after its check-in', async () => {
  const { getVisit, createVisit, admin } = await createOpenVisit();
  testApp.clock.setTime('2027-01-13T14:00Z');
  const laterVisit = await createVisit();

  await runJobAt('2027-01-16T12:00Z');

  expect([await getVisit(), await admin.getVisit(laterVisit.id)]).toMatchObject([
    { checkedOutAt: CUTOFF },
    { checkedOutAt: '2027-01-14T01:00:00.000Z' },
  ]);
});

test.each([null, 23])('a change from hour %s ignores a cutoff that had passed', async (hour) => {
  const { getVisit, admin } = await createOpenVisit(hour);
  testApp.clock.setTime('2027-01-12T02:00Z');
  await admin.request('PATCH', 'settings', { autoCheckoutHour: 20 });

  await runJobAt('2027-01-14T12:00Z');

  expect((await getVisit()).checkedOutAt).toBe('2027-01-13T01:00:00.000Z');
});

test('concurrent runs write one event', async () => {
  const { listSystemEvents } = await createOpenVisit();

  await Promise.all([runJobAt(CUTOFF), runJobAt(CUTOFF), runJobAt(CUTOFF)]);

  expect(await listSystemEvents()).toHaveLength(1);
});

test('closes more visits than one batch holds', async () => {
  const { security, buildWalkIn, orgId } = await createOpenVisit();
  await security.sync(...Array.from({ length: 200 }, () => buildWalkIn()));

  await runJobAt(CUTOFF);

  expect(await testApp.database.visit.count({ where: { orgId, autoCheckedOut: true } })).toBe(201);
});

test('takes no lock for an organization with nothing to close', async () => {
  const { admin } = await createOpenVisit();
  const { changeSeq } = await admin.getChanges();

  await runJobAt('2027-01-11T20:00Z');

  expect((await admin.getChanges()).changeSeq).toBe(changeSeq);
});

test('the change feed returns the closed visit', async () => {
  const { security, visitId } = await createOpenVisit();
  const { changeSeq } = await security.getChanges();

  await runJobAt(CUTOFF);

  expect((await security.getChanges(changeSeq)).visits).toMatchObject([
    { id: visitId, status: 'checked_out' },
  ]);
});

test('runs for a read-only organization', async () => {
  const { getVisit, expireSubscription } = await createOpenVisit();
  await expireSubscription();

  await runJobAt(CUTOFF);

  expect((await getVisit()).status).toBe('checked_out');
});

test('the average duration excludes an auto-checkout', async () => {
  const { admin } = await createOpenVisit();

  await runJobAt(CUTOFF);

  expect((await admin.request('GET', 'analytics')).json()).toMatchObject({
    visitorCount: 1,
    averageDurationSeconds: null,
  });
});

describe('a 17:00 check-out that syncs after the auto-checkout', () => {
  const CHECK_OUT_TIME = '2027-01-11T22:00:00.000Z';

  async function syncLateCheckOut() {
    const { admin, security, buildMutation, visitId } = await createOpenVisit();
    await runJobAt(CUTOFF);
    const payload = { action: 'check_out', fromStatus: 'checked_in' };
    const response = await security.sync(
      buildMutation('visit.transition', visitId, payload, { timestamp: CHECK_OUT_TIME }),
    );
    return { admin, response };
  }

  test('replaces checkedOutAt, with an event', async () => {
    const { response } = await syncLateCheckOut();

    expect(response).toMatchObject({
      visits: [{ status: 'checked_out', checkedOutAt: CHECK_OUT_TIME }],
      events: [{ changedFields: ['checkedOutAt'] }],
    });
  });

  test('counts in the average', async () => {
    const { admin } = await syncLateCheckOut();

    expect((await admin.request('GET', 'analytics')).json().averageDurationSeconds).toBe(8 * 3600);
  });
});
