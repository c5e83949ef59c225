import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { requireFound } from '../../errors.ts';
import { DESK_ROLES, ROLES } from '../../rules/visitRules.ts';
import {
  emailSchema,
  emptyResponseSchema,
  idSchema,
  organizationParamsSchema,
} from '../../schemas.ts';
import { visitParamsSchema, visitSchema } from '../visits/schemas.ts';
import { requestPassEmail } from './requestPassEmail.ts';

export const passRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/orgs/:orgId/passes/:passToken',
    {
      config: { access: DESK_ROLES },
      schema: {
        params: organizationParamsSchema.extend({ passToken: idSchema }),
        response: { 200: visitSchema },
      },
    },
    async ({ member, params: { passToken } }) =>
      requireFound(
        await member.database.visit.findFirst({ where: { passToken, anonymizedAt: null } }),
        'a visit with this passToken',
      ),
  );

  app.post(
    '/orgs/:orgId/visits/:visitId/pass-email',
    {
      config: { access: ROLES },
      schema: {
        params: visitParamsSchema,
        body: z.object({ email: emailSchema }),
        response: { 204: emptyResponseSchema },
      },
    },
    async ({ member, params, body }, reply) => {
      await requestPassEmail(member, params.visitId, body.email);
      return reply.code(204).send(null);
    },
  );
};
