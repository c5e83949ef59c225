import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { organizationParamsSchema as params } from '../../schemas.ts';
import { visitFilterSchema as querystring } from '../visits/schemas.ts';
import { exportLog, getExportFileName, summarizeExport } from './exportLog.ts';

const summarySchema = z
  .object({ fileName: z.string(), visitCount: z.int(), estimatedByteCount: z.int() })
  .meta({ id: 'ExportSummary' });

export const logExportRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/orgs/:orgId/log-export/summary',
    {
      config: { access: ['admin'] },
      schema: { params, querystring, response: { 200: summarySchema } },
    },
    ({ member, query }) => summarizeExport(member, query),
  );

  app.get(
    '/orgs/:orgId/log-export',
    {
      config: { access: ['admin'] },
      // A HEAD request would run, and audit, a whole export.
      exposeHeadRoute: false,
      schema: { description: 'Streams the matching visits as `text/csv`.', params, querystring },
    },
    async ({ member, query }, reply) => {
      const stream = await exportLog(member, query);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${getExportFileName(member)}"`)
        .header('cache-control', 'no-store')
        .send(stream);
    },
  );
};
