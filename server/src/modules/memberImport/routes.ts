import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROW_COUNT } from '../../rules/importRules.ts';
import { organizationParamsSchema as params } from '../../schemas.ts';
import { MEGABYTE, readUploadedFile } from '../../uploads.ts';
import { importMembers, previewImport } from './importMembers.ts';
import { importOptionsSchema, importResultSchema } from './schemas.ts';

const description = `Takes a CSV or XLSX file of at most ${MAX_IMPORT_MEGABYTES} MB and ${MAX_IMPORT_ROW_COUNT} rows in the multipart field \`file\`.`;

function readMemberFile(request: FastifyRequest): Promise<Buffer> {
  return readUploadedFile(request, 'file', MAX_IMPORT_MEGABYTES * MEGABYTE);
}

export const memberImportRoutes: FastifyPluginAsyncZod = async (app) => {
  const response = { 200: importResultSchema };

  app.post(
    '/orgs/:orgId/member-import/preview',
    { config: { access: ['admin'] }, schema: { description, params, response } },
    async (request) => previewImport(request.member, await readMemberFile(request)),
  );

  app.post(
    '/orgs/:orgId/member-import',
    {
      config: { access: ['admin'] },
      schema: { description, params, querystring: importOptionsSchema, response },
    },
    async (request) => importMembers(request.member, await readMemberFile(request), request.query),
  );
};
