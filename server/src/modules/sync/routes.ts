import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { ROLES } from '../../rules/visitRules.ts';
import { syncRequestSchema, syncResponseSchema } from './schemas.ts';
import { syncDevice } from './syncDevice.ts';

export const syncRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/sync',
    {
      config: { access: ROLES, isAllowedWhenReadOnly: true },
      schema: { body: syncRequestSchema, response: { 200: syncResponseSchema } },
    },
    ({ member, body }) => syncDevice(member, body),
  );
};
