import { createDatabaseIfMissing } from './databases.ts';
import { createDevConfig } from './devConfig.ts';
import { startMailbox } from './mailbox.ts';
import { DEMO_ACCOUNTS } from './seed/demoData.ts';
import { startDevServer } from './startDevServer.ts';

const INBOX_PORT = 8025;

// A development build on an iPad reaches the API over the local network.
const config = createDevConfig({ HOST: process.env.HOST ?? '0.0.0.0' });

await createDatabaseIfMissing(config.DATABASE_URL).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

const mailbox = await startMailbox({
  inboxPort: INBOX_PORT,
  onEmail: ({ to, subject }) => console.log(`Email to ${to}: ${subject}`),
});
const { app } = await startDevServer(config, mailbox, { isSeeded: true });
for (const signal of ['SIGINT', 'SIGTERM'])
  process.once(signal, () => void app.close().then(() => process.exit()));

console.log(`
Preview   http://localhost:8081
API       http://localhost:${config.PORT}/docs
Mailbox   ${mailbox.inboxUrl}

Demo accounts:
${DEMO_ACCOUNTS.map(({ email, description }) => `  ${email.padEnd(28)}${description}`).join('\n')}
`);
