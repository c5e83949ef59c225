import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** `silent` accepts connections and passes nothing. `captive_portal` answers 200 with HTML. */
type NetworkMode = 'online' | 'offline' | 'silent' | 'captive_portal';

const PORTAL_RESPONSE =
  'HTTP/1.1 200 OK\r\nContent-Type: text/html\r\nContent-Length: 15\r\nConnection: close\r\n\r\n<h1>Log in</h1>';

/** One device's network: a loopback TCP proxy in front of the test server. */
export async function startNetworkProxy(apiUrl: string) {
  const sockets = new Set<Socket>();
  let mode: NetworkMode = 'online';

  function trackSocket(socket: Socket): Socket {
    sockets.add(socket);
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  const server = createServer((client) => {
    trackSocket(client);
    if (mode === 'offline') client.destroy();
    if (mode === 'captive_portal') client.once('data', () => client.end(PORTAL_RESPONSE));
    if (mode === 'online')
      client.pipe(trackSocket(connect(Number(new URL(apiUrl).port), '127.0.0.1'))).pipe(client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  /** Also drops every open connection. */
  function setMode(nextMode: NetworkMode): void {
    mode = nextMode;
    for (const socket of sockets) socket.destroy();
  }

  return {
    apiUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    setMode,
    close() {
      setMode('offline');
      server.close();
    },
  };
}
