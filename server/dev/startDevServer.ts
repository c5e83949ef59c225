import cors from '@fastify/cors';
import { createDirectoryPhotoStore } from '../src/adapters/directoryPhotoStore.ts';
import { createSmtpMailer } from '../src/adapters/smtpMailer.ts';
import { buildApp } from '../src/app.ts';
import type { Config } from '../src/config.ts';
import { migrateDatabase } from '../src/database/migrations.ts';
import { registerDemoRoutes } from './demoRoutes.ts';
import { createFakePush } from './fakePush.ts';
import type { Mailbox } from './mailbox.ts';
import { seedDatabase } from './seed/seedDatabase.ts';

/** The production app with dev services, the demo routes, and CORS for the browser preview. */
export async function startDevServer(
  config: Config,
  mailbox: Mailbox,
  options: { isSeeded: boolean },
) {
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
  registerDemoRoutes(app, mailbox);
  app.addHook('onClose', () => mailbox.close());

  if (options.isSeeded && (await app.context.database.user.count()) === 0)
    await seedDatabase(app.context);
  const apiUrl = await app.listen({ host: config.HOST, port: config.PORT });
  return { app, apiUrl };
}
