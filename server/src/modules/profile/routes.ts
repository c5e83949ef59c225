import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ROLES } from '../../rules/visitRules.ts';
import { idSchema, organizationParamsSchema } from '../../schemas.ts';
import { getProfile, setDefaultDepartment, updateProfile } from './profile.ts';
import { profileChangesSchema, profileSchema } from './schemas.ts';

export const profileRoutes: FastifyPluginAsyncZod = async (app) => {
  const response = { 200: profileSchema };

  app.get('/me', { config: { access: 'authenticated' }, schema: { response } }, ({ identity }) =>
    getProfile(app.context, identity.userId),
  );

  app.patch(
    '/me',
    { config: { access: 'authenticated' }, schema: { body: profileChangesSchema, response } },
    async ({ identity, body }) => {
      await updateProfile(app.context, identity.userId, body);
      return getProfile(app.context, identity.userId);
    },
  );

  app.patch(
    '/orgs/:orgId/me',
    {
      config: { access: ROLES, isAllowedWhenReadOnly: true },
      schema: {
        params: organizationParamsSchema,
        body: z.object({ departmentId: idSchema.nullable() }),
        response,
      },
    },
    async ({ member, body }) => {
      await setDefaultDepartment(member, body.departmentId);
      return getProfile(app.context, member.actor.userId);
    },
  );
};
