import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

const statusSchema = z.object({ status: z.literal('ok') });
const STATUS_OK = { status: 'ok' } as const;

export const healthRoutes: FastifyPluginAsyncZod = async (app) => {
  // Probes would fill the request log.
  const options = { config: { access: 'public' }, logLevel: 'error' } as const;
  const response = { 200: statusSchema };

  app.get(
    '/health',
    { ...options, schema: { description: 'The process is running.', response } },
    () => STATUS_OK,
  );

  app.get(
    '/ready',
    { ...options, schema: { description: 'The process reaches PostgreSQL.', response } },
    async () => {
      await app.context.database.$queryRaw`SELECT 1`;
      return STATUS_OK;
    },
  );
};
