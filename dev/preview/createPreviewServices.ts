import { toByteArray } from 'base64-js';
import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { createBillingServiceFactory } from '../../src/shared/platform/billing';
import type { AppServices } from '../../src/shared/platform/services';
import { createFakePush } from '../fakePush';
import PreviewDateTimeInput from './PreviewDateTimeInput';
import PreviewLayoutDirection from './PreviewLayoutDirection';
import { createPreviewDocuments } from './previewDocuments';
import { createPreviewPrinting } from './previewPrinting';

/** A browser stand-in for each service that needs native code. */
export function createPreviewServices(): AppServices {
  // End-to-end tests store the address of their own server under this key.
  const apiUrl = localStorage.getItem('apiUrl') ?? `http://${location.hostname}:3000`;
  return {
    apiUrl,
    billing: createBillingServiceFactory(),
    createId: randomUUID,
    getDeviceTime: () => Date.now(),
    createDatabaseKey: () => 'unused',
    LayoutDirection: PreviewLayoutDirection,
    DateTimeInput: PreviewDateTimeInput,
    applyNativeTheme() {},
    push: createFakePush(),
    printing: createPreviewPrinting(),
    documents: createPreviewDocuments(),
    secureStorage: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    // The browser build of expo-sqlite has no SQLCipher.
    databaseDriver: {
      open: (fileName) => openDatabaseAsync(fileName, { useNewConnection: true }),
      delete: (fileName) => deleteDatabaseAsync(fileName),
    },
    connectivity: {
      subscribe(listener) {
        const abortController = new AbortController();
        for (const eventName of ['online', 'offline'])
          addEventListener(eventName, listener, abortController);
        return () => abortController.abort();
      },
    },
    photoFiles: {
      createUploadBody(base64) {
        const body = new FormData();
        body.append(
          'photo',
          new Blob([new Uint8Array(toByteArray(base64))], { type: 'image/jpeg' }),
          'photo.jpg',
        );
        return { body, dispose() {} };
      },
      deleteFile: (uri) => URL.revokeObjectURL(uri),
    },
  };
}
