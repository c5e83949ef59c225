import { FailureError } from '../../src/shared/api/failures';
import { DAY_MS, MINUTE_MS } from '../../src/shared/utils/time';
import { startLiveSync } from '../../src/store/sync/startLiveSync';
import { selectIsOffline } from '../../src/store/sync/syncSlice';
import { submitMutation } from '../../src/store/sync/syncThunks';
import { createDeskFixture, waitUntil } from '../support/testDevice';

test('a captive portal counts as offline, and the queue is kept', async () => {
  const { device } = await createDeskFixture();
  device.network.setMode('captive_portal');

  await device.registerVisitor();
  await device.syncQueues();

  expect(selectIsOffline(device.store.getState())).toBe(true);
  expect(await device.listVisits()).toMatchObject([
    { provisionalBadge: 'T1-1', syncState: 'local' },
  ]);
});

test('a network that passes nothing counts as offline before the request times out', async () => {
  const { device } = await createDeskFixture();
  device.network.setMode('silent');

  await device.registerVisitor();
  await waitUntil(() => selectIsOffline(device.store.getState()));

  expect(device.store.getState().sync.isSyncing).toBe(true);
  expect(await device.listVisits()).toMatchObject([{ provisionalBadge: 'T1-1' }]);
  device.network.setMode('offline');
});

test('the queue is sent without any trigger once the network returns', async () => {
  const { device, listServerVisits } = await createDeskFixture();
  device.network.setMode('offline');
  await device.registerVisitor();
  await device.syncQueues();

  device.network.setMode('online');
  await waitUntil(async () => (await device.listMutations()).length === 0);

  expect(await listServerVisits()).toMatchObject([{ provisionalBadge: 'T1-1', badgeNo: 1 }]);
});

test('a batch that exceeds a body size limit is sent in parts', async () => {
  const { device, listServerVisits } = await createDeskFixture();
  await device.setNetwork('offline');
  for (let index = 0; index < 3; index++) await device.registerVisitor();
  device.interceptRequests(({ data }) => {
    if (data?.mutations?.length > 1)
      throw new FailureError({ code: 'PAYLOAD_TOO_LARGE', message: 'status 413' });
  });

  await device.setNetwork('online');

  expect(await listServerVisits()).toHaveLength(3);
});

describe('timestamps', () => {
  test('follow the server when the device clock is a day slow', async () => {
    const { device } = await createDeskFixture({ getDeviceTime: () => Date.now() - DAY_MS });
    await device.setNetwork('offline');

    await device.registerVisitor();

    const [queued] = await device.listMutations();
    expect(Math.abs(Date.parse(queued?.mutation.timestamp ?? '') - Date.now())).toBeLessThan(
      5 * MINUTE_MS,
    );
  });

  test('do not go back when the device clock does', async () => {
    const { device } = await createDeskFixture();
    await device.setNetwork('offline');
    await device.registerVisitor();

    device.services.getDeviceTime = () => Date.now() - DAY_MS;
    await device.registerVisitor();

    const [first, second] = await device.listMutations();
    expect(second?.mutation.timestamp).toBe(first?.mutation.timestamp);
  });
});

describe('with live sync', () => {
  let stopLiveSync = () => {};
  afterEach(() => stopLiveSync());

  async function createLiveFixture() {
    const fixture = await createDeskFixture();
    const { device, admin, createVisit } = fixture;
    const { id: visitId } = await createVisit();
    stopLiveSync = device.store.dispatch(startLiveSync());
    await waitUntil(() => device.getSession().socket?.connected === true);
    await device.syncQueues();
    const sendRequest = jest.spyOn(device.getSession(), 'sendRequest');

    async function sendMessage() {
      await device.store.dispatch(
        submitMutation({ type: 'message.create', visitId, payload: { body: 'On my way' } }),
      );
      await device.syncQueues();
      return {
        messages: (await admin.request('GET', `visits/${visitId}/messages`)).items,
        syncRequestCount: sendRequest.mock.calls.filter(([{ url }]) => url === '/sync').length,
      };
    }
    return { ...fixture, sendMessage };
  }

  test('a message is sent through the socket', async () => {
    const { sendMessage } = await createLiveFixture();

    expect(await sendMessage()).toMatchObject({
      messages: [{ body: 'On my way' }],
      syncRequestCount: 0,
    });
  });

  test('a message whose acknowledgement is lost falls back to /sync and is stored once', async () => {
    const { device, sendMessage } = await createLiveFixture();
    const { socket } = device.getSession();
    if (!socket) throw new Error('session.socket is undefined');
    const emitWithAck = socket.emitWithAck.bind(socket);
    socket.emitWithAck = (...args) =>
      emitWithAck(...args).then(() => Promise.reject(new Error('operation has timed out')));

    expect(await sendMessage()).toMatchObject({
      messages: [{ body: 'On my way' }],
      syncRequestCount: 1,
    });
  });

  test('a dropped socket reconnects, and the device pulls what it missed', async () => {
    const { device, createVisit } = await createLiveFixture();
    await device.setNetwork('offline');
    await createVisit();

    device.network.setMode('online');
    await waitUntil(() => device.getSession().socket?.connected === true);
    await waitUntil(async () => (await device.listVisits()).length === 2);

    expect(await device.listVisits()).toHaveLength(2);
  });
});
