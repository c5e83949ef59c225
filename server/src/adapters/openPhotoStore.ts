import { randomUUID } from 'node:crypto';
import { ConfigError, type Config } from '../config.ts';
import { serializeError } from '../serializeError.ts';
import type { PhotoStore } from '../services.ts';
import { createDirectoryPhotoStore } from './directoryPhotoStore.ts';

const S3_PREFIX = 's3://';

async function createPhotoStore(config: Config): Promise<PhotoStore> {
  const location = config.PHOTO_DIRECTORY;
  if (!location.startsWith(S3_PREFIX)) return createDirectoryPhotoStore(location);

  function requireSetting(name: Extract<keyof Config, `S3_${string}`>): string {
    const value = config[name];
    if (!value) throw new ConfigError(`${name}: is not set, and PHOTO_DIRECTORY names a bucket`);
    return value;
  }

  const options = {
    bucket: location.slice(S3_PREFIX.length),
    endpoint: requireSetting('S3_ENDPOINT'),
    region: config.S3_REGION,
    accessKeyId: requireSetting('S3_ACCESS_KEY_ID'),
    secretAccessKey: requireSetting('S3_SECRET_ACCESS_KEY'),
  };
  // Imported on demand, so that a server with a directory does not load the AWS SDK.
  const { createS3PhotoStore } = await import('./s3PhotoStore.ts');
  return createS3PhotoStore(options);
}

/** Returns the store that PHOTO_DIRECTORY names, or throws a ConfigError if it refuses a write. */
export async function openPhotoStore(config: Config): Promise<PhotoStore> {
  const photoStore = await createPhotoStore(config);
  const key = `write-check-${randomUUID()}`;
  try {
    await photoStore.put(key, Buffer.from(key));
    await photoStore.delete(key);
  } catch (error) {
    throw new ConfigError(
      `PHOTO_DIRECTORY: cannot write to ${config.PHOTO_DIRECTORY} (${serializeError(error).message})`,
    );
  }
  return photoStore;
}
