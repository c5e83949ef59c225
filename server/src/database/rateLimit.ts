import { ApiError } from '../errors.ts';
import type { ScopedTransaction } from './client.ts';

export interface RateLimitRule {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Counts one request by `subject` in a fixed window that all server processes share. */
export async function consumeRateLimit(
  database: Pick<ScopedTransaction, '$queryRaw'>,
  rule: RateLimitRule,
  subject: string,
  now: Date,
): Promise<void> {
  const expiresAt = new Date(now.getTime() + rule.windowMs);
  const [{ requestCount }] = await database.$queryRaw<[{ requestCount: number }]>`
    INSERT INTO rate_limits AS existing (key, "requestCount", "expiresAt")
    VALUES (${`${rule.name}:${subject}`}, 1, ${expiresAt})
    ON CONFLICT (key) DO UPDATE SET
      "requestCount" = CASE WHEN existing."expiresAt" > ${now} THEN existing."requestCount" + 1 ELSE 1 END,
      "expiresAt" = CASE WHEN existing."expiresAt" > ${now} THEN existing."expiresAt" ELSE ${expiresAt} END
    RETURNING "requestCount"`;
  if (requestCount > rule.maxCount) {
    throw new ApiError(
      'RATE_LIMITED',
      `${rule.name} allows ${rule.maxCount} requests in ${rule.windowMs / 1000} s`,
    );
  }
}
