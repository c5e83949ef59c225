import { createDirectoryPhotoStore } from './adapters/directoryPhotoStore.ts';
import { createPushGateway } from './adapters/pushGateway.ts';
import { createSmtpMailer } from './adapters/smtpMailer.ts';
import { buildApp } from './app.ts';
import { parseConfig } from './config.ts';

const config = parseConfig(process.env);
const app = await buildApp(config, {
  mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
  photoStore: createDirectoryPhotoStore(config.PHOTO_DIRECTORY),
  pushService: createPushGateway(config),
  getCurrentTime: () => new Date(),
});

for (const signal of ['SIGINT', 'SIGTERM'])
  process.once(signal, () => void app.close().then(() => process.exit()));
await app.listen({ host: config.HOST, port: config.PORT });
