import type { MemberContext } from '../../context.ts';
import { ApiError } from '../../errors.ts';
import { addMilliseconds, HOUR_MS } from '../../time.ts';
import { getUnixTime, signCheckout } from './signatures.ts';

const LINK_LIFETIME_MS = HOUR_MS;

/** The signature proves to the operator's checkout that an admin of orgId opened it. */
export function createCheckoutUrl({ config, orgId, services }: MemberContext): string {
  if (!config.BILLING_CHECKOUT_URL)
    throw new ApiError('BILLING_NOT_CONFIGURED', 'BILLING_CHECKOUT_URL is not set');

  const url = new URL(config.BILLING_CHECKOUT_URL);
  url.searchParams.set('orgId', orgId);
  if (config.BILLING_EVENT_SECRET) {
    const expiresAt = addMilliseconds(services.getCurrentTime(), LINK_LIFETIME_MS);
    const expires = String(getUnixTime(expiresAt));
    url.searchParams.set('expires', expires);
    url.searchParams.set('signature', signCheckout(config.BILLING_EVENT_SECRET, orgId, expires));
  }
  return url.href;
}
