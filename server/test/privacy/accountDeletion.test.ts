import { expect, test } from 'vitest';
import { createClient } from '../support/clients.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';
import { findTablesContaining } from './findTablesContaining.ts';

const testApp = await createTestApp();

test("keeps the member's visits", async () => {
  const { admin, host, createVisit } = await createTestOrganization(testApp);
  const visit = await createVisit({ hostUserId: host.userId });

  await host.request('DELETE', '/me');

  expect(await admin.getVisit(visit.id)).toEqual(visit);
});

test("removes the member's name, phone and email", async () => {
  const { addMember } = await createTestOrganization(testApp);
  const member = await addMember('user', { name: 'Zelda Quillfeather' });
  await member.request('PATCH', '/me', { phone: '+12025550198' });

  await member.request('DELETE', '/me');

  expect(
    await findTablesContaining(testApp.database, ['Quillfeather', '2025550198', member.email]),
  ).toEqual([]);
});

test('lists the member as a deleted account', async () => {
  const { admin, host } = await createTestOrganization(testApp);
  const { changeSeq } = await admin.getChanges();

  await host.request('DELETE', '/me');

  expect((await admin.getChanges(changeSeq)).members).toMatchObject([
    { displayName: 'Deleted account', invitedEmail: `${host.userId}@deleted.invalid` },
  ]);
});

test('an admin cannot reactivate the membership', async () => {
  const { admin, host } = await createTestOrganization(testApp);
  await host.request('DELETE', '/me');

  const response = await admin.request('PATCH', `members/${host.membershipId}`, { active: true });

  expect(response.statusCode).toBe(404);
});

test('ends the sessions on other devices', async () => {
  const { host } = await createTestOrganization(testApp);
  const secondDevice = await createClient(testApp, host.email);

  await host.request('DELETE', '/me');

  expect((await secondDevice.request('GET', '/me')).statusCode).toBe(401);
});

test('frees the email for a new account without memberships', async () => {
  const { host } = await createTestOrganization(testApp);
  await host.request('DELETE', '/me');

  const newAccount = await createClient(testApp, host.email);

  expect(newAccount.userId).not.toBe(host.userId);
  expect((await newAccount.request('GET', '/me')).json().memberships).toEqual([]);
});

test('refuses the last admin of an organization with other members', async () => {
  const { admin } = await createTestOrganization(testApp);

  expect((await admin.request('DELETE', '/me')).json().code).toBe('LAST_ADMIN');
});

test('the preview names the organization that needs another admin', async () => {
  const { admin, orgId } = await createTestOrganization(testApp);

  expect((await admin.request('GET', '/me/deletion-preview')).json()).toEqual({
    blockingOrganizations: [{ id: orgId, name: 'Northwind Labs' }],
  });
});

test('lets only one of two admins delete their account at the same time', async () => {
  const { admin, addMember } = await createTestOrganization(testApp);
  const admins = [admin, await addMember('admin')];

  const responses = await Promise.all(admins.map((client) => client.request('DELETE', '/me')));

  expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([204, 409]);
});

test('withdraws open invitations when the only member leaves', async () => {
  const [admin, invited] = [await createClient(testApp), await createClient(testApp)];
  admin.orgId = (await admin.request('POST', '/orgs', { name: 'Solo', timezone: 'UTC' })).json().id;
  await admin.request('POST', 'members', { email: invited.email, role: 'user' });

  await admin.request('DELETE', '/me');

  expect((await invited.request('GET', '/me')).json().memberships).toEqual([]);
});

test('works after the subscription has ended', async () => {
  const { host, expireSubscription } = await createTestOrganization(testApp);
  await expireSubscription();

  expect((await host.request('DELETE', '/me')).statusCode).toBe(204);
});
