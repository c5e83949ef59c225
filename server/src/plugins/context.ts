import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import type { Config } from '../config.ts';
import type { AppContext } from '../context.ts';
import { createDatabase, createPool } from '../database/client.ts';
import { acceptConnections } from '../modules/realtime/connections.ts';
import { createRealtime, type SocketServer } from '../modules/realtime/rooms.ts';
import type { Services } from '../services.ts';

declare module 'fastify' {
  interface FastifyInstance {
    context: AppContext;
  }
}

const MAX_SOCKET_MESSAGE_BYTES = 16 * 1024;

/** Creates the database client and the socket server. Neither connects before its first use. */
export function registerContext(app: FastifyInstance, config: Config, services: Services): void {
  const logConnectionError = (error: Error) =>
    app.log.warn({ err: error }, 'PostgreSQL connection failed');
  const pool = createPool(config.DATABASE_URL, logConnectionError);
  // A separate pool keeps socket fan-out from waiting behind transactions that wait for a lock.
  const socketPool = createPool(config.DATABASE_URL, logConnectionError);

  // WebSocket only: long polling would need sticky sessions at the load balancer.
  const io: SocketServer = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
  });
  const context = {
    config,
    services,
    database: createDatabase(pool),
    realtime: createRealtime(io),
  };
  app.decorate('context', context);
  acceptConnections(io, context, app.log);

  app.addHook('onListen', async () => {
    io.adapter(createAdapter(socketPool, { errorHandler: logConnectionError }));
  });
  app.addHook('preClose', async () => {
    // Closing the transports, unlike disconnecting the sockets, makes clients reconnect.
    io.engine.close();
    await io.of('/').adapter.close();
  });
  app.addHook('onClose', async () => {
    await context.database.$disconnect();
    await pool.end();
    // Not awaited: an adapter that is closed while it connects never releases its client.
    void socketPool.end();
  });
}
