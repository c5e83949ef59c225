import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface ServerAddresses {
  apiUrl: string;
  inboxUrl: string;
  databaseUrl: string;
  photoDirectory: string;
}

/** Starts the real server on its own database, and returns the function that stops it. */
export async function startTemporaryServer({ isSeeded = false } = {}) {
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/temporaryServer.ts', ...(isSeeded ? ['--seed'] : [])],
    { cwd: 'server', stdio: ['pipe', 'pipe', 'inherit'] },
  );
  const exit = once(child, 'exit');
  const lines = createInterface(child.stdout);
  const [addresses] = await Promise.race([
    once(lines, 'line'),
    exit.then(() => Promise.reject(new Error('the test server exited at start'))),
  ]);
  lines.on('line', console.log);
  // Test workers inherit the environment of the global setup.
  process.env.TEST_SERVER_ADDRESSES = addresses;

  return async () => {
    child.stdin.end();
    await exit;
  };
}

export function getServerAddresses(): ServerAddresses {
  return JSON.parse(process.env.TEST_SERVER_ADDRESSES ?? '');
}
