import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { organizationParamsSchema } from '../../schemas.ts';
import { getAnalytics } from './getAnalytics.ts';
import { analyticsQuerySchema, analyticsSchema } from './schemas.ts';

export const analyticsRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/orgs/:orgId/analytics',
    {
      config: { access: ['admin'] },
      schema: {
        params: organizationParamsSchema,
        querystring: analyticsQuerySchema,
        response: { 200: analyticsSchema },
      },
    },
    ({ member, query }) => getAnalytics(member, query),
  );
};
