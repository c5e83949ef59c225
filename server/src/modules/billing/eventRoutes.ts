import type { FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { ApiError } from '../../errors.ts';
import { emptyResponseSchema } from '../../schemas.ts';
import { applyBillingEvent } from './applyBillingEvent.ts';
import { billingEventSchema } from './schemas.ts';
import { SIGNATURE_HEADER, verifyEventSignature } from './signatures.ts';

const MAX_EVENT_BYTES = 16 * 1024;

function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    throw new ApiError('VALIDATION_FAILED', 'the body is not valid JSON');
  }
}

/** A plugin of its own, because its only body parser is the one that verifies the signature. */
export const billingEventRoutes: FastifyPluginAsyncZod = async (app) => {
  const { config, services } = app.context;

  app.removeAllContentTypeParsers();
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'buffer' },
    async (request: FastifyRequest, body: Buffer) => {
      if (!config.BILLING_EVENT_SECRET)
        throw new ApiError('NOT_FOUND', 'billing events are off: BILLING_EVENT_SECRET is not set');
      const header = String(request.headers[SIGNATURE_HEADER]);
      verifyEventSignature(config.BILLING_EVENT_SECRET, header, body, services.getCurrentTime());
      return parseJson(body);
    },
  );

  app.post(
    '/billing/events',
    {
      config: { access: 'public' },
      bodyLimit: MAX_EVENT_BYTES,
      schema: {
        description: `Requires the ${SIGNATURE_HEADER} header. See docs/billing.md.`,
        body: billingEventSchema,
        response: { 204: emptyResponseSchema },
      },
    },
    async ({ body }, reply) => {
      await applyBillingEvent(app.context, body);
      return reply.code(204).send(null);
    },
  );
};
