import { describe, expect, test } from 'vitest';
import { createClient } from '../support/clients.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();

async function createInvitation() {
  const organization = await createTestOrganization(testApp);
  const invited = await createClient(testApp);
  invited.orgId = organization.orgId;
  await invited.request('PATCH', '/me', { displayName: 'Private Name', phone: '+12025550143' });
  const member = (
    await organization.admin.request('POST', 'members', {
      email: invited.email.toUpperCase(),
      role: 'admin',
    })
  ).json();
  return { ...organization, invited, member };
}

describe('an invited person', () => {
  test('receives an email', async () => {
    const { invited } = await createInvitation();

    await testApp.runJobs();

    expect(testApp.emails.find(({ to }) => to === invited.email)?.subject).toBe(
      'Join Northwind Labs on Gatebook',
    );
  });

  test('has no access before accepting', async () => {
    const { invited } = await createInvitation();

    expect((await invited.request('GET', 'settings')).statusCode).toBe(404);
  });

  test('shows the organization only what the admin typed', async () => {
    const { invited, member } = await createInvitation();

    expect(member).toMatchObject({ displayName: invited.email, phone: null });
  });

  test('can be named as host', async () => {
    const { invited, createVisit } = await createInvitation();

    expect((await createVisit({ hostUserId: invited.userId })).hostUserId).toBe(invited.userId);
  });

  test('has access after accepting', async () => {
    const { invited, member } = await createInvitation();

    await invited.request('POST', `/me/invitations/${member.id}/accept`);

    expect((await invited.request('GET', 'settings')).statusCode).toBe(200);
  });

  test('no longer sees an invitation that they declined', async () => {
    const { invited, member } = await createInvitation();

    await invited.request('POST', `/me/invitations/${member.id}/decline`);

    expect((await invited.request('GET', '/me')).json().memberships).toEqual([]);
  });

  test('does not count as a remaining admin', async () => {
    const { admin } = await createInvitation();

    expect(
      (await admin.request('PATCH', `members/${admin.membershipId}`, { role: 'user' })).json().code,
    ).toBe('LAST_ADMIN');
  });
});

test('a deactivated member gets MEMBER_DEACTIVATED on the next request', async () => {
  const { admin, host } = await createTestOrganization(testApp);

  await admin.request('PATCH', `members/${host.membershipId}`, { active: false });

  expect(await host.getChanges()).toMatchObject({ statusCode: 403, code: 'MEMBER_DEACTIVATED' });
});

test('two admins who deactivate each other at once leave one active', async () => {
  const { orgId, admin, addMember } = await createTestOrganization(testApp);
  const secondAdmin = await addMember('admin');

  await Promise.all([
    admin.request('PATCH', `members/${secondAdmin.membershipId}`, { active: false }),
    secondAdmin.request('PATCH', `members/${admin.membershipId}`, { active: false }),
  ]);

  expect(
    await testApp.database.membership.count({ where: { orgId, role: 'admin', active: true } }),
  ).toBe(1);
});

test('a fourth invitation email to one address within an hour is refused', async () => {
  const { admin } = await createTestOrganization(testApp);
  const { id } = (
    await admin.request('POST', 'members', { email: 'new@test.example', role: 'user' })
  ).json();
  const resendInvitation = async () =>
    (await admin.request('POST', `members/${id}/resend-invitation`)).statusCode;

  expect([await resendInvitation(), await resendInvitation(), await resendInvitation()]).toEqual([
    204, 204, 429,
  ]);
});
