import { describe, expect, test } from 'vitest';
import { createTestOrganization } from '../support/testOrganization.ts';
import { buildSubscriptionEvent, createBillingTestApp, getDayInstant } from './support.ts';

const testApp = await createBillingTestApp();
const { clock, sendEvent } = testApp;

describe.each(['expired', 'cancelled'])('with status %s', async (status) => {
  const organization = await createTestOrganization(testApp, { requireHostApproval: true });
  const { orgId, admin, security, host, createVisit, addMember } = organization;
  const onSite = await createVisit();
  const waiting = await createVisit({ hostUserId: host.userId });
  const otherWaiting = await createVisit({ hostUserId: host.userId });
  const expected = await createVisit({ initialStatus: 'expected', expectedAt: getDayInstant(1) });
  const memberPath = `members/${(await addMember('user')).membershipId}`;
  await sendEvent(buildSubscriptionEvent(orgId, status));

  test.each([
    ['registering', () => security.request('POST', 'visits', organization.buildVisitFields())],
    ['checking in', () => security.transitionVisit(expected.id, 'check_in')],
    ['approving', () => host.transitionVisit(otherWaiting.id, 'approve')],
    [
      'editing a visit',
      () => security.request('PATCH', `visits/${onSite.id}`, { company: 'Acme' }),
    ],
    ['creating a department', () => admin.request('POST', 'departments', { name: 'Sales' })],
    ['changing settings', () => admin.request('PATCH', 'settings', { name: 'Acme' })],
    ['changing a role', () => admin.request('PATCH', memberPath, { role: 'admin' })],
  ])('refuses %s', async (_, sendRequest) => {
    expect((await sendRequest()).json().code).toBe('SUBSCRIPTION_READ_ONLY');
  });

  test.each([
    ['reading history', () => security.request('GET', 'visits')],
    ['reading analytics', () => admin.request('GET', 'analytics')],
    ['checking out', () => security.transitionVisit(onSite.id, 'check_out')],
    ['declining', () => host.transitionVisit(waiting.id, 'decline')],
    ['deactivating a member', () => admin.request('PATCH', memberPath, { active: false })],
    ['managing the plan', () => admin.request('POST', 'subscription/checkout')],
    ['editing the profile', () => host.request('PATCH', '/me', { displayName: 'Anika S' })],
  ])('allows %s', async (_, sendRequest) => {
    expect((await sendRequest()).statusCode).toBe(200);
  });
});

test('past_due allows registration for exactly 7 days', async () => {
  const { orgId, security, buildWalkIn } = await createTestOrganization(testApp);
  await sendEvent(buildSubscriptionEvent(orgId, 'past_due'));
  clock.setTime(getDayInstant(7));
  const timestamp = new Date(Date.parse(getDayInstant(7)) - 1).toISOString();

  const { results } = await security.sync(buildWalkIn({}, { timestamp }), buildWalkIn());

  expect(results).toMatchObject([{ status: 'applied' }, { code: 'SUBSCRIPTION_READ_ONLY' }]);
});

test('a trial past trialEndsAt reads as expired', async () => {
  const { orgId, admin } = await createTestOrganization(testApp);
  const subscription = { plan: 'Trial', status: 'trialing', trialEndsAt: getDayInstant(14) };
  await sendEvent({ ...buildSubscriptionEvent(orgId, 'trialing'), subscription });

  clock.setTime(getDayInstant(14));

  expect((await admin.request('GET', 'subscription')).json().status).toBe('expired');
});

test('a registration queued before expiry is accepted after it', async () => {
  const { orgId, security, buildWalkIn } = await createTestOrganization(testApp);
  const queuedWalkIn = buildWalkIn();
  clock.setTime(getDayInstant(2));
  await sendEvent(buildSubscriptionEvent(orgId, 'expired', getDayInstant(1)));

  expect((await security.sync(queuedWalkIn)).results[0].status).toBe('applied');
});

test('renewal allows registration again', async () => {
  const { orgId, security, buildWalkIn } = await createTestOrganization(testApp);
  await sendEvent(buildSubscriptionEvent(orgId, 'expired', getDayInstant(-1)));

  await sendEvent(buildSubscriptionEvent(orgId, 'active'));

  expect((await security.sync(buildWalkIn())).results[0].status).toBe('applied');
});
