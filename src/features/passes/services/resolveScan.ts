import { FailureError, getFailure } from '../../../shared/api/failures';
import { parseScanCode, type ScanCode } from '../../../shared/api/generated/passRules';
import type { SqlConnection } from '../../../shared/platform/sqlConnection';
import { findVisit, type LocalVisit } from '../../../store/database/visitQueries';
import { requireActiveSession, type AppThunk } from '../../../store/runtime';
import { selectIsOffline } from '../../../store/sync/syncSlice';
import { convertToLocalVisit } from '../../visits/services/visitsApi';
import { passesApi } from './passesApi';

export type ScanRefusal = 'unreadable' | 'otherOrganization' | 'unknown' | 'unknownOffline';
export type ScanResult = { refusal: ScanRefusal } | { kind: ScanCode['kind']; visit: LocalVisit };

async function findScannedVisit(sql: SqlConnection, { kind, orgId, token }: ScanCode) {
  if (kind === 'badge') return findVisit(sql, orgId, token);
  const [row] = await sql.getAllAsync<{ id: string }>(
    "SELECT id FROM visits WHERE orgId = ? AND projected ->> 'passToken' = ?",
    [orgId, token],
  );
  return row ? findVisit(sql, orgId, row.id) : null;
}

function getScanResult({ kind }: ScanCode, visit: LocalVisit): ScanResult {
  return visit.anonymizedAt ? { refusal: 'unknown' } : { kind, visit };
}

/** Finds the visit of a scanned `text` on the device, and else on the server. */
export const resolveScan =
  (text: string): AppThunk<Promise<ScanResult>> =>
  async (dispatch, getState, runtime) => {
    const { session, orgId } = requireActiveSession(runtime, getState());
    const code = parseScanCode(text);
    if (!code) return { refusal: 'unreadable' };
    if (code.orgId !== orgId) return { refusal: 'otherOrganization' };

    const readVisit = () => session.database.read((sql) => findScannedVisit(sql, code));
    let visit = await readVisit();
    if (!visit && !selectIsOffline(getState())) {
      // The visit may be newer than the last sync.
      await session.recordSync.run();
      visit = await readVisit();
    }
    if (visit) return getScanResult(code, visit);
    if (selectIsOffline(getState())) return { refusal: 'unknownOffline' };

    // The visit may be older than the device's history.
    const { data, error } = await dispatch(
      passesApi.endpoints.getScannedVisit.initiate(code, { subscribe: false, forceRefetch: true }),
    );
    if (data && !error) return getScanResult(code, convertToLocalVisit(data));
    const failure = getFailure(error);
    if (failure.code !== 'NOT_FOUND') throw new FailureError(failure);
    return { refusal: 'unknown' };
  };
