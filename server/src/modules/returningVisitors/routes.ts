import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { MAX_SEARCH_LENGTH } from '../../rules/searchRules.ts';
import { ROLES } from '../../rules/visitRules.ts';
import { organizationParamsSchema } from '../../schemas.ts';
import { visitSchema } from '../visits/schemas.ts';
import { findReturningVisitors } from './findReturningVisitors.ts';

const searchTextSchema = z.string().max(MAX_SEARCH_LENGTH).default('');

const returningVisitorSchema = z
  .object({
    lastVisit: visitSchema.describe('The newest visit with a check-in, else the newest visit'),
    photoKey: z.string().nullable().describe('The newest photo'),
    visitCount: z.int().describe('How many times the visitor has checked in'),
  })
  .meta({ id: 'ReturningVisitor' });

export const returningVisitorRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/orgs/:orgId/returning-visitors',
    {
      config: { access: ROLES },
      schema: {
        params: organizationParamsSchema,
        querystring: z.object({ name: searchTextSchema, phone: searchTextSchema }),
        response: { 200: z.object({ items: z.array(returningVisitorSchema) }) },
      },
    },
    async ({ member, query }) => ({ items: await findReturningVisitors(member, query) }),
  );
};
