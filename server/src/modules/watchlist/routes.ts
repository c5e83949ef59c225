import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { cursorSchema } from '../../database/pagination.ts';
import { DESK_ROLES } from '../../rules/visitRules.ts';
import {
  createPageSchema,
  emptyResponseSchema,
  itemParamsSchema,
  organizationParamsSchema as params,
} from '../../schemas.ts';
import { listDecisions } from './listDecisions.ts';
import {
  entryChangesSchema,
  newEntrySchema,
  watchlistDecisionSchema,
  watchlistEntrySchema,
} from './schemas.ts';
import {
  createWatchlistEntry,
  deleteWatchlistEntry,
  updateWatchlistEntry,
} from './watchlistEntries.ts';

export const watchlistRoutes: FastifyPluginAsyncZod = async (app) => {
  const config = { access: ['admin'] } as const;

  app.get(
    '/orgs/:orgId/watchlist',
    {
      config: { access: DESK_ROLES },
      schema: { params, response: { 200: createPageSchema(watchlistEntrySchema) } },
    },
    async ({ member }) => ({
      items: await member.database.watchlistEntry.findMany({
        where: { deleted: false },
        orderBy: { name: 'asc' },
      }),
      nextCursor: null,
    }),
  );
  app.post(
    '/orgs/:orgId/watchlist',
    { config, schema: { params, body: newEntrySchema, response: { 201: watchlistEntrySchema } } },
    async ({ member, body }, reply) =>
      reply.code(201).send(await createWatchlistEntry(member, body)),
  );
  app.patch(
    '/orgs/:orgId/watchlist/:itemId',
    {
      config,
      schema: {
        params: itemParamsSchema,
        body: entryChangesSchema,
        response: { 200: watchlistEntrySchema },
      },
    },
    ({ member, params, body }) => updateWatchlistEntry(member, params.itemId, body),
  );
  app.delete(
    '/orgs/:orgId/watchlist/:itemId',
    {
      // Deleting an entry erases personal data, which an ended subscription does not prevent.
      config: { ...config, isAllowedWhenReadOnly: true },
      schema: { params: itemParamsSchema, response: { 204: emptyResponseSchema } },
    },
    async ({ member, params }, reply) => {
      await deleteWatchlistEntry(member, params.itemId);
      return reply.code(204).send(null);
    },
  );

  app.get(
    '/orgs/:orgId/watchlist-decisions',
    {
      config,
      schema: {
        params,
        querystring: z.object({ cursor: cursorSchema }),
        response: { 200: createPageSchema(watchlistDecisionSchema) },
      },
    },
    ({ member, query }) => listDecisions(member, query.cursor),
  );
};
