import { createHmac } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import { z } from 'zod';
import type { AppContext } from '../../context.ts';
import { ApiError } from '../../errors.ts';
import { MINUTE_MS } from '../../time.ts';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

export interface SessionIdentity {
  userId: string;
  sessionId: string;
}

type TokenContext = Pick<AppContext, 'config' | 'services'>;

const claimsSchema = z.object({ sub: z.string(), sid: z.string() });

/** Keyed, so that a copy of the database does not reveal a 6-digit code by enumeration. */
export function hashSecret({ config }: TokenContext, secret: string): string {
  return createHmac('sha256', config.JWT_SECRET).update(`secret:${secret}`).digest('hex');
}

export function signAccessToken(
  { config, services }: TokenContext,
  identity: SessionIdentity,
): string {
  const signClaims = createSigner({
    key: config.JWT_SECRET,
    algorithm: 'HS256',
    expiresIn: ACCESS_TOKEN_LIFETIME_MS,
    clockTimestamp: services.getCurrentTime().getTime(),
  });
  return signClaims({ sub: identity.userId, sid: identity.sessionId });
}

export function verifyAccessToken(
  { config, services }: TokenContext,
  accessToken: string | undefined,
): SessionIdentity {
  const verifyClaims = createVerifier({
    key: config.JWT_SECRET,
    algorithms: ['HS256'],
    clockTimestamp: services.getCurrentTime().getTime(),
  });
  try {
    const claims = claimsSchema.parse(verifyClaims(accessToken ?? ''));
    return { userId: claims.sub, sessionId: claims.sid };
  } catch {
    throw new ApiError('UNAUTHENTICATED', 'access token is missing, invalid or expired');
  }
}
