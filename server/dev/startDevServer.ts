import { randomBytes } from 'node:crypto';
import cors from '@fastify/cors';
import { createDirectoryPhotoStore } from '../src/adapters/directoryPhotoStore.ts';
import { createSmtpMailer } from '../src/adapters/smtpMailer.ts';
import { buildApp } from '../src/app.ts';
import type { Config } from '../src/config.ts';
import { migrateDatabase } from '../src/database/migrations.ts';
import { CHECKOUT_PATH, checkoutRoutes } from './checkoutRoutes.ts';
import { registerDemoRoutes } from './demoRoutes.ts';
import { createFakePush } from './fakePush.ts';
import type { Mailbox } from './mailbox.ts';
import { seedDatabase } from './seed/seedDatabase.ts';

/** The production app with dev services, the demo and checkout routes, and CORS for the browser preview. */
export async function startDevServer(
  baseConfig: Config,
  mailbox: Mailbox,
  options: { isSeeded: boolean },
) {
  const secret = baseConfig.BILLING_EVENT_SECRET ?? randomBytes(32).toString('hex');
  const config = { ...baseConfig, BILLING_EVENT_SECRET: secret };
  await migrateDatabase(config.DATABASE_URL);
  const app = await buildApp(config, {
    mailer: createSmtpMailer(mailbox.smtpUrl, config.MAIL_FROM),
    photoStore: createDirectoryPhotoStore(config.PHOTO_DIRECTORY),
    pushService: createFakePush(),
    getCurrentTime: () => new Date(),
  });
  void app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: '*',
    maxAge: 600,
  });
  // The plugin's hook runs after authentication, so a 401 or 403 would lack this header.
  app.addHook('onSend', async (_request, reply) => {
    reply.header('access-control-allow-origin', '*');
  });
  registerDemoRoutes(app, mailbox);
  void app.register(checkoutRoutes, { secret });
  app.addHook('onClose', () => mailbox.close());

  if (options.isSeeded && (await app.context.database.user.count()) === 0)
    await seedDatabase(app.context);
  const apiUrl = await app.listen({ host: config.HOST, port: config.PORT });
  // With PORT 0 the address is known only now. Routes read these two settings for each request.
  if (config.PORT === 0) config.PUBLIC_URL = apiUrl;
  config.BILLING_CHECKOUT_URL ??= new URL(CHECKOUT_PATH, config.PUBLIC_URL).href;
  return { app, apiUrl };
}
