import { io } from 'socket.io-client';
import type { Notification } from '../../shared/api/types';

interface RealtimeOptions {
  apiUrl: string;
  orgId: string;
  getAccessToken(): string;
  /** Something may have changed, or the connection's state did. */
  onSyncNeeded(): void;
  onNotification(notification: Notification): void;
}

const RECONNECT_DELAY_MS = 2000;

/** Events only trigger a sync: the change feed is the one way that records reach the device. */
export function connectRealtime({
  apiUrl,
  orgId,
  getAccessToken,
  onSyncNeeded,
  onNotification,
}: RealtimeOptions) {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    auth: (sendAuth) => sendAuth({ token: getAccessToken(), orgId }),
  });
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO reconnects by itself unless the server refused or closed the socket. The sync in
  // between refreshes an expired access token, or detects that access has ended.
  function handleServerRefusal(): void {
    onSyncNeeded();
    reconnectTimer = setTimeout(() => socket.connect(), RECONNECT_DELAY_MS);
  }

  socket.onAny(onSyncNeeded);
  socket.on('connect', onSyncNeeded);
  socket.on('notification:new', onNotification);
  socket.on('disconnect', () => (socket.active ? onSyncNeeded() : handleServerRefusal()));
  socket.on('connect_error', () => {
    if (!socket.active) handleServerRefusal();
  });

  return {
    socket,
    close(): void {
      clearTimeout(reconnectTimer);
      socket.offAny().off().close();
    },
  };
}
