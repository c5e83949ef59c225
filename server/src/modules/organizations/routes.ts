import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { ROLES } from '../../rules/visitRules.ts';
import { organizationParamsSchema as params } from '../../schemas.ts';
import { createOrganization } from './createOrganization.ts';
import { newOrganizationSchema, organizationSchema, settingsChangesSchema } from './schemas.ts';
import { updateSettings } from './updateSettings.ts';

export const organizationRoutes: FastifyPluginAsyncZod = async (app) => {
  app.post(
    '/orgs',
    {
      config: { access: 'authenticated' },
      schema: { body: newOrganizationSchema, response: { 201: organizationSchema } },
    },
    async ({ identity, body }, reply) =>
      reply.code(201).send(await createOrganization(app.context, identity.userId, body)),
  );

  app.get(
    '/orgs/:orgId/settings',
    { config: { access: ROLES }, schema: { params, response: { 200: organizationSchema } } },
    ({ member }) => member.organization,
  );

  app.patch(
    '/orgs/:orgId/settings',
    {
      config: { access: ['admin'] },
      schema: { params, body: settingsChangesSchema, response: { 200: organizationSchema } },
    },
    ({ member, body }) => updateSettings(member, body),
  );
};
