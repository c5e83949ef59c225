import { createHmac, timingSafeEqual } from 'node:crypto';
import { ApiError } from '../../errors.ts';
import { MINUTE_MS } from '../../time.ts';

export const SIGNATURE_HEADER = 'gatebook-signature';
export const CLOCK_TOLERANCE_MS = 5 * MINUTE_MS;

const HEADER_PATTERN = /^t=(\d{1,12}),v1=([0-9a-f]{64})$/;

function computeDigest(secret: string, prefix: string, content: Buffer | string): string {
  return createHmac('sha256', secret).update(`${prefix}.`).update(content).digest('hex');
}

export function getUnixTime(instant: Date): number {
  return Math.floor(instant.getTime() / 1000);
}

/** The value of SIGNATURE_HEADER for a request that is sent at `sentAt`. */
export function signEvent(secret: string, body: string, sentAt: Date): string {
  const timestamp = String(getUnixTime(sentAt));
  return `t=${timestamp},v1=${computeDigest(secret, timestamp, body)}`;
}

export function verifyEventSignature(secret: string, header: string, body: Buffer, now: Date) {
  const [, timestamp, digest] = HEADER_PATTERN.exec(header) ?? [];
  if (
    !timestamp ||
    !digest ||
    !timingSafeEqual(Buffer.from(digest), Buffer.from(computeDigest(secret, timestamp, body)))
  ) {
    throw new ApiError('UNAUTHENTICATED', `header ${SIGNATURE_HEADER} does not match the body`);
  }
  if (Math.abs(now.getTime() - Number(timestamp) * 1000) > CLOCK_TOLERANCE_MS) {
    throw new ApiError(
      'UNAUTHENTICATED',
      `signature timestamp ${timestamp} is more than ${CLOCK_TOLERANCE_MS} ms from server time`,
    );
  }
}

/** The non-numeric prefix keeps this digest from being valid as the signature of an event. */
export function signCheckout(secret: string, orgId: string, expires: string): string {
  return computeDigest(secret, 'checkout', `${orgId}.${expires}`);
}
