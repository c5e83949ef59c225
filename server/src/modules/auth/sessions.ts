import { randomBytes, randomUUID } from 'node:crypto';
import type { AppContext } from '../../context.ts';
import { ApiError } from '../../errors.ts';
import { idSchema } from '../../schemas.ts';
import { addMilliseconds, DAY_MS } from '../../time.ts';
import { hashSecret, signAccessToken, type SessionIdentity } from './tokens.ts';

/** Counted from the last refresh. */
const SESSION_LIFETIME_MS = 90 * DAY_MS;

export interface TokenPair {
  accessToken: string;
  refreshToken: string;
}

function createTokens(context: AppContext, identity: SessionIdentity) {
  const refreshToken = `${identity.sessionId}.${randomBytes(32).toString('base64url')}`;
  return {
    tokenPair: { accessToken: signAccessToken(context, identity), refreshToken },
    tokenHash: hashSecret(context, refreshToken),
    expiresAt: addMilliseconds(context.services.getCurrentTime(), SESSION_LIFETIME_MS),
  };
}

async function findSession(context: AppContext, refreshToken: string) {
  const sessionId = idSchema.safeParse(refreshToken.split('.')[0]);
  if (!sessionId.success) return null;
  return context.database.session.findFirst({
    where: { id: sessionId.data, expiresAt: { gt: context.services.getCurrentTime() } },
  });
}

export async function createSession(context: AppContext, email: string): Promise<TokenPair> {
  const user = await context.database.user.upsert({
    where: { email },
    create: { email },
    update: { email },
  });
  const identity = { userId: user.id, sessionId: randomUUID() };
  const { tokenPair, ...fields } = createTokens(context, identity);
  await context.database.session.create({
    data: { id: identity.sessionId, userId: user.id, ...fields },
  });
  return tokenPair;
}

/**
 * Rotates the refresh token. The previous token stays valid until its successor is used, which
 * covers a lost response. Any other token of the session is a reuse and revokes the session.
 */
export async function refreshSession(
  context: AppContext,
  refreshToken: string,
): Promise<TokenPair> {
  const session = await findSession(context, refreshToken);
  if (!session) throw new ApiError('UNAUTHENTICATED', 'refreshToken names no live session');

  const presentedHash = hashSecret(context, refreshToken);
  const { tokenPair, ...fields } = createTokens(context, {
    userId: session.userId,
    sessionId: session.id,
  });
  const rotation = await context.database.session.updateMany({
    where: {
      id: session.id,
      OR: [{ tokenHash: presentedHash }, { previousTokenHash: presentedHash }],
    },
    data: { ...fields, previousTokenHash: presentedHash },
  });
  if (rotation.count === 1) return tokenPair;

  await revokeSession(context, refreshToken);
  throw new ApiError('UNAUTHENTICATED', 'refreshToken was reused; the session is revoked');
}

export async function revokeSession(context: AppContext, refreshToken: string): Promise<void> {
  const session = await findSession(context, refreshToken);
  if (!session) return;
  await context.database.session.deleteMany({ where: { id: session.id } });
  context.realtime.disconnectSession(session.id);
}
