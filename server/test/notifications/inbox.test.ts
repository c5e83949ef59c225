import { expect, test } from 'vitest';
import { connectSocket } from '../support/sockets.ts';
import { createTestApp } from '../support/testApp.ts';
import { createTestOrganization } from '../support/testOrganization.ts';

const testApp = await createTestApp();
const apiUrl = await testApp.listen();

/** The host has three unread notifications: an arrival, a message and a status change. */
async function createInbox() {
  const organization = await createTestOrganization(testApp);
  const { host, security, createVisit } = organization;
  const visit = await createVisit({ hostUserId: host.userId });
  testApp.clock.advance(1000);
  await security.request('POST', `visits/${visit.id}/messages`, { body: 'In the lobby' });
  testApp.clock.advance(1000);
  await security.transitionVisit(visit.id, 'check_out');
  const { notifications, changeSeq } = await host.getChanges();
  const latestId: string = notifications[0].id;
  return { ...organization, changeSeq, latestId, latestPath: `notifications/${latestId}` };
}

test.each([
  { filter: 'all', expected: ['status', 'message', 'arrival'] },
  { filter: 'unread', expected: ['message', 'arrival'] },
  { filter: 'arrivals', expected: ['arrival'] },
  { filter: 'messages', expected: ['message'] },
  { filter: 'status', expected: ['status'] },
])('filter $filter lists $expected', async ({ filter, expected }) => {
  const { host, latestPath } = await createInbox();
  await host.request('PATCH', latestPath, { read: true });

  const items = await host.getItems(`notifications?filter=${filter}`);

  expect(items).toMatchObject(expected.map((kind) => ({ kind })));
});

test('pages list each notification once when they share one createdAt', async () => {
  const { host, security, buildWalkIn } = await createTestOrganization(testApp);
  await security.sync(
    ...Array.from({ length: 55 }, () => buildWalkIn({ hostUserId: host.userId })),
  );

  const firstPage = (await host.request('GET', 'notifications')).json();
  const secondItems = await host.getItems(`notifications?cursor=${firstPage.nextCursor}`);

  expect(new Set([...firstPage.items, ...secondItems].map(({ id }) => id)).size).toBe(55);
});

test('mark all read reaches the change feed with unreadCount 0', async () => {
  const { host, changeSeq } = await createInbox();

  await host.request('POST', 'notifications/mark-all-read');

  expect(await host.getChanges(changeSeq)).toMatchObject({
    unreadCount: 0,
    notifications: [{ read: true }, { read: true }, { read: true }],
  });
});

test('a deletion reaches the change feed as a removal', async () => {
  const { host, changeSeq, latestId, latestPath } = await createInbox();

  await host.request('DELETE', latestPath);

  expect(await host.getChanges(changeSeq)).toMatchObject({
    unreadCount: 2,
    removedNotificationIds: [latestId],
  });
});

test("marking read tells the member's other devices to sync", async () => {
  const { host, latestPath } = await createInbox();
  const { events } = await connectSocket(apiUrl, host);

  await host.request('PATCH', latestPath, { read: true });

  await expect.poll(() => events.map(({ name }) => name)).toContain('org:changed');
});

test.each(['PATCH', 'DELETE'] as const)(
  "%s of another member's notification is a 404",
  async (method) => {
    const { admin, latestPath } = await createInbox();

    const response = await admin.request(method, latestPath, { read: true });

    expect(response.statusCode).toBe(404);
  },
);

test('mark all read works after the subscription has ended', async () => {
  const { host, expireSubscription } = await createInbox();
  await expireSubscription();

  const response = await host.request('POST', 'notifications/mark-all-read');

  expect(response.statusCode).toBe(204);
});

test.each(['approve', 'decline'])('%s marks the approval request as read', async (action) => {
  const { host, createVisit } = await createTestOrganization(testApp, {
    requireHostApproval: true,
  });
  const { id } = await createVisit({ hostUserId: host.userId });
  const { changeSeq } = await host.getChanges();

  await host.transitionVisit(id, action);

  expect(await host.getChanges(changeSeq)).toMatchObject({
    unreadCount: 0,
    notifications: [{ kind: 'approval_needed', read: true }],
  });
});
