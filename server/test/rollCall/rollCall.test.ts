import { expect, test } from 'vitest';
import { createTestApp } from '../support/testApp.ts';
import { createRollCallFixture, getInstant } from './createRollCallFixture.ts';

const testApp = await createTestApp();

test('lists the visitors on site and waiting, and not the expected ones', async () => {
  const { security, createVisit, visit, rollCall } = await createRollCallFixture(testApp, {
    requireHostApproval: true,
  });
  const onSiteVisit = await createVisit();
  await createVisit({ initialStatus: 'expected', expectedAt: getInstant(400) });

  const { rollCalls } = await security.sync(rollCall.start(300));

  expect(rollCalls[0].visitIds.sort()).toEqual([visit.id, onSiteVisit.id].sort());
});

test('the report includes a visitor admitted during the roll call', async () => {
  const { security, createVisit, rollCall } = await createRollCallFixture(testApp);
  await security.sync(rollCall.start(1));
  const lateVisit = await createVisit();

  const { rollCalls } = await security.sync(rollCall.end(300));

  expect(rollCalls[0].visitIds).toContain(lateVisit.id);
});

test('the report omits a visitor admitted after an offline end', async () => {
  const { security, createVisit, visit, rollCall } = await createRollCallFixture(testApp);
  await createVisit();

  const { rollCalls } = await security.sync(rollCall.start(1), rollCall.end(10));

  expect(rollCalls[0].visitIds).toEqual([visit.id]);
});

test('the report holds the marks and takes the names from the visits', async () => {
  const { security, visit, rollCall } = await createRollCallFixture(testApp);
  await security.sync(rollCall.start(1), rollCall.mark(2, visit.id), rollCall.end(3));

  const response = await security.request('GET', `roll-calls/${rollCall.rollCallId}`);

  expect(response.json()).toMatchObject({
    rollCall: { endedAt: getInstant(3), marks: { [visit.id]: { isSafe: true } } },
    visits: [{ name: 'Tomás Herrera' }],
  });
});

test('changes no visit', async () => {
  const { security, visit, rollCall } = await createRollCallFixture(testApp);

  await security.sync(rollCall.start(1), rollCall.mark(2, visit.id), rollCall.end(3));

  expect(await security.getVisit(visit.id)).toEqual(visit);
});

test('notifies a host once, however many visitors they have', async () => {
  const fixture = await createRollCallFixture(testApp);
  await fixture.createVisit({ hostUserId: fixture.host.userId });

  await fixture.security.sync(fixture.rollCall.start(300));

  expect(await fixture.countHostNotifications()).toBe(1);
});

test('does not notify hosts of a roll call that ended offline', async () => {
  const { security, rollCall, countHostNotifications } = await createRollCallFixture(testApp);

  await security.sync(rollCall.start(1), rollCall.end(10));

  expect(await countHostNotifications()).toBe(0);
});

test('reaches another desk through the change feed', async () => {
  const { security, admin, rollCall } = await createRollCallFixture(testApp);
  const { changeSeq } = await admin.getChanges();

  await security.sync(rollCall.start(1));

  expect((await admin.getChanges(changeSeq)).desk.rollCalls).toMatchObject([
    { id: rollCall.rollCallId, endedAt: null },
  ]);
});

test('works after the subscription has ended', async () => {
  const { security, orgId, rollCall } = await createRollCallFixture(testApp);
  await testApp.database.subscription.update({
    where: { orgId },
    data: { status: 'trialing', trialEndsAt: getInstant(-1) },
  });

  expect((await security.sync(rollCall.start(1))).results).toMatchObject([{ status: 'applied' }]);
});

test('role user cannot start one, and the response holds none', async () => {
  const { security, host, rollCall } = await createRollCallFixture(testApp);
  await security.sync(rollCall.start(1));

  expect(await host.sync(rollCall.start(2))).toMatchObject({
    results: [{ code: 'FORBIDDEN' }],
    rollCalls: [],
  });
});

test("rejects a mark for another organization's roll call", async () => {
  const { security, visit, rollCall } = await createRollCallFixture(testApp);
  await security.sync(rollCall.start(1));
  const foreignMember = (await createRollCallFixture(testApp)).security;

  const { results } = await foreignMember.sync(rollCall.mark(2, visit.id));

  expect(results).toMatchObject([{ code: 'NOT_FOUND' }]);
});
