import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';
import { listTemplates, registerDevice } from './support.ts';

const testApp = await createTestApp();

/** `member` has role security and is in the visit's department, so their notification names the visitor. */
async function createNotifiedMember() {
  const organization = await createTestOrganization(testApp);
  const { admin, addMember, departmentId, createVisit } = organization;
  const member = await addMember('security', { departmentId });
  await createVisit();
  const changeRole = (role: string) =>
    admin.request('PATCH', `members/${member.membershipId}`, { role });
  return { ...organization, member, changeRole };
}

test('a demotion to user deletes the notifications of visits that they may not see', async () => {
  const { member, changeRole } = await createNotifiedMember();

  await changeRole('user');

  expect(await member.getChanges()).toMatchObject({ notifications: [], unreadCount: 0 });
});

test('a demotion by import deletes them too', async () => {
  const { admin, member } = await createNotifiedMember();

  await admin.uploadFile('member-import', 'file', Buffer.from(`Email,Role\n${member.email},user`));

  expect(await listTemplates(member)).toEqual([]);
});

test('a demotion keeps the notifications of visits that they host', async () => {
  const { member, createVisit, changeRole } = await createNotifiedMember();
  const { id: visitId } = await createVisit({ hostUserId: member.userId });

  await changeRole('user');

  expect(await member.getItems('notifications')).toMatchObject([{ visitId }]);
});

test('a change to another desk role keeps every notification', async () => {
  const { member, changeRole } = await createNotifiedMember();

  await changeRole('admin');

  expect(await listTemplates(member)).toEqual(['visitor_arrived']);
});

test('a demotion stops a queued push of a watchlist match', async () => {
  const { admin, security, addMember, buildMutation } = await createTestOrganization(testApp);
  const formerAdmin = await addMember('admin');
  await registerDevice(formerAdmin);
  const id = randomUUID();
  const decision = { visitId: id, entryIds: [id], decision: 'refused' };
  await security.sync(buildMutation('watchlist.decide', null, decision));

  await admin.request('PATCH', `members/${formerAdmin.membershipId}`, { role: 'user' });
  await testApp.runJobs();

  expect(testApp.push.listPushes(formerAdmin.userId)).toEqual([]);
});
