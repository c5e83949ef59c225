import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { cursorSchema } from '../../database/pagination.ts';
import { ROLES } from '../../rules/visitRules.ts';
import { getChanges, getHistoryPage } from './getChanges.ts';
import { changesSchema, historyPageSchema } from './schemas.ts';

export const changeRoutes: FastifyPluginAsyncZod = async (app) => {
  const config = { access: ROLES };

  app.get(
    '/changes',
    {
      config,
      schema: {
        querystring: z.object({ since: z.coerce.number().int().min(0).default(0) }),
        response: { 200: changesSchema },
      },
    },
    ({ member, query }) => getChanges(member, query.since),
  );

  app.get(
    '/changes/history',
    {
      config,
      schema: {
        querystring: z.object({ cursor: cursorSchema.unwrap() }),
        response: { 200: historyPageSchema },
      },
    },
    ({ member, query }) => getHistoryPage(member, query.cursor),
  );
};
