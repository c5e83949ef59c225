import type { FastifyInstance } from 'fastify';
import { ApiError } from '../src/errors.ts';
import { findSignInCode, type Mailbox } from './mailbox.ts';
import { DEMO_ACCOUNTS } from './seed/demoData.ts';

/** Serves the account picker of the app's dev entry, which signs in through the real code flow. */
export function registerDemoRoutes(app: FastifyInstance, mailbox: Mailbox): void {
  app.get('/dev/accounts', async () => {
    const emails = DEMO_ACCOUNTS.map(({ email }) => email);
    const isSeeded =
      (await app.context.database.user.count({ where: { email: { in: emails } } })) > 0;
    return isSeeded ? DEMO_ACCOUNTS : [];
  });

  app.post<{ Body: { email: string } }>('/dev/sign-in-code', async ({ body: { email } }) => {
    if (!DEMO_ACCOUNTS.some((account) => account.email === email))
      throw new ApiError('NOT_FOUND', 'email is not a demo account');
    // Switching between demo accounts would soon reach the per-email limit.
    await app.context.database.rateLimit.deleteMany({ where: { key: { endsWith: `:${email}` } } });
    return { code: findSignInCode(mailbox.emails, email) };
  });
}
