import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { consumeRateLimit, type RateLimitRule } from '../../database/rateLimit.ts';
import { emptyResponseSchema } from '../../schemas.ts';
import { MINUTE_MS } from '../../time.ts';

const REPORT_LIMIT: RateLimitRule = {
  name: 'error_report',
  maxCount: 30,
  windowMs: 15 * MINUTE_MS,
};

// No field takes free text: an error's message can quote a visitor's name.
const errorReportSchema = z
  .object({
    source: z.enum(['render', 'uncaught', 'fatal']),
    errorType: z.string().regex(/^\w{1,60}$/),
    frames: z
      .array(z.string().regex(/^[\w$.]{0,80}@\d{1,10}:\d{1,10}$/))
      .max(30)
      .describe('Stack frames as function@line:column, innermost first'),
    platform: z.string().regex(/^[a-z]{1,10}$/),
    appVersion: z.string().regex(/^[\w.+-]{1,30}$/),
  })
  .meta({ id: 'ErrorReport' });

export const diagnosticsRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/diagnostics/errors',
    {
      // The app can fail before anybody has signed in.
      config: { access: 'public' },
      schema: {
        description: 'Writes an app error to the server log.',
        body: errorReportSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      const { database, services } = app.context;
      await consumeRateLimit(database, REPORT_LIMIT, request.ip, services.getCurrentTime());
      request.log.warn({ report: request.body }, 'app error reported');
      return reply.code(204).send(null);
    },
  );
};
