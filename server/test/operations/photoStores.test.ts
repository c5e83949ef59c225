import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { createDevConfig } from '../../dev/devConfig.ts';
import { openPhotoStore } from '../../src/adapters/openPhotoStore.ts';
import { startFakeS3 } from './fakeS3.ts';

const photoDirectory = await mkdtemp(path.join(tmpdir(), 'gatebook-photos-'));
const fakeS3 = await startFakeS3();
afterAll(async () => {
  await rm(photoDirectory, { recursive: true });
  await fakeS3.close();
});

const settingsByStore: Record<string, Record<string, string>> = {
  directory: { PHOTO_DIRECTORY: photoDirectory },
  'fake S3': {
    PHOTO_DIRECTORY: 's3://photos',
    S3_ENDPOINT: fakeS3.endpoint,
    S3_ACCESS_KEY_ID: 'test',
    S3_SECRET_ACCESS_KEY: 'test',
  },
};
// A real store takes its S3_* settings from the environment. See docs/deployment.md.
const { TEST_S3_BUCKET } = process.env;
if (TEST_S3_BUCKET) settingsByStore['real S3'] = { PHOTO_DIRECTORY: `s3://${TEST_S3_BUCKET}` };

const createKey = () => `${randomUUID()}/${randomUUID()}-full.jpg`;

describe.each(Object.entries(settingsByStore))('%s photo store', async (_name, settings) => {
  const store = await openPhotoStore(createDevConfig(settings));

  test('returns the bytes that were stored', async () => {
    const key = createKey();
    const bytes = randomBytes(300_000);

    await store.put(key, bytes);

    expect((await store.get(key))?.equals(bytes)).toBe(true);
  });

  test('replaces the bytes of an existing key', async () => {
    const key = createKey();
    await store.put(key, Buffer.from('first version'));

    await store.put(key, Buffer.from('second'));

    expect(String(await store.get(key))).toBe('second');
  });

  test('returns null for an unknown key', async () => {
    expect(await store.get(createKey())).toBeNull();
  });

  test('returns null for a deleted key', async () => {
    const key = createKey();
    await store.put(key, Buffer.from('photo'));

    await store.delete(key);

    expect(await store.get(key)).toBeNull();
  });

  test('deletes an unknown key without an error', async () => {
    await expect(store.delete(createKey())).resolves.toBeUndefined();
  });
});
