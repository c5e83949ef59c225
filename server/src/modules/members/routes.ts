import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { ROLES } from '../../rules/visitRules.ts';
import {
  createPageSchema,
  emptyResponseSchema,
  idSchema,
  itemParamsSchema,
  organizationParamsSchema as params,
} from '../../schemas.ts';
import { answerInvitation, inviteMember, resendInvitation } from './invitations.ts';
import { getMember, listMembers } from './listMembers.ts';
import { invitationSchema, memberChangesSchema, memberSchema } from './schemas.ts';
import { updateMember } from './updateMember.ts';

const MEMBER_PAGE_SIZE = 500;

export const memberRoutes: FastifyPluginAsyncZod = async (app) => {
  app.get(
    '/orgs/:orgId/members',
    {
      config: { access: ROLES },
      schema: {
        params,
        querystring: z.object({ cursor: idSchema.optional() }),
        response: { 200: createPageSchema(memberSchema) },
      },
    },
    async ({ member, query }) => {
      const items = await listMembers(member, {
        where: query.cursor ? { id: { gt: query.cursor } } : {},
        orderBy: { id: 'asc' },
        take: MEMBER_PAGE_SIZE,
      });
      return { items, nextCursor: items[MEMBER_PAGE_SIZE - 1]?.id ?? null };
    },
  );

  app.post(
    '/orgs/:orgId/members',
    {
      config: { access: ['admin'] },
      schema: { params, body: invitationSchema, response: { 201: memberSchema } },
    },
    async ({ member, body }, reply) => {
      const membershipId = await inviteMember(member, body);
      return reply.code(201).send(await getMember(member, membershipId));
    },
  );

  app.patch(
    '/orgs/:orgId/members/:itemId',
    {
      config: { access: ['admin'], isAllowedWhenReadOnly: true },
      schema: {
        params: itemParamsSchema,
        body: memberChangesSchema,
        response: { 200: memberSchema },
      },
    },
    async ({ member, params, body }) => {
      await updateMember(member, params.itemId, body);
      return getMember(member, params.itemId);
    },
  );

  app.post(
    '/orgs/:orgId/members/:itemId/resend-invitation',
    {
      config: { access: ['admin'] },
      schema: { params: itemParamsSchema, response: { 204: emptyResponseSchema } },
    },
    async ({ member, params }, reply) => {
      await resendInvitation(member, params.itemId);
      return reply.code(204).send(null);
    },
  );

  for (const answer of ['accept', 'decline'] as const) {
    app.post(
      `/me/invitations/:membershipId/${answer}`,
      {
        config: { access: 'authenticated' },
        schema: {
          params: z.object({ membershipId: idSchema }),
          response: { 204: emptyResponseSchema },
        },
      },
      async ({ identity, params }, reply) => {
        await answerInvitation(app.context, identity.userId, params.membershipId, answer);
        return reply.code(204).send(null);
      },
    );
  }
};
