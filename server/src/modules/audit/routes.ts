import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { createPageSchema, organizationParamsSchema } from '../../schemas.ts';
import { listAuditEntries } from './listAuditEntries.ts';
import { auditEntrySchema, auditQuerySchema } from './schemas.ts';

export const auditRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/orgs/:orgId/audit-entries',
    {
      config: { access: ['admin'] },
      schema: {
        params: organizationParamsSchema,
        querystring: auditQuerySchema,
        response: { 200: createPageSchema(auditEntrySchema) },
      },
    },
    ({ member, query }) => listAuditEntries(member, query),
  );
};
