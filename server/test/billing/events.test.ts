import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import type { TestClient } from '../support/clients.ts';
import { createTestOrganization } from '../support/testOrganization.ts';
import {
  buildPaymentEvent,
  buildSubscriptionEvent,
  createBillingTestApp,
  getDayInstant,
  signBody,
} from './support.ts';

const testApp = await createBillingTestApp();
const { clock, sendBody, sendEvent } = testApp;

async function getSubscription(admin: TestClient) {
  return (await admin.request('GET', 'subscription')).json();
}

describe('the signature', async () => {
  const { orgId } = await createTestOrganization(testApp);
  const body = JSON.stringify(buildSubscriptionEvent(orgId, 'active'), null, 2);

  test('covers the raw bytes of the body', async () => {
    expect((await sendBody(body)).statusCode).toBe(204);
  });

  test.each([
    ['is empty', ''],
    ['is truncated', signBody(body, clock.getTime()).slice(0, -2)],
    ['uses another secret', signBody(body, clock.getTime(), 'another-secret')],
    ['belongs to another body', signBody(`${body} `, clock.getTime())],
  ])('is refused when it %s', async (_, signature) => {
    expect((await sendBody(body, signature)).statusCode).toBe(401);
  });

  test('is refused when the request is replayed after 5 minutes', async () => {
    const signature = signBody(body, clock.getTime());
    clock.advance(5 * 60_000 + 1);

    expect((await sendBody(body, signature)).statusCode).toBe(401);
  });

  test('cannot be bypassed with another content type', async () => {
    const response = await testApp.app.inject({
      method: 'POST',
      url: '/billing/events',
      payload: body,
      headers: { 'content-type': 'text/plain' },
    });

    expect(response.statusCode).toBe(415);
  });
});

describe('a signed event is rejected', async () => {
  const { orgId } = await createTestOrganization(testApp);

  test.each([
    ['an unknown orgId', buildSubscriptionEvent(randomUUID(), 'active'), 404],
    ['a future occurredAt', buildSubscriptionEvent(orgId, 'active', getDayInstant(1)), 400],
    ['a trial without an end', buildSubscriptionEvent(orgId, 'trialing'), 400],
    ['a fractional amount', buildPaymentEvent(orgId, { amount: 149.5 }), 400],
  ])('with %s', async (_, event, statusCode) => {
    expect((await sendEvent(event)).statusCode).toBe(statusCode);
  });

  test('with malformed JSON', async () => {
    expect((await sendBody('{')).statusCode).toBe(400);
  });
});

test('a subscription event reaches devices through the change feed', async () => {
  const { orgId, security } = await createTestOrganization(testApp);
  const { changeSeq } = await security.getChanges();

  await sendEvent(buildSubscriptionEvent(orgId, 'cancelled'));

  expect((await security.getChanges(changeSeq)).subscription).toMatchObject({
    plan: 'Business',
    status: 'cancelled',
    writableUntil: getDayInstant(0),
  });
});

test('concurrent deliveries of one event have one effect', async () => {
  const { orgId } = await createTestOrganization(testApp);
  const event = buildSubscriptionEvent(orgId, 'past_due');

  const responses = await Promise.all([sendEvent(event), sendEvent(event)]);

  const where = { orgId, action: 'subscription.update' };
  expect(responses.map(({ statusCode }) => statusCode)).toEqual([204, 204]);
  expect(await testApp.database.auditEntry.count({ where })).toBe(1);
});

test.each(['012', '021', '102', '120', '201', '210'])(
  'the grace period starts at the first past_due event when events arrive in order %s',
  async (order) => {
    const { orgId, admin } = await createTestOrganization(testApp);
    clock.setTime(getDayInstant(3));

    for (const index of [...order].map(Number)) {
      const status = index === 0 ? 'active' : 'past_due';
      await sendEvent(buildSubscriptionEvent(orgId, status, getDayInstant(index)));
    }

    expect(await getSubscription(admin)).toMatchObject({
      status: 'past_due',
      writableUntil: getDayInstant(8),
    });
  },
);

test('a cancellation after the end of the trial keeps that end', async () => {
  const { orgId, admin } = await createTestOrganization(testApp);
  clock.setTime(getDayInstant(20));

  await sendEvent(buildSubscriptionEvent(orgId, 'cancelled', getDayInstant(20)));

  expect((await getSubscription(admin)).writableUntil).toBe(getDayInstant(14));
});

test.each([
  ['an earlier', getDayInstant(-1)],
  ['the same', getDayInstant(0)],
])('a late success with %s occurredAt does not revert a refund', async (_, occurredAt) => {
  const { orgId, admin } = await createTestOrganization(testApp);
  await sendEvent(buildPaymentEvent(orgId, { status: 'refunded' }));

  await sendEvent(buildPaymentEvent(orgId, { status: 'succeeded' }, occurredAt));

  expect(await admin.getItems('payments')).toMatchObject([{ status: 'refunded' }]);
});

test('a refund replaces the payment with the same id', async () => {
  const { orgId, admin } = await createTestOrganization(testApp);
  await sendEvent(buildPaymentEvent(orgId, {}, getDayInstant(-1)));

  await sendEvent(buildPaymentEvent(orgId, { status: 'refunded' }));

  expect(await admin.getItems('payments')).toMatchObject([{ status: 'refunded', amount: 14900 }]);
});

test('payments with one paidAt are each listed once across pages', async () => {
  const { orgId, admin } = await createTestOrganization(testApp);
  const { payment } = buildPaymentEvent(orgId);
  const ids = Array.from({ length: 60 }, (_, index) => `pay_${199 - index}`);
  await testApp.database.payment.createMany({
    data: ids.map((id) => ({ ...payment, id, orgId, status: 'succeeded' as const })),
  });

  const firstPage = (await admin.request('GET', 'payments')).json();
  const secondPageItems = await admin.getItems(`payments?cursor=${firstPage.nextCursor}`);

  expect([...firstPage.items, ...secondPageItems].map(({ id }) => id)).toEqual(ids);
});
