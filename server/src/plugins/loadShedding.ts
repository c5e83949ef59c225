import underPressure from '@fastify/under-pressure';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../errors.ts';

/** Refuses requests before they reach PostgreSQL while the event loop delay exceeds its limit. */
export async function registerLoadShedding(app: FastifyInstance): Promise<void> {
  const maxEventLoopDelay = app.context.config.MAX_EVENT_LOOP_DELAY_MS;
  if (maxEventLoopDelay === 0) return;
  // The plugin only measures. The hook below answers in the API's error format.
  await app.register(underPressure, { maxEventLoopDelay, pressureHandler: () => {} });

  app.addHook('onRequest', (request, _reply, done) => {
    // A failed liveness probe would restart a process that is only busy.
    if (!app.isUnderPressure() || request.routeOptions.url === '/health') return done();
    done(
      new ApiError(
        'SERVICE_UNAVAILABLE',
        `event loop delay exceeds MAX_EVENT_LOOP_DELAY_MS ${maxEventLoopDelay}`,
      ),
    );
  });
}
