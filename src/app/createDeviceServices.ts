import { getRandomBytes, randomUUID } from 'expo-crypto';
import { createDeviceConnectivity } from '../shared/platform/connectivity';
import { deviceDatabaseDriver } from '../shared/platform/databaseDriver';
import DateTimeInput from '../shared/platform/DateTimeInput';
import LayoutDirection from '../shared/platform/LayoutDirection';
import { applyNativeTheme } from '../shared/platform/nativeTheme';
import { devicePhotoFiles } from '../shared/platform/photoFiles';
import { createDevicePush } from '../shared/platform/push';
import { createBillingServiceFactory } from '../shared/platform/billing';
import { createDevicePrinting } from '../shared/platform/printing';
import { createDeviceDocuments } from '../shared/platform/documents';
import { deviceSecureStorage } from '../shared/platform/secureStorage';
import type { AppServices } from '../shared/platform/services';

export function createDeviceServices(apiUrl: string): AppServices {
  return {
    apiUrl,
    secureStorage: deviceSecureStorage,
    databaseDriver: deviceDatabaseDriver,
    connectivity: createDeviceConnectivity(),
    photoFiles: devicePhotoFiles,
    push: createDevicePush(),
    billing: createBillingServiceFactory(),
    printing: createDevicePrinting(),
    documents: createDeviceDocuments(),
    LayoutDirection,
    DateTimeInput,
    applyNativeTheme,
    createId: randomUUID,
    createDatabaseKey: () =>
      Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, '0')).join(''),
    getDeviceTime: () => Date.now(),
  };
}
