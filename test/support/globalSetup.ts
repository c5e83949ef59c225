import { startTemporaryServer } from './temporaryServer';

declare global {
  var stopTemporaryServer: () => Promise<void>;
}

export default async function startServer() {
  globalThis.stopTemporaryServer = await startTemporaryServer();
}
