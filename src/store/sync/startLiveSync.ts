import { AppState } from 'react-native';
import { requireActiveSession, type AppThunk } from '../runtime';
import { connectRealtime } from './connectRealtime';
import { probeServer } from './probeServer';
import { notificationReceived } from './syncSlice';

const POLL_INTERVAL_MS = 30_000;
/** With a connected socket, every tenth poll still runs and catches an event that was lost. */
const CONNECTED_POLL_DIVISOR = 10;

/** Connects every trigger to the one sync task. Returns the function that disconnects them. */
export const startLiveSync = (): AppThunk<() => void> => (dispatch, getState, runtime) => {
  const { session, orgId } = requireActiveSession(runtime, getState());
  const startSync = () => void session.recordSync.run();

  const realtime = connectRealtime({
    apiUrl: runtime.services.apiUrl,
    orgId,
    getAccessToken: session.getAccessToken,
    onSyncNeeded: startSync,
    onNotification: (notification) => dispatch(notificationReceived(notification)),
  });
  session.socket = realtime.socket;

  let pollCount = 0;
  const pollTimer = setInterval(async () => {
    const isPollDue = !realtime.socket.connected || ++pollCount % CONNECTED_POLL_DIVISOR === 0;
    // On a network that passes nothing, the socket still counts as connected for a while.
    if (isPollDue || (await probeServer(runtime.sendPublicRequest))) startSync();
  }, POLL_INTERVAL_MS);
  const unsubscribeConnectivity = runtime.services.connectivity.subscribe(startSync);
  const appStateSubscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && startSync(),
  );
  startSync();

  return () => {
    realtime.close();
    clearInterval(pollTimer);
    unsubscribeConnectivity();
    appStateSubscription.remove();
  };
};
