import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { emptyResponseSchema, organizationParamsSchema as params } from '../../schemas.ts';
import { MAX_RETENTION_DAYS } from '../organizations/schemas.ts';
import { visitParamsSchema } from '../visits/schemas.ts';
import { deleteAccount, listBlockingOrganizations } from './accountDeletion.ts';
import { eraseVisits, findErasureCandidates } from './erasure.ts';
import { countExpiredVisits } from './retention.ts';
import {
  deletionPreviewSchema,
  erasureCandidatesSchema,
  erasureSchema,
  visitCountSchema,
} from './schemas.ts';

export const privacyRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/orgs/:orgId/retention-preview',
    {
      config: { access: ['admin'] },
      schema: {
        description: 'Counts the visits that this `retentionDays` would anonymize now.',
        params,
        querystring: z.object({
          retentionDays: z.coerce.number().int().min(1).max(MAX_RETENTION_DAYS),
        }),
        response: { 200: visitCountSchema },
      },
    },
    async ({ member, query }) => ({
      visitCount: await countExpiredVisits(member, query.retentionDays),
    }),
  );

  app.get(
    '/orgs/:orgId/visits/:visitId/erasure-candidates',
    {
      config: { access: ['admin'] },
      schema: { params: visitParamsSchema, response: { 200: erasureCandidatesSchema } },
    },
    ({ member, params }) => findErasureCandidates(member, params.visitId),
  );

  app.post(
    '/orgs/:orgId/erasures',
    {
      config: { access: ['admin'], isAllowedWhenReadOnly: true },
      schema: { params, body: erasureSchema, response: { 200: visitCountSchema } },
    },
    async ({ member, body }) => ({ visitCount: await eraseVisits(member, body.visitIds) }),
  );

  app.get(
    '/me/deletion-preview',
    { config: { access: 'authenticated' }, schema: { response: { 200: deletionPreviewSchema } } },
    async ({ identity }) => ({
      blockingOrganizations: await listBlockingOrganizations(app.context.database, identity.userId),
    }),
  );

  app.delete(
    '/me',
    { config: { access: 'authenticated' }, schema: { response: { 204: emptyResponseSchema } } },
    async ({ identity }, reply) => {
      await deleteAccount(app.context, identity.userId);
      return reply.code(204).send(null);
    },
  );
};
