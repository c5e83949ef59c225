import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyInstance } from 'fastify';
import pg from 'pg';
import { createPool } from '../database/client.ts';
import type { SocketServer } from '../modules/realtime/rooms.ts';

/** Shares socket events between the server processes of one database while `app` listens. */
export function registerSocketAdapter(
  app: FastifyInstance,
  io: SocketServer,
  onError: (error: Error) => void,
): void {
  // A separate pool keeps socket fan-out from waiting behind transactions that wait for a lock.
  const pool = createPool(app.context.config.DATABASE_URL, onError);
  let listener: pg.Client | undefined;
  let isClosed = false;

  // The adapter reconnects on the `end` event.
  const closeListener = () => listener?.removeAllListeners('end').end();

  /**
   * The adapter calls it for its LISTEN connection and does not release one that is lost or still
   * connecting, so a pooled client would leak on every PostgreSQL restart.
   */
  async function connectListener() {
    // A rejection would make the adapter retry indefinitely.
    if (isClosed) return new Promise(() => {});
    const isReconnection = listener !== undefined;
    void closeListener();
    const client = new pg.Client(pool.options).on('error', onError);
    listener = client;
    await client.connect();
    // A missed event can be a deactivation, so every client must authorize and sync again.
    if (isReconnection) io.sockets.sockets.forEach((socket) => socket.conn.close());
    return Object.assign(client, { release() {} });
  }

  app.addHook('onListen', async () => {
    const adapterPool = { query: pool.query.bind(pool), connect: connectListener } as pg.Pool;
    io.adapter(createAdapter(adapterPool, { errorHandler: onError }));
  });
  app.addHook('preClose', async () => {
    // Closing the transports, unlike disconnecting the sockets, makes clients reconnect.
    io.engine.close();
  });
  app.addHook('onClose', async () => {
    isClosed = true;
    await io.of('/').adapter.close();
    await closeListener();
    await pool.end();
  });
}
