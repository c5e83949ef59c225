import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { cursorSchema } from '../../database/pagination.ts';
import { ROLES } from '../../rules/visitRules.ts';
import { createPageSchema, organizationParamsSchema } from '../../schemas.ts';
import { listNotifications } from './inbox.ts';
import { notificationSchema } from './schemas.ts';

export const notificationRoutes: FastifyPluginAsyncZod = async (app) => {
  const config = { access: ROLES, isAllowedWhenReadOnly: true };

  app.get(
    '/orgs/:orgId/notifications',
    {
      config,
      schema: {
        params: organizationParamsSchema,
        querystring: z.object({ cursor: cursorSchema }),
        response: { 200: createPageSchema(notificationSchema) },
      },
    },
    ({ member, query }) => listNotifications(member, query),
  );
};
