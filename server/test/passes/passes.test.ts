import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { SENDER_RATE_LIMIT, VISIT_RATE_LIMIT } from '../../src/modules/passes/requestPassEmail.ts';
import { createEmailAddress } from '../support/clients.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();
const { security, host, addMember, createVisit } = await createTestOrganization(testApp);

async function createPass(fields: object = {}, sender = host) {
  const visit = await createVisit(
    { initialStatus: 'expected', expectedAt: '2077-01-12T19:00:00.000Z', ...fields },
    sender,
  );
  const email = createEmailAddress();
  return {
    visit,
    email,
    requestEmail: (client = sender) =>
      client.request('POST', `visits/${visit.id}/pass-email`, { email }),
    async deliverEmail() {
      await testApp.runJobs();
      return testApp.emails.find(({ to }) => to === email);
    },
  };
}

test('the email shows the QR code inline', async () => {
  const { requestEmail, deliverEmail } = await createPass();

  await requestEmail();

  const email = await deliverEmail();
  expect(email?.html).toContain(`src="cid:${email?.attachments?.[0]?.cid}"`);
});

test("the email states the host and the time in the organization's time zone", async () => {
  const { requestEmail, deliverEmail } = await createPass();

  await requestEmail();

  expect((await deliverEmail())?.text).toContain(
    'When: Tuesday 12 January 2077 at 14:00 EST\nHost: Anika Shah',
  );
});

test('the email names no host whose account is deleted', async () => {
  const formerHost = await addMember('user');
  const { requestEmail, deliverEmail } = await createPass(
    { hostUserId: formerHost.userId },
    security,
  );
  await formerHost.request('DELETE', '/me');

  await requestEmail();

  expect((await deliverEmail())?.text).not.toContain('Host:');
});

test('the calendar attachment starts at expectedAt', async () => {
  const { requestEmail, deliverEmail } = await createPass();

  await requestEmail();

  expect((await deliverEmail())?.attachments?.[1]).toMatchObject({
    filename: 'visit.ics',
    content: expect.stringContaining('DTSTART:20770112T190000Z'),
  });
});

test('a visit without expectedAt has no calendar attachment', async () => {
  const { requestEmail, deliverEmail } = await createPass({ expectedAt: null });

  await requestEmail();

  expect((await deliverEmail())?.attachments).toMatchObject([{ filename: 'pass.png' }]);
});

test('markup in a name stays text in the email', async () => {
  const { requestEmail, deliverEmail } = await createPass({ name: 'Eve <b>&"' });

  await requestEmail();

  expect((await deliverEmail())?.html).toContain('Eve &lt;b&gt;&amp;&quot;');
});

test('the address is stored as visitorEmail', async () => {
  const { visit, email, requestEmail } = await createPass();

  await requestEmail();

  expect((await host.getVisit(visit.id)).visitorEmail).toBe(email);
});

test('no email is sent for a visit that is cancelled before the job runs', async () => {
  const { visit, requestEmail, deliverEmail } = await createPass();
  await requestEmail();

  await host.transitionVisit(visit.id, 'cancel');

  expect(await deliverEmail()).toBeUndefined();
});

test('the pass of a checked-in visit cannot be sent', async () => {
  const { visit, requestEmail } = await createPass();
  await security.transitionVisit(visit.id, 'check_in');

  expect((await requestEmail()).json().code).toBe('INVALID_TRANSITION');
});

test("a host cannot send another host's pass", async () => {
  const { requestEmail } = await createPass();

  expect((await requestEmail(await addMember('user'))).statusCode).toBe(404);
});

test('emails for one visit are rate limited', async () => {
  const { requestEmail } = await createPass();
  for (let count = 0; count < VISIT_RATE_LIMIT.maxCount; count++) await requestEmail();

  expect((await requestEmail()).json().code).toBe('RATE_LIMITED');
});

test('emails from one sender are rate limited across visits', async () => {
  const sender = await addMember('user');
  await (await createPass({}, sender)).requestEmail();
  await testApp.database.$executeRaw`
    UPDATE rate_limits SET "requestCount" = ${SENDER_RATE_LIMIT.maxCount}
    WHERE key = ${`${SENDER_RATE_LIMIT.name}:${sender.userId}`}`;
  const { requestEmail } = await createPass({}, sender);

  expect((await requestEmail()).json().code).toBe('RATE_LIMITED');
});

test('the desk finds a visit by the passToken that the device made', async () => {
  const passToken = randomUUID();
  const { visit } = await createPass({ passToken });

  expect((await security.request('GET', `passes/${passToken}`)).json().id).toBe(visit.id);
});

test("another organization's passToken is not found", async () => {
  const { visit } = await createPass();
  const foreignMember = (await createTestOrganization(testApp)).security;

  expect((await foreignMember.request('GET', `passes/${visit.passToken}`)).statusCode).toBe(404);
});
