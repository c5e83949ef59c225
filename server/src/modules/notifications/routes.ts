import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { cursorSchema } from '../../database/pagination.ts';
import { NOTIFICATION_FILTERS } from '../../rules/notificationRules.ts';
import { DESK_ROLES, ROLES } from '../../rules/visitRules.ts';
import {
  createPageSchema,
  emptyResponseSchema,
  itemParamsSchema,
  organizationParamsSchema,
} from '../../schemas.ts';
import { visitParamsSchema } from '../visits/schemas.ts';
import { listNotifications, markAllNotificationsRead, updateNotification } from './inbox.ts';
import { remindHost } from './reminders.ts';
import { notificationSchema } from './schemas.ts';

export const notificationRoutes: FastifyPluginAsyncZod = async (app) => {
  const config = { access: ROLES, isAllowedWhenReadOnly: true };
  const response = { 204: emptyResponseSchema };

  app.get(
    '/orgs/:orgId/notifications',
    {
      config,
      schema: {
        params: organizationParamsSchema,
        querystring: z.object({
          filter: z.enum(NOTIFICATION_FILTERS).optional(),
          cursor: cursorSchema,
        }),
        response: { 200: createPageSchema(notificationSchema) },
      },
    },
    ({ member, query }) => listNotifications(member, query),
  );

  app.patch(
    '/orgs/:orgId/notifications/:itemId',
    {
      config,
      schema: { params: itemParamsSchema, body: z.object({ read: z.boolean() }), response },
    },
    async ({ member, params, body }, reply) => {
      await updateNotification(member, params.itemId, body);
      return reply.code(204).send(null);
    },
  );

  app.delete(
    '/orgs/:orgId/notifications/:itemId',
    { config, schema: { params: itemParamsSchema, response } },
    async ({ member, params }, reply) => {
      await updateNotification(member, params.itemId, { deleted: true });
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/orgs/:orgId/notifications/mark-all-read',
    { config, schema: { params: organizationParamsSchema, response } },
    async ({ member }, reply) => {
      await markAllNotificationsRead(member);
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/orgs/:orgId/visits/:visitId/reminders',
    { config: { access: DESK_ROLES }, schema: { params: visitParamsSchema, response } },
    async ({ member, params }, reply) => {
      await remindHost(member, params.visitId);
      return reply.code(204).send(null);
    },
  );
};
