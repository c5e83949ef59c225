import type { SqlConnection } from '../../shared/platform/sqlConnection';
import { getLatestQueuedTime } from '../database/mutationTable';
import { getSetting, saveSetting } from '../database/settingsTable';

/** `receivedAt` is the device's time when the response with `serverTime` arrived. */
export function recordServerTime(
  sql: SqlConnection,
  serverTime: string,
  receivedAt: number,
): Promise<void> {
  const lastServerTime = Date.parse(serverTime);
  return saveSetting(sql, 'clock', { offsetMs: lastServerTime - receivedAt, lastServerTime });
}

/** The estimated server time, never earlier than a time that the device has seen or queued. */
export async function createTimestamp(sql: SqlConnection, deviceTime: number): Promise<string> {
  const { offsetMs, lastServerTime } = (await getSetting(sql, 'clock')) ?? {
    offsetMs: 0,
    lastServerTime: 0,
  };
  return new Date(
    Math.max(deviceTime + offsetMs, lastServerTime, await getLatestQueuedTime(sql)),
  ).toISOString();
}
