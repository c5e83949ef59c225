import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { ROLES } from '../../rules/visitRules.ts';
import {
  createPageSchema,
  emptyResponseSchema,
  itemParamsSchema,
  organizationParamsSchema as params,
} from '../../schemas.ts';
import type { AuditValues } from '../audit/recordAuditEntry.ts';
import {
  createReferenceItem,
  reorderReferenceItems,
  updateReferenceItem,
} from './referenceItems.ts';
import {
  departmentTable,
  purposeTable,
  visitorTypeTable,
  type ReferenceItem,
  type ReferenceTable,
} from './referenceTables.ts';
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

const ADMIN_CONFIG = { access: ['admin'] } as const;

/** The list, create and update routes of one table. */
function createCollectionRoutes<
  Item extends ReferenceItem & AuditValues,
  NewFields extends { name: string },
>(
  path: string,
  table: ReferenceTable<Item, NewFields>,
  schemas: NoInfer<{
    item: z.ZodType;
    newItem: z.ZodType<NewFields>;
    changes: z.ZodType<Partial<Item>>;
  }>,
): FastifyPluginAsyncZod {
  return async (app) => {
    app.get(
      path,
      {
        config: { access: ROLES },
        schema: { params, response: { 200: createPageSchema(schemas.item) } },
      },
      async ({ member }) => ({ items: await table.listItems(member.database), nextCursor: null }),
    );

    app.post(
      path,
      {
        config: ADMIN_CONFIG,
        schema: { params, body: schemas.newItem, response: { 201: schemas.item } },
      },
      async ({ member, body }, reply) =>
        // Fastify's types do not resolve the body of a generic schema.
        reply.code(201).send(await createReferenceItem(member, table, body as NewFields)),
    );

    app.patch(
      `${path}/:itemId`,
      {
        config: ADMIN_CONFIG,
        schema: {
          params: itemParamsSchema,
          body: schemas.changes,
          response: { 200: schemas.item },
        },
      },
      ({ member, params, body }) =>
        updateReferenceItem(member, table, params.itemId, body as Partial<Item>),
    );
  };
}

export const referenceDataRoutes: FastifyPluginAsyncZod = async (app) => {
  await app.register(
    createCollectionRoutes('/orgs/:orgId/departments', departmentTable, {
      item: departmentSchema,
      newItem: newItemSchema,
      changes: departmentChangesSchema,
    }),
  );
  await app.register(
    createCollectionRoutes('/orgs/:orgId/types', visitorTypeTable, {
      item: visitorTypeSchema,
      newItem: newItemSchema,
      changes: visitorTypeChangesSchema,
    }),
  );
  await app.register(
    createCollectionRoutes('/orgs/:orgId/purposes', purposeTable, {
      item: purposeSchema,
      newItem: newPurposeSchema,
      changes: purposeChangesSchema,
    }),
  );

  for (const [path, table] of [
    ['/orgs/:orgId/types/order', visitorTypeTable],
    ['/orgs/:orgId/purposes/order', purposeTable],
  ] as const) {
    app.put(
      path,
      {
        config: ADMIN_CONFIG,
        schema: { params, body: orderSchema, response: { 204: emptyResponseSchema } },
      },
      async ({ member, body }, reply) => {
        await reorderReferenceItems(member, table, body.ids);
        return reply.code(204).send(null);
      },
    );
  }
};
