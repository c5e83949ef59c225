import type { SendRequest } from '../../shared/api/httpClient';
import type { MutationResult } from '../../shared/api/types';
import type { AppServices } from '../../shared/platform/services';
import type { LocalDatabase } from '../database/localDatabase';

/** The groups of local data that screens subscribe to. `Visits` includes queues and roll calls. */
export const LOCAL_TAGS = [
  'Visits',
  'ReferenceData',
  'Notifications',
  'Watchlist',
  'Images',
  'SyncState',
] as const;
export type LocalTag = (typeof LOCAL_TAGS)[number];

export interface SyncNotice extends Pick<MutationResult, 'actorId'> {
  notice: NonNullable<MutationResult['notice']>;
  visitorName: string;
}

/** What the sync code needs for one signed-in user. It depends on neither React nor Redux. */
export interface SyncContext {
  userId: string;
  deviceId: string;
  database: LocalDatabase;
  /** Sends as `userId`, whoever signs in later. */
  sendRequest: SendRequest;
  services: Pick<AppServices, 'createId' | 'getDeviceTime' | 'photoFiles'>;
  onLocalChange(tags: LocalTag[]): void;
  onNotice(notice: SyncNotice): void;
}

export function getOrganizationHeaders(orgId: string) {
  return { 'X-Org-Id': orgId };
}
