import type { FastifyInstance } from 'fastify';
import { openPhotoStore } from './adapters/openPhotoStore.ts';
import { createPushGateway } from './adapters/pushGateway.ts';
import { createSmtpMailer } from './adapters/smtpMailer.ts';
import { buildApp } from './app.ts';
import {
  ConfigError,
  createListenError,
  exitOnConfigError,
  parseProductionConfig,
} from './config.ts';
import { listPendingMigrations } from './database/migrations.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_SWEEP_MS = 100;

/** Finishes the requests and jobs in progress, then exits. */
async function shutDown(app: FastifyInstance, signal: string): Promise<void> {
  app.log.info({ signal }, 'shutting down');
  setTimeout(() => {
    app.log.error(`shutdown exceeded SHUTDOWN_TIMEOUT_MS ${SHUTDOWN_TIMEOUT_MS}`);
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  // A keep-alive connection whose request ends during shutdown would otherwise stay open.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_SWEEP_MS);
  await app.close();
  process.exit();
}

async function startServer(): Promise<void> {
  const config = parseProductionConfig(process.env);
  const photoStore = await openPhotoStore(config);
  const pendingNames = await listPendingMigrations(config.DATABASE_URL);
  if (pendingNames.length > 0) {
    throw new ConfigError(
      `DATABASE_URL: the database lacks ${pendingNames.length} migrations. Run \`npm run migrate\``,
    );
  }

  const pushService = createPushGateway(config);
  const app = await buildApp(config, {
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    photoStore,
    pushService,
    getCurrentTime: () => new Date(),
  });
  if (!pushService) app.log.warn('PUSH_GATEWAY_URL is not set; notifications go out by email only');

  await app.ready();
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.once(signal, () => void shutDown(app, signal));
  // Node's own report would print the error's message and properties, which can hold visitor data.
  process.on('uncaughtException', (error) => {
    app.log.fatal({ err: error }, 'uncaught exception');
    process.exit(1);
  });
  await app.listen({ host: config.HOST, port: config.PORT }).catch((error: unknown) => {
    throw createListenError('HOST, PORT', error);
  });
}

await startServer().catch(exitOnConfigError);
