import { randomUUID } from 'node:crypto';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { ROLES } from '../../rules/visitRules.ts';
import { createPageSchema, idSchema, organizationParamsSchema } from '../../schemas.ts';
import { applyDirectMutation, sendMessage } from '../sync/directMutations.ts';
import {
  messageSchema,
  newMessageSchema,
  newVisitSchema,
  transitionSchema,
  visitChangesSchema,
  visitEventSchema,
  visitListQuerySchema,
  visitParamsSchema as params,
  visitSchema,
} from './schemas.ts';
import { findVisitPage } from './visitPages.ts';
import { getVisit, listEvents, listMessages } from './visitQueries.ts';

export const visitRoutes: FastifyPluginAsyncZod = async (app) => {
  // The mutation rules check role and subscription for each write.
  const config = { access: ROLES, isAllowedWhenReadOnly: true };
  const clientId = { id: idSchema.optional() };

  app.get(
    '/orgs/:orgId/visits',
    {
      config,
      // The query selects exactly the schema's fields, so a second pass through Zod adds nothing.
      serializerCompiler: () => JSON.stringify,
      schema: {
        params: organizationParamsSchema,
        querystring: visitListQuerySchema,
        response: { 200: createPageSchema(visitSchema) },
      },
    },
    ({ member, query }) => findVisitPage(member, query),
  );

  app.post(
    '/orgs/:orgId/visits',
    {
      config,
      schema: {
        params: organizationParamsSchema,
        body: newVisitSchema.extend(clientId),
        response: { 201: visitSchema },
      },
    },
    async ({ member, body: { id = randomUUID(), ...payload } }, reply) =>
      reply
        .code(201)
        .send(await applyDirectMutation(member, { type: 'visit.create', visitId: id, payload })),
  );

  app.get(
    '/orgs/:orgId/visits/:visitId',
    { config, schema: { params, response: { 200: visitSchema } } },
    ({ member, params }) => getVisit(member, params.visitId),
  );

  app.patch(
    '/orgs/:orgId/visits/:visitId',
    { config, schema: { params, body: visitChangesSchema, response: { 200: visitSchema } } },
    ({ member, params, body }) =>
      applyDirectMutation(member, { type: 'visit.update', visitId: params.visitId, payload: body }),
  );

  app.post(
    '/orgs/:orgId/visits/:visitId/transitions',
    { config, schema: { params, body: transitionSchema, response: { 200: visitSchema } } },
    ({ member, params, body }) =>
      applyDirectMutation(member, {
        type: 'visit.transition',
        visitId: params.visitId,
        payload: body,
      }),
  );

  app.get(
    '/orgs/:orgId/visits/:visitId/events',
    { config, schema: { params, response: { 200: createPageSchema(visitEventSchema) } } },
    async ({ member, params }) => ({
      items: await listEvents(member, [await getVisit(member, params.visitId)]),
      nextCursor: null,
    }),
  );

  app.get(
    '/orgs/:orgId/visits/:visitId/messages',
    { config, schema: { params, response: { 200: createPageSchema(messageSchema) } } },
    async ({ member, params }) => ({
      items: await listMessages(member, [await getVisit(member, params.visitId)]),
      nextCursor: null,
    }),
  );

  app.post(
    '/orgs/:orgId/visits/:visitId/messages',
    {
      config,
      schema: { params, body: newMessageSchema.extend(clientId), response: { 201: messageSchema } },
    },
    async ({ member, params, body: { id = randomUUID(), body } }, reply) =>
      reply.code(201).send(await sendMessage(member, { id, visitId: params.visitId, body })),
  );
};
