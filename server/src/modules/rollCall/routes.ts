import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { cursorSchema } from '../../database/pagination.ts';
import { DESK_ROLES } from '../../rules/visitRules.ts';
import { createPageSchema, itemParamsSchema, organizationParamsSchema } from '../../schemas.ts';
import { getRollCallReport, listRollCalls } from './rollCallQueries.ts';
import { rollCallReportSchema, rollCallSchema } from './schemas.ts';

/** A roll call is written only through `/sync`. */
export const rollCallRoutes: FastifyPluginAsyncZod = async (app) => {
  const config = { access: DESK_ROLES };

  app.get(
    '/orgs/:orgId/roll-calls',
    {
      config,
      schema: {
        params: organizationParamsSchema,
        querystring: z.object({ cursor: cursorSchema }),
        response: { 200: createPageSchema(rollCallSchema) },
      },
    },
    ({ member, query }) => listRollCalls(member, query.cursor),
  );

  app.get(
    '/orgs/:orgId/roll-calls/:itemId',
    { config, schema: { params: itemParamsSchema, response: { 200: rollCallReportSchema } } },
    ({ member, params }) => getRollCallReport(member, params.itemId),
  );
};
