import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createPageSchema, organizationParamsSchema as params } from '../../schemas.ts';
import { createCheckoutUrl } from './createCheckoutUrl.ts';
import { billingEventRoutes } from './eventRoutes.ts';
import { listPayments } from './payments.ts';
import { checkoutSchema, externalIdSchema, paymentSchema, subscriptionSchema } from './schemas.ts';
import { formatSubscription } from './subscriptionRules.ts';

export const billingRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/orgs/:orgId/subscription',
    { config: { access: ['admin'] }, schema: { params, response: { 200: subscriptionSchema } } },
    ({ member }) => formatSubscription(member.subscription, member.services.getCurrentTime()),
  );

  app.post(
    '/orgs/:orgId/subscription/checkout',
    {
      config: { access: ['admin'], isAllowedWhenReadOnly: true },
      schema: { params, response: { 200: checkoutSchema } },
    },
    ({ member }) => ({ url: createCheckoutUrl(member) }),
  );

  app.get(
    '/orgs/:orgId/payments',
    {
      config: { access: ['admin'] },
      schema: {
        params,
        querystring: z.object({ cursor: externalIdSchema.optional() }),
        response: { 200: createPageSchema(paymentSchema) },
      },
    },
    ({ member, query }) => listPayments(member, query.cursor),
  );

  await app.register(billingEventRoutes);
};
