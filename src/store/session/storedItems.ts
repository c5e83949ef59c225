import type { TokenPair } from '../../shared/api/types';
import type { AppServices } from '../../shared/platform/services';
import type { Preferences } from '../preferencesSlice';

export interface Credentials extends TokenPair {
  userId: string;
}

/** What the device keeps outside any user's database. */
interface StoredItems {
  credentials: Credentials;
  preferences: Partial<Preferences>;
  /** The emails of signed-out users whose queue is not empty. */
  unsentEmails: string[];
}

type StorageServices = Pick<AppServices, 'secureStorage'>;

export async function readStoredItem<Key extends keyof StoredItems>(
  { secureStorage }: StorageServices,
  key: Key,
): Promise<StoredItems[Key] | null> {
  const text = await secureStorage.getItem(key);
  return text === null ? null : (JSON.parse(text) as StoredItems[Key]);
}

export function writeStoredItem<Key extends keyof StoredItems>(
  { secureStorage }: StorageServices,
  key: Key,
  value: StoredItems[Key] | null,
): Promise<void> {
  return value === null
    ? secureStorage.deleteItem(key)
    : secureStorage.setItem(key, JSON.stringify(value));
}
