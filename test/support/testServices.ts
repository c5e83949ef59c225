import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createFakeBilling } from '../../dev/fakeBilling';
import { createFakePush } from '../../dev/fakePush';
import type { AppServices } from '../../src/shared/platform/services';
import { createSqlcipherDriver } from './sqlcipherDriver';
import { getServerAddresses } from './temporaryServer';

const directories: string[] = [];

afterAll(() => directories.forEach((directory) => rmSync(directory, { recursive: true })));

/** One device. Passing the same services to a new store is an app restart. */
export function createTestServices(overrides: Partial<AppServices> = {}) {
  const databaseDirectory = mkdtempSync(path.join(tmpdir(), 'gatebook-device-'));
  directories.push(databaseDirectory);
  const storedItems = new Map<string, string>();

  const services: AppServices = {
    apiUrl: getServerAddresses().apiUrl,
    secureStorage: {
      getItem: async (key) => storedItems.get(key) ?? null,
      setItem: async (key, value) => void storedItems.set(key, value),
      deleteItem: async (key) => void storedItems.delete(key),
    },
    databaseDriver: createSqlcipherDriver(databaseDirectory),
    connectivity: { subscribe: () => () => {} },
    photoFiles: {
      createUploadBody(base64) {
        const body = new FormData();
        body.append('photo', new Blob([Buffer.from(base64, 'base64')]), 'photo.jpg');
        return { body, dispose() {} };
      },
      deleteFile() {},
    },
    push: createFakePush(),
    billing: createFakeBilling(),
    // End-to-end tests cover these two.
    printing: {} as AppServices['printing'],
    documents: {} as AppServices['documents'],
    DateTimeInput: () => null,
    LayoutDirection: ({ children }) => children,
    applyNativeTheme() {},
    createId: randomUUID,
    createDatabaseKey: () => randomBytes(32).toString('hex'),
    getDeviceTime: Date.now,
    ...overrides,
  };
  return { services, databaseDirectory };
}
