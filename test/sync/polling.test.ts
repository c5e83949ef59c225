import { startLiveSync } from '../../src/store/sync/startLiveSync';
import { createDeskFixture, waitUntil } from '../support/testDevice';

const POLL_INTERVAL_MS = 30_000;

let stopLiveSync = () => {};

afterEach(() => {
  stopLiveSync();
  jest.restoreAllMocks();
});

/** Live sync with a connected socket. The sync task is a mock, and the test fires the poll timer. */
async function createPollFixture() {
  const { device } = await createDeskFixture();
  const session = device.getSession();
  const runSync = jest.spyOn(session.recordSync, 'run').mockResolvedValue();
  const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
  stopLiveSync = device.store.dispatch(startLiveSync());
  await waitUntil(() => session.socket?.connected === true);
  const [onPollTimer] =
    setIntervalSpy.mock.calls.find(([, intervalMs]) => intervalMs === POLL_INTERVAL_MS) ?? [];
  if (!onPollTimer) throw new Error(`no interval of ${POLL_INTERVAL_MS} ms was started`);

  /** Returns the number of syncs that `intervalCount` intervals start. */
  const advanceIntervals = async (intervalCount: number): Promise<number> => {
    runSync.mockClear();
    for (let index = 0; index < intervalCount; index++) await onPollTimer();
    return runSync.mock.calls.length;
  };
  return { device, session, advanceIntervals };
}

test('without a socket, every 30-second interval starts a sync', async () => {
  const { session, advanceIntervals } = await createPollFixture();
  session.socket?.off().close();

  expect(await advanceIntervals(2)).toBe(2);
});

test('with a socket, only every tenth interval starts a sync', async () => {
  const { advanceIntervals } = await createPollFixture();

  expect([await advanceIntervals(9), await advanceIntervals(1)]).toEqual([0, 1]);
});

test('with a socket that still counts as connected, a failed probe starts a sync', async () => {
  const { device, advanceIntervals } = await createPollFixture();
  const runtime = device.store.dispatch((_dispatch, _getState, extraArgument) => extraArgument);
  jest.spyOn(runtime, 'sendPublicRequest').mockRejectedValue(new Error('timeout'));

  expect(await advanceIntervals(1)).toBe(1);
});
