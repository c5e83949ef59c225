import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import type { Config } from '../config.ts';
import type { AppContext } from '../context.ts';
import { createDatabase, createPool } from '../database/client.ts';
import { acceptConnections } from '../modules/realtime/connections.ts';
import { createRealtime, type SocketServer } from '../modules/realtime/rooms.ts';
import type { Services } from '../services.ts';
import { registerSocketAdapter } from './socketAdapter.ts';

declare module 'fastify' {
  interface FastifyInstance {
    context: AppContext;
  }
}

const MAX_SOCKET_MESSAGE_BYTES = 16 * 1024;

/** Creates the database client and the socket server. Neither connects before its first use. */
export function registerContext(
  app: FastifyInstance,
  config: Config,
  services: Services,
): SocketServer {
  const logConnectionError = (error: Error) =>
    app.log.warn({ err: error }, 'PostgreSQL connection failed');
  const pool = createPool(config.DATABASE_URL, logConnectionError);

  // WebSocket only: long polling would need sticky sessions at the load balancer.
  const io: SocketServer = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
  });
  const context = {
    config,
    services,
    pool,
    database: createDatabase(pool),
    realtime: createRealtime(io),
  };
  app.decorate('context', context);
  acceptConnections(io, context, app.log);

  app.addHook('onClose', async () => {
    await context.database.$disconnect();
    await pool.end();
  });
  registerSocketAdapter(app, io, logConnectionError);
  return io;
}
