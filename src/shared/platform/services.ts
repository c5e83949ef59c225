import { createContext, useContext, type ComponentType } from 'react';
import type { Connectivity } from './connectivity';
import type { DatabaseDriver } from './databaseDriver';
import type { DateTimeInputProps } from './DateTimeInput';
import type { LayoutDirectionProps } from './LayoutDirection';
import type { applyNativeTheme } from './nativeTheme';
import type { PhotoFiles } from './photoFiles';
import type { PushService } from './push';
import type { BillingServiceFactory } from './billing';
import type { Printing } from './printing';
import type { Documents } from './documents';
import type { SecureStorage } from './secureStorage';

/** Everything outside the JavaScript process. An entry point passes it to `<App>`. */
export interface AppServices {
  apiUrl: string;
  secureStorage: SecureStorage;
  databaseDriver: DatabaseDriver;
  connectivity: Connectivity;
  photoFiles: PhotoFiles;
  push: PushService;
  billing: BillingServiceFactory;
  printing: Printing;
  documents: Documents;
  LayoutDirection: ComponentType<LayoutDirectionProps>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  applyNativeTheme: typeof applyNativeTheme;
  createId(): string;
  /** 32 random bytes in hexadecimal. */
  createDatabaseKey(): string;
  /** The device's own clock, in milliseconds since the epoch. It may be wrong. */
  getDeviceTime(): number;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext');
  return services;
}
