import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { ROLES } from '../../rules/visitRules.ts';
import {
  createPageSchema,
  emptyResponseSchema,
  itemParamsSchema,
  organizationParamsSchema as params,
} from '../../schemas.ts';
import {
  createReferenceItem,
  departmentTable,
  purposeTable,
  reorderReferenceItems,
  updateReferenceItem,
  visitorTypeTable,
} from './referenceItems.ts';
import {
  departmentChangesSchema,
  departmentSchema,
  newItemSchema,
  newPurposeSchema,
  orderSchema,
  purposeChangesSchema,
  purposeSchema,
  visitorTypeChangesSchema,
  visitorTypeSchema,
} from './schemas.ts';

export const referenceDataRoutes: FastifyPluginAsyncZod = async (app) => {
  const readConfig = { access: ROLES };
  const writeConfig = { access: ['admin'] } as const;

  app.get(
    '/orgs/:orgId/departments',
    {
      config: readConfig,
      schema: { params, response: { 200: createPageSchema(departmentSchema) } },
    },
    async ({ member }) => ({
      items: await member.database.department.findMany({ orderBy: { name: 'asc' } }),
      nextCursor: null,
    }),
  );
  app.post(
    '/orgs/:orgId/departments',
    {
      config: writeConfig,
      schema: { params, body: newItemSchema, response: { 201: departmentSchema } },
    },
    async ({ member, body }, reply) =>
      reply.code(201).send(await createReferenceItem(member, departmentTable, body)),
  );
  app.patch(
    '/orgs/:orgId/departments/:itemId',
    {
      config: writeConfig,
      schema: {
        params: itemParamsSchema,
        body: departmentChangesSchema,
        response: { 200: departmentSchema },
      },
    },
    ({ member, params, body }) => updateReferenceItem(member, departmentTable, params.itemId, body),
  );

  app.get(
    '/orgs/:orgId/types',
    {
      config: readConfig,
      schema: { params, response: { 200: createPageSchema(visitorTypeSchema) } },
    },
    async ({ member }) => ({
      items: await member.database.visitorType.findMany({ orderBy: { sortOrder: 'asc' } }),
      nextCursor: null,
    }),
  );
  app.post(
    '/orgs/:orgId/types',
    {
      config: writeConfig,
      schema: { params, body: newItemSchema, response: { 201: visitorTypeSchema } },
    },
    async ({ member, body }, reply) =>
      reply.code(201).send(await createReferenceItem(member, visitorTypeTable, body)),
  );
  app.patch(
    '/orgs/:orgId/types/:itemId',
    {
      config: writeConfig,
      schema: {
        params: itemParamsSchema,
        body: visitorTypeChangesSchema,
        response: { 200: visitorTypeSchema },
      },
    },
    ({ member, params, body }) =>
      updateReferenceItem(member, visitorTypeTable, params.itemId, body),
  );

  app.get(
    '/orgs/:orgId/purposes',
    { config: readConfig, schema: { params, response: { 200: createPageSchema(purposeSchema) } } },
    async ({ member }) => ({
      items: await member.database.purpose.findMany({ orderBy: { sortOrder: 'asc' } }),
      nextCursor: null,
    }),
  );
  app.post(
    '/orgs/:orgId/purposes',
    {
      config: writeConfig,
      schema: { params, body: newPurposeSchema, response: { 201: purposeSchema } },
    },
    async ({ member, body }, reply) =>
      reply.code(201).send(await createReferenceItem(member, purposeTable, body)),
  );
  app.patch(
    '/orgs/:orgId/purposes/:itemId',
    {
      config: writeConfig,
      schema: {
        params: itemParamsSchema,
        body: purposeChangesSchema,
        response: { 200: purposeSchema },
      },
    },
    ({ member, params, body }) => updateReferenceItem(member, purposeTable, params.itemId, body),
  );

  for (const [collection, table] of [
    ['types', visitorTypeTable],
    ['purposes', purposeTable],
  ] as const) {
    app.put(
      `/orgs/:orgId/${collection}/order`,
      {
        config: writeConfig,
        schema: { params, body: orderSchema, response: { 204: emptyResponseSchema } },
      },
      async ({ member, body }, reply) => {
        await reorderReferenceItems(member, table, body.ids);
        return reply.code(204).send(null);
      },
    );
  }
};
