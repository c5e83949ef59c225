import { randomUUID } from 'node:crypto';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError, requireFound } from '../src/errors.ts';
import { SIGNATURE_HEADER, signCheckout, signEvent } from '../src/modules/billing/signatures.ts';
import { idSchema, parseInput } from '../src/schemas.ts';
import { addMilliseconds, DAY_MS } from '../src/time.ts';
import { renderCheckoutPage } from './checkoutPage.ts';

export const CHECKOUT_PATH = '/dev/checkout';

const PERIOD_MS = 30 * DAY_MS;
const SCENARIOS: Record<string, { status: string; payment?: object }> = {
  'Pay $149.00': { status: 'active', payment: { amount: 14900, currency: 'USD' } },
  'Pay ¥22,000': { status: 'active', payment: { amount: 22000, currency: 'JPY' } },
  'Pay KWD 45.750': { status: 'active', payment: { amount: 45750, currency: 'KWD' } },
  'Fail a payment': {
    status: 'past_due',
    payment: { amount: 14900, currency: 'USD', status: 'failed' },
  },
  'Cancel the plan': { status: 'cancelled' },
  'Let the plan expire': { status: 'expired' },
};

const linkSchema = z.object({ orgId: idSchema, expires: z.string(), signature: z.string() });

/** A fake of the operator's checkout. It changes billing only through `POST /billing/events`. */
export async function checkoutRoutes(app: FastifyInstance, { secret }: { secret: string }) {
  const { database, services } = app.context;

  function verifyLink(request: FastifyRequest): string {
    const { orgId, expires, signature } = parseInput(linkSchema, request.query);
    const isExpired = Number(expires) * 1000 < services.getCurrentTime().getTime();
    if (isExpired || signature !== signCheckout(secret, orgId, expires))
      throw new ApiError('FORBIDDEN', 'the checkout link is expired or its signature is invalid');
    return orgId;
  }

  async function sendEvent(orgId: string, fields: object): Promise<void> {
    const now = services.getCurrentTime();
    const payload = JSON.stringify({ id: randomUUID(), orgId, occurredAt: now, ...fields });
    const response = await app.inject({
      method: 'POST',
      url: '/billing/events',
      payload,
      headers: {
        'content-type': 'application/json',
        [SIGNATURE_HEADER]: signEvent(secret, payload, now),
      },
    });
    if (response.statusCode !== 204)
      throw new Error(`POST /billing/events returned ${response.body}`);
  }

  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    async (_request: FastifyRequest, body: string) => new URLSearchParams(body),
  );

  app.get(CHECKOUT_PATH, { schema: { hide: true } }, async (request, reply) => {
    const orgId = verifyLink(request);
    const { name } = await database.organization.findUniqueOrThrow({ where: { id: orgId } });
    const { plan, status } = await database.subscription.findUniqueOrThrow({ where: { orgId } });
    // The default policy would upgrade the form's request to https on a local network address.
    reply.helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } });
    return reply
      .type('text/html; charset=utf-8')
      .send(renderCheckoutPage(`${name}: ${plan}, ${status}`, Object.keys(SCENARIOS)));
  });

  app.post<{ Body: URLSearchParams }>(
    CHECKOUT_PATH,
    { schema: { hide: true } },
    async (request, reply) => {
      const orgId = verifyLink(request);
      const scenario = SCENARIOS[request.body.get('scenario') ?? ''];
      const { status, payment } = requireFound(scenario, 'scenario');
      const now = services.getCurrentTime();
      if (payment) {
        await sendEvent(orgId, {
          type: 'payment.updated',
          payment: { id: randomUUID(), status: 'succeeded', paidAt: now, ...payment },
        });
      }
      const currentPeriodEnd = status === 'active' ? addMilliseconds(now, PERIOD_MS) : now;
      await sendEvent(orgId, {
        type: 'subscription.updated',
        subscription: { plan: 'Business', status, currentPeriodEnd },
      });
      return reply.redirect(request.url, 303);
    },
  );
}
