import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { organizationParamsSchema } from '../../schemas.ts';
import { subscriptionSchema } from './schemas.ts';
import { formatSubscription } from './subscriptionRules.ts';

export const billingRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/orgs/:orgId/subscription',
    {
      config: { access: ['admin'] },
      schema: { params: organizationParamsSchema, response: { 200: subscriptionSchema } },
    },
    ({ member }) => formatSubscription(member.subscription, member.services.getCurrentTime()),
  );
};
