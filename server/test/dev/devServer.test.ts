import { expect, inject, onTestFinished, test } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { createDevConfig } from '../../dev/devConfig.ts';
import { startMailbox } from '../../dev/mailbox.ts';
import { startDevServer } from '../../dev/startDevServer.ts';

test('the browser preview may read a response with status 401', async () => {
  const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
  const config = createDevConfig({ DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0' });
  const { app } = await startDevServer(config, await startMailbox(), { isSeeded: false });
  onTestFinished(async () => {
    await app.close();
    await dropDatabase(databaseUrl);
  });

  const response = await app.inject({ url: '/me', headers: { origin: 'http://localhost:8081' } });

  expect(response).toMatchObject({
    statusCode: 401,
    headers: { 'access-control-allow-origin': '*' },
  });
});
