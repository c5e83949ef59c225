import { randomInt } from 'node:crypto';
import type { AppContext } from '../../context.ts';
import { consumeRateLimit, type RateLimitRule } from '../../database/rateLimit.ts';
import { renderEmail } from '../../email/renderEmail.ts';
import { ApiError } from '../../errors.ts';
import type { Texts } from '../../i18n/texts.ts';
import { addMilliseconds, MINUTE_MS } from '../../time.ts';
import { hashSecret } from './tokens.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const EMAIL_LIMIT: RateLimitRule = { name: 'sign_in_email', maxCount: 5, windowMs: 15 * MINUTE_MS };
// Sized for 300 colleagues behind one address, each with resends and mistyped codes.
const ADDRESS_LIMIT: RateLimitRule = {
  name: 'sign_in_address',
  maxCount: 2000,
  windowMs: 15 * MINUTE_MS,
};

interface SignInRequest {
  email: string;
  clientAddress: string;
}

/** Replaces any earlier code. It reads no user, so known and unknown emails get the same answer. */
export async function sendSignInCode(
  context: AppContext,
  { email, clientAddress }: SignInRequest,
  texts: Texts,
): Promise<void> {
  const { database, services } = context;
  const now = services.getCurrentTime();
  await consumeRateLimit(database, ADDRESS_LIMIT, clientAddress, now);
  await consumeRateLimit(database, EMAIL_LIMIT, email, now);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fields = {
    codeHash: hashSecret(context, `${email}:${code}`),
    attemptCount: 0,
    expiresAt: addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS),
  };
  await database.signInCode.upsert({
    where: { email },
    create: { email, ...fields },
    update: fields,
  });

  try {
    await services.mailer.send(
      renderEmail({
        to: email,
        texts,
        subject: texts.signIn.subject(code),
        heading: texts.signIn.heading,
        paragraphs: [texts.signIn.instruction(CODE_LIFETIME_MINUTES)],
        highlight: code,
        footnote: texts.signIn.footnote,
      }),
    );
  } catch (cause) {
    const message = 'the SMTP server did not accept the sign-in email';
    throw new ApiError('EMAIL_UNAVAILABLE', message, {}, { cause });
  }
}

/** Throws INVALID_CODE unless `code` is the current one, which it then deletes. */
export async function consumeSignInCode(
  context: AppContext,
  { email, clientAddress }: SignInRequest,
  code: string,
): Promise<void> {
  const { database, services } = context;
  const now = services.getCurrentTime();
  await consumeRateLimit(database, ADDRESS_LIMIT, clientAddress, now);

  // The attempt is counted before the comparison, so concurrent guesses share MAX_ATTEMPT_COUNT.
  const attempt = await database.signInCode.updateMany({
    where: { email, expiresAt: { gt: now }, attemptCount: { lt: MAX_ATTEMPT_COUNT } },
    data: { attemptCount: { increment: 1 } },
  });
  if (attempt.count === 1) {
    const codeHash = hashSecret(context, `${email}:${code}`);
    const deletion = await database.signInCode.deleteMany({ where: { email, codeHash } });
    if (deletion.count === 1) return;
  }
  throw new ApiError(
    'INVALID_CODE',
    `code is wrong, used, expired or past ${MAX_ATTEMPT_COUNT} attempts`,
  );
}
