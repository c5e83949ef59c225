import type { AxiosRequestConfig } from 'axios';
import { updateSyncState } from '../../src/store/database/syncStateTable';
import { closeSession, flushQueues } from '../../src/store/session/closeSession';
import { activateOrganization, refreshProfile } from '../../src/store/session/profileThunks';
import { createTestOrganization, runSql } from '../support/apiFixtures';
import { PHOTO_BASE64 } from '../support/photoFixture';
import { createDeskFixture, waitUntil, type TestDevice } from '../support/testDevice';

/** A desk that registered three visitors offline. */
async function createQueueFixture() {
  const fixture = await createDeskFixture();
  const { device } = fixture;
  await device.setNetwork('offline');
  for (const name of ['Inés Díaz', 'Łukasz Nowak', 'Niamh O’Dea'])
    await device.registerVisitor({ name });
  return fixture;
}

async function reconnectUntilSignedOut(device: TestDevice) {
  await device.setNetwork('online');
  await waitUntil(() => device.store.getState().session.status === 'signed_out');
  return device.store.getState().session;
}

test('a cold start without a network keeps the session and the visits', async () => {
  const { device } = await createQueueFixture();

  await device.restartApp();
  await device.syncQueues();

  expect(device.store.getState().session.status).toBe('signed_in');
  expect(await device.listVisits()).toHaveLength(3);
});

test('after a 401, three queued changes sync when the same user signs in', async () => {
  const { device, security, listServerVisits } = await createQueueFixture();
  await runSql('DELETE FROM sessions WHERE "userId" = $1', [security.userId]);
  expect(await reconnectUntilSignedOut(device)).toMatchObject({
    signOutReason: 'session_expired',
    unsentEmails: [security.email],
  });

  await device.signIn(security);

  expect(await listServerVisits()).toHaveLength(3);
});

test('a deactivation signs out, and the queue syncs after reactivation', async () => {
  const { device, admin, security, listServerVisits } = await createQueueFixture();
  await admin.request('PATCH', `members/${security.membershipId}`, { active: false });
  expect(await reconnectUntilSignedOut(device)).toMatchObject({ signOutReason: 'deactivated' });

  await admin.request('PATCH', `members/${security.membershipId}`, { active: true });
  await device.signIn(security);

  expect(await listServerVisits()).toHaveLength(3);
});

test("a deactivation deletes the organization's cached visits", async () => {
  const { device, admin, security, createVisit } = await createDeskFixture();
  await createVisit();
  await device.setNetwork('online');
  await admin.request('PATCH', `members/${security.membershipId}`, { active: false });
  await reconnectUntilSignedOut(device);

  await device.signIn(security);

  expect(await device.listVisits()).toEqual([]);
});

test("guard B neither sees nor sends guard A's queue", async () => {
  const { device, admin: guardB, listServerVisits } = await createQueueFixture();
  await device.store.dispatch(closeSession('requested'));
  device.network.setMode('online');

  await device.signIn(guardB);

  expect([await device.listVisits(), await listServerVisits()]).toEqual([[], []]);
});

test("guard A's queue syncs as guard A when they return", async () => {
  const { device, security: guardA, admin: guardB, listServerVisits } = await createQueueFixture();
  await device.store.dispatch(closeSession('requested'));
  device.network.setMode('online');
  await device.signIn(guardB);
  await device.store.dispatch(closeSession('requested'));

  await device.signIn(guardA);

  expect(await listServerVisits()).toMatchObject(Array(3).fill({ createdBy: guardA.userId }));
});

test('sign-out sends both queues first', async () => {
  const { device } = await createQueueFixture();
  await device.registerVisitor({}, PHOTO_BASE64);
  device.network.setMode('online');

  expect(await device.store.dispatch(flushQueues())).toEqual({ unsentCount: 0, isOffline: false });
});

test('after an offline switch, the queue syncs to its own organization', async () => {
  const { device, security, listServerVisits } = await createDeskFixture();
  const other = await createTestOrganization({ name: 'Halden Robotics' });
  await other.addMember({ ...security }, 'security');
  await other.createVisit({ name: 'Inés Díaz' });
  await device.store.dispatch(refreshProfile());
  await device.syncQueues();
  await device.setNetwork('offline');
  await device.registerVisitor({ name: 'Łukasz Nowak' });

  await device.store.dispatch(activateOrganization(other.orgId));
  expect(await device.listVisits(other.orgId)).toMatchObject([{ name: 'Inés Díaz' }]);
  await device.setNetwork('online');

  expect(await listServerVisits()).toMatchObject([{ name: 'Łukasz Nowak' }]);
});

test("Sign-in does not announce a deleted account's unsent changes", async () => {
  const { device } = await createQueueFixture();

  await device.store.dispatch(closeSession('account_deleted'));

  expect(device.store.getState().session.unsentEmails).toEqual([]);
});

test('sign-out completes when the keychain cannot be read', async () => {
  const { device } = await createDeskFixture();
  jest.spyOn(device.services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('locked'));

  await device.store.dispatch(closeSession('requested')).catch(() => {});

  expect(device.store.getState().session.status).toBe('signed_out');
});

test("a check-in is sent between the history pages of another organization's first sync", async () => {
  const { device, security } = await createDeskFixture();
  const other = await createTestOrganization({ name: 'Halden Robotics' });
  await other.addMember({ ...security }, 'security');
  await device.store.dispatch(refreshProfile());
  await device.syncQueues();
  const session = device.getSession();
  await session.database.write((sql) =>
    updateSyncState(sql, other.orgId, { historyCursor: 'first', lastSyncAt: null }),
  );
  const { sendRequest } = session;
  const queueLengths: number[] = [];
  session.sendRequest = async <Result>(config: AxiosRequestConfig) => {
    if (config.url !== '/changes/history') return sendRequest<Result>(config);
    const isFirstPage = config.params.cursor === 'first';
    if (isFirstPage) await device.registerVisitor();
    queueLengths.push((await device.listMutations()).length);
    return { visits: [], historyCursor: isFirstPage ? 'second' : null } as Result;
  };

  await device.syncQueues();
  await waitUntil(() => queueLengths.length === 2);

  expect(queueLengths).toEqual([1, 0]);
});
