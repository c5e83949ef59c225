import { createHmac } from 'node:crypto';
import { expect, test } from 'vitest';
import { createTestOrganization } from '../support/testOrganization.ts';
import { buildSubscriptionEvent, createBillingTestApp, SECRET } from './support.ts';

const configuredApp = await createBillingTestApp();
const unconfiguredApp = await createBillingTestApp({});

test('the checkout URL names the organization, signed for one hour', async () => {
  const { orgId, admin } = await createTestOrganization(configuredApp);

  const { url } = (await admin.request('POST', 'subscription/checkout')).json();

  const expires = configuredApp.clock.getTime().getTime() / 1000 + 3600;
  const signature = createHmac('sha256', SECRET)
    .update(`checkout.${orgId}.${expires}`)
    .digest('hex');
  expect(url).toBe(
    `https://pay.test.example/checkout?site=1&orgId=${orgId}&expires=${expires}&signature=${signature}`,
  );
});

test('checkout is refused without BILLING_CHECKOUT_URL', async () => {
  const { admin } = await createTestOrganization(unconfiguredApp);

  const response = await admin.request('POST', 'subscription/checkout');

  expect(response.json().code).toBe('BILLING_NOT_CONFIGURED');
});

test('billing events are off without BILLING_EVENT_SECRET', async () => {
  const { orgId } = await createTestOrganization(unconfiguredApp);

  const response = await unconfiguredApp.sendEvent(buildSubscriptionEvent(orgId, 'active'));

  expect(response.statusCode).toBe(404);
});
