import { fileURLToPath } from 'node:url';
import { parseConfig, type Config } from '../src/config.ts';

process.loadEnvFile(fileURLToPath(new URL('dev.env', import.meta.url)));

export function createDevConfig(overrides: Record<string, string> = {}): Config {
  return parseConfig({
    // The dev server replaces SMTP_URL with the address of its mailbox.
    SMTP_URL: 'smtp://127.0.0.1:1025',
    PUBLIC_URL: 'http://localhost:3000',
    PHOTO_DIRECTORY: fileURLToPath(new URL('.data/photos', import.meta.url)),
    LOG_LEVEL: 'warn',
    ...process.env,
    ...overrides,
  });
}
