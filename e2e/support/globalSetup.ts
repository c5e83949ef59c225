import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { FullConfig } from '@playwright/test';
import sirv from 'sirv';
import { startTemporaryServer } from '../../test/support/temporaryServer';

/** Serves the preview that `npm run build:preview` exported, and starts the real server. */
export default async function startServers(config: FullConfig) {
  const stopServer = await startTemporaryServer({ isSeeded: config.metadata.isSeeded });
  const previewServer = createServer(sirv('dev/dist', { dotfiles: true }));
  await once(previewServer.listen(0, '127.0.0.1'), 'listening');
  process.env.PREVIEW_URL = `http://127.0.0.1:${(previewServer.address() as AddressInfo).port}`;

  return async () => {
    previewServer.close();
    await stopServer();
  };
}
