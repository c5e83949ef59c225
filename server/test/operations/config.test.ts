import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { expect, inject, test } from 'vitest';
import { openPhotoStore } from '../../src/adapters/openPhotoStore.ts';
import { parseProductionConfig } from '../../src/config.ts';
import { listPendingMigrations } from '../../src/database/migrations.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/gatebook',
  JWT_SECRET: randomBytes(32).toString('hex'),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'desk@test.example',
  PUBLIC_URL: 'https://gatebook.test.example',
  PHOTO_DIRECTORY: 'photos',
};
const devEnvironment = parseEnv(
  readFileSync(new URL('../../dev/dev.env', import.meta.url), 'utf8'),
) as Record<string, string>;

function parseWith(overrides: Record<string, string | undefined>) {
  return parseProductionConfig({ ...REQUIRED_VARIABLES, ...overrides });
}

test.each(Object.keys(REQUIRED_VARIABLES))('names %s when it is not set', (name) => {
  expect(() => parseWith({ [name]: undefined })).toThrow(`${name}: is not set`);
});

test.each([
  { name: 'JWT_SECRET', problem: 'short', value: 'k3J9x7Qw2Lp5' },
  { name: 'JWT_SECRET', problem: 'repetitive', value: 'ab'.repeat(32) },
  { name: 'JWT_SECRET', problem: 'the committed dev value', value: devEnvironment.JWT_SECRET },
  { name: 'BILLING_EVENT_SECRET', problem: 'repetitive', value: 'a'.repeat(32) },
  { name: 'PUBLIC_URL', problem: 'without TLS', value: 'http://gatebook.test.example' },
  { name: 'PUBLIC_URL', problem: 'not a URL', value: 'gatebook' },
  { name: 'TRUST_PROXY', problem: 'not an address', value: 'true' },
])('names $name when it is $problem', ({ name, value }) => {
  expect(() => parseWith({ [name]: value })).toThrow(`${name}: must`);
});

test('treats an empty optional variable as not set', () => {
  expect(parseWith({ PUSH_GATEWAY_URL: '' }).PUSH_GATEWAY_URL).toBeUndefined();
});

test('turns load shedding on in production', () => {
  expect(parseWith({}).MAX_EVENT_LOOP_DELAY_MS).toBe(1000);
});

test('requires S3_ENDPOINT when PHOTO_DIRECTORY names a bucket', async () => {
  const config = parseWith({ PHOTO_DIRECTORY: 's3://photos' });

  await expect(openPhotoStore(config)).rejects.toThrow('S3_ENDPOINT: is not set');
});

test('names PHOTO_DIRECTORY when it is not writable', async () => {
  const config = parseWith({ PHOTO_DIRECTORY: import.meta.filename });

  await expect(openPhotoStore(config)).rejects.toThrow('PHOTO_DIRECTORY: cannot write');
});

test('names DATABASE_URL when the database does not exist', async () => {
  const databaseUrl = `${inject('templateDatabaseUrl')}_missing`;

  await expect(listPendingMigrations(databaseUrl)).rejects.toThrow('DATABASE_URL: cannot connect');
});
