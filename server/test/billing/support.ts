import { createHmac, randomUUID } from 'node:crypto';
import { DAY_MS } from '../../src/time.ts';
import { createTestApp, START_TIME } from '../support/testApp.ts';

export const SECRET = 'test-billing-secret-0123456789abcdef';

/** The instant `dayCount` days after START_TIME. */
export function getDayInstant(dayCount: number): string {
  return new Date(Date.parse(START_TIME) + dayCount * DAY_MS).toISOString();
}

export function buildSubscriptionEvent(orgId: string, status: string, occurredAt = START_TIME) {
  const subscription = { plan: 'Business', status };
  return { id: randomUUID(), type: 'subscription.updated', orgId, occurredAt, subscription };
}

export function buildPaymentEvent(orgId: string, fields: object = {}, occurredAt = START_TIME) {
  const defaults = { id: 'pay_1', amount: 14900, currency: 'USD', status: 'succeeded' };
  const payment = { ...defaults, paidAt: START_TIME, ...fields };
  return { id: randomUUID(), type: 'payment.updated', orgId, occurredAt, payment };
}

/** Follows docs/billing.md, and shares no code with the server's verification. */
export function signBody(body: string, sentAt: Date, secret = SECRET): string {
  const timestamp = Math.floor(sentAt.getTime() / 1000);
  const digest = createHmac('sha256', secret).update(`${timestamp}.${body}`).digest('hex');
  return `t=${timestamp},v1=${digest}`;
}

export async function createBillingTestApp(
  config: Record<string, string> = {
    BILLING_EVENT_SECRET: SECRET,
    BILLING_CHECKOUT_URL: 'https://pay.test.example/checkout?site=1',
  },
) {
  const testApp = await createTestApp({ config });

  function sendBody(payload: string, signature = signBody(payload, testApp.clock.getTime())) {
    const headers = { 'content-type': 'application/json', 'gatebook-signature': signature };
    return testApp.app.inject({ method: 'POST', url: '/billing/events', payload, headers });
  }

  return { ...testApp, sendBody, sendEvent: (event: object) => sendBody(JSON.stringify(event)) };
}
