import { describe, expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/time.ts';
import { createClient, createEmailAddress } from '../support/clients.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';
import { listHostEmails, listTemplates, registerDevice } from './support.ts';

const testApp = await createTestApp();
const { push, clock, runJobs } = testApp;
const appWithoutGateway = await createTestApp({ services: { pushService: null } });

/** The host has one push device. */
async function createPushOrganization() {
  const organization = await createTestOrganization(testApp);
  const { host, createVisit } = organization;
  return {
    ...organization,
    token: await registerDevice(host),
    async deliverArrival() {
      const visit = await createVisit({ hostUserId: host.userId, company: 'Apex Audit' });
      await runJobs();
      return visit;
    },
  };
}

describe('push', () => {
  test('an arrival is pushed with its visit and the unread count', async () => {
    const { host, orgId, deliverArrival } = await createPushOrganization();

    const visit = await deliverArrival();

    expect(push.listPushes(host.userId)).toMatchObject([
      {
        title: 'Tomás Herrera has arrived',
        body: 'Apex Audit · 10:00 · Northwind Labs',
        badge: 1,
        target: { orgId, visitId: visit.id },
      },
    ]);
  });

  test('a visit that ended before its sync is pushed to nobody', async () => {
    const { host, security, addMember, departmentId, buildWalkIn, buildMutation } =
      await createPushOrganization();
    const colleague = await addMember('user', { departmentId });
    await registerDevice(colleague);
    const walkIn = buildWalkIn({ hostUserId: host.userId });

    await security.sync(
      walkIn,
      buildMutation('visit.transition', walkIn.visitId, { action: 'check_out' }),
    );
    await runJobs();

    expect([host, colleague].flatMap(({ userId }) => push.listPushes(userId))).toEqual([]);
  });

  test('a failed push leaves the in-app notification', async () => {
    const { host, token, deliverArrival } = await createPushOrganization();
    push.setResult(token, new Error('gateway is unavailable'));

    await deliverArrival();

    expect(await listTemplates(host)).toEqual(['visitor_arrived']);
  });

  test('a retry reaches only the recipient whose push failed', async () => {
    const { host, token, addMember, departmentId, deliverArrival } = await createPushOrganization();
    const colleague = await addMember('user', { departmentId });
    await registerDevice(colleague);
    push.setResult(token, new Error('gateway is unavailable'));
    await deliverArrival();

    push.setResult(token, 'sent');
    await runJobs();

    expect([host, colleague].map(({ userId }) => push.listPushes(userId).length)).toEqual([1, 1]);
  });

  test('a push is no longer retried after an hour', async () => {
    const { host, token, deliverArrival } = await createPushOrganization();
    push.setResult(token, new Error('gateway is unavailable'));
    await deliverArrival();

    push.setResult(token, 'sent');
    clock.advance(61 * MINUTE_MS);
    await runJobs();

    expect(push.listPushes(host.userId)).toEqual([]);
  });

  test('a token that the gateway reports as invalid is removed', async () => {
    const { token, deliverArrival } = await createPushOrganization();
    push.setResult(token, 'invalid_token');

    await deliverArrival();

    expect(await testApp.database.pushDevice.count({ where: { token } })).toBe(0);
  });

  test('the next user who registers a token takes it from the previous one', async () => {
    const { host, admin, token, deliverArrival } = await createPushOrganization();

    await registerDevice(admin, token);
    await deliverArrival();

    expect(push.listPushes(host.userId)).toEqual([]);
  });

  test("a new token replaces the same device's previous one", async () => {
    const { host, deliverArrival } = await createPushOrganization();

    const token = await registerDevice(host);
    await deliverArrival();

    expect(push.listPushes(host.userId)).toMatchObject([{ token }]);
  });

  test("sign-out removes that device's token and keeps the others", async () => {
    const { host, deliverArrival } = await createPushOrganization();
    const token = await registerDevice(await createClient(testApp, host.email));

    await host.request('POST', '/auth/sign-out', { refreshToken: host.refreshToken });
    await deliverArrival();

    expect(push.listPushes(host.userId)).toMatchObject([{ token }]);
  });
});

describe('email', () => {
  test.each([
    { result: 'sent', emailCount: 0 },
    { result: 'invalid_token', emailCount: 1 },
    { result: 'platform_disabled', emailCount: 1 },
  ] as const)('push result $result sends $emailCount emails', async ({ result, emailCount }) => {
    const { host, token, deliverArrival } = await createPushOrganization();
    push.setResult(token, result);

    await deliverArrival();

    expect(listHostEmails(testApp, host.email)).toHaveLength(emailCount);
  });

  test('a host who withdrew their token gets an email', async () => {
    const { host, deliverArrival } = await createPushOrganization();

    await host.request('DELETE', '/me/push-device');
    await deliverArrival();

    expect(listHostEmails(testApp, host.email)).toHaveLength(1);
  });

  test('a host with a token gets an email when pushService is null', async () => {
    const { host, createVisit } = await createTestOrganization(appWithoutGateway);
    await registerDevice(host);

    await createVisit({ hostUserId: host.userId });
    await appWithoutGateway.runJobs();

    expect(listHostEmails(appWithoutGateway, host.email)).toHaveLength(1);
  });

  test('an invited host is asked for approval by email', async () => {
    const { admin, createVisit } = await createTestOrganization(testApp, {
      requireHostApproval: true,
    });
    const email = createEmailAddress();
    const { userId } = (await admin.request('POST', 'members', { email, role: 'user' })).json();

    await createVisit({ hostUserId: userId });
    await runJobs();

    expect(listHostEmails(testApp, email)).toMatchObject([
      {
        subject: 'Tomás Herrera is waiting for you',
        text: expect.stringContaining(`sign in as ${email}`),
      },
    ]);
  });

  test("a late sync states the real arrival in the organization's time zone", async () => {
    const { host, security, buildWalkIn } = await createTestOrganization(testApp);
    const walkIn = buildWalkIn({ hostUserId: host.userId });
    clock.setTime('2077-01-12T14:00:00Z');

    await security.sync(walkIn);
    await runJobs();

    expect(listHostEmails(testApp, host.email)[0]?.text).toMatch(/Arrived: Mon,? 11 Jan.*10:00/);
  });
});

test('notificationsOn false stops push and email, and keeps the in-app notification', async () => {
  const { host, deliverArrival } = await createPushOrganization();
  await host.request('PATCH', '/me', { notificationsOn: false });

  await deliverArrival();

  expect({
    pushes: push.listPushes(host.userId),
    emails: listHostEmails(testApp, host.email),
    templates: await listTemplates(host),
  }).toEqual({ pushes: [], emails: [], templates: ['visitor_arrived'] });
});
