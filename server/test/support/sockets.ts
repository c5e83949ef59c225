import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';
import type { TestClient } from './clients.ts';

/** Resolves once the socket has joined its rooms, and rejects if the handshake is refused. */
export async function connectSocket(apiUrl: string, client: TestClient) {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
    auth: { token: client.getAccessToken(), orgId: client.orgId },
  });
  onTestFinished(() => void socket.close());
  const events: { name: string; payload: unknown }[] = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise<void>((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );
  // The acknowledgement of a refused event proves that the connection handler has run.
  await socket.emitWithAck('message:send', { id: randomUUID() });
  return { socket, events };
}
