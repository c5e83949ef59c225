import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { getTexts, localeSchema } from '../../i18n/texts.ts';
import { emailSchema, emptyResponseSchema } from '../../schemas.ts';
import { createSession, refreshSession, revokeSession } from './sessions.ts';
import { consumeSignInCode, sendSignInCode } from './signInCodes.ts';

const tokenPairSchema = z
  .object({ accessToken: z.string(), refreshToken: z.string() })
  .meta({ id: 'TokenPair' });
const refreshBodySchema = z.object({ refreshToken: z.string().max(200) });

export const authRoutes: FastifyPluginAsyncZod = async (app) => {
  const config = { access: 'public' } as const;

  app.post(
    '/auth/request-code',
    {
      config,
      schema: {
        body: z.object({ email: emailSchema, locale: localeSchema.default('en') }),
        response: { 204: emptyResponseSchema },
      },
    },
    async (request, reply) => {
      const { email, locale } = request.body;
      await sendSignInCode(app.context, { email, clientAddress: request.ip }, getTexts(locale));
      return reply.code(204).send(null);
    },
  );

  app.post(
    '/auth/verify',
    {
      config,
      schema: {
        body: z.object({ email: emailSchema, code: z.string().regex(/^\d{6}$/) }),
        response: { 200: tokenPairSchema },
      },
    },
    async (request) => {
      const { email, code } = request.body;
      await consumeSignInCode(app.context, { email, clientAddress: request.ip }, code);
      return createSession(app.context, email);
    },
  );

  app.post(
    '/auth/refresh',
    { config, schema: { body: refreshBodySchema, response: { 200: tokenPairSchema } } },
    (request) => refreshSession(app.context, request.body.refreshToken),
  );

  app.post(
    '/auth/sign-out',
    { config, schema: { body: refreshBodySchema, response: { 204: emptyResponseSchema } } },
    async (request, reply) => {
      await revokeSession(app.context, request.body.refreshToken);
      return reply.code(204).send(null);
    },
  );
};
