import { requireActiveSession, type AppThunk } from '../../../store/runtime';
import { submitMutation } from '../../../store/sync/syncThunks';
import { listPresentVisits, type RollCallWithVisits } from './rollCallApi';

export const startRollCall = (): AppThunk<Promise<void>> => async (dispatch, getState, runtime) => {
  const { session, orgId } = requireActiveSession(runtime, getState());
  const visits = await session.database.read((sql) => listPresentVisits(sql, orgId));
  const payload = { rollCallId: session.services.createId(), visitIds: visits.map(({ id }) => id) };
  await dispatch(submitMutation({ type: 'roll_call.start', visitId: null, payload }));
};

export function markVisitor(rollCallId: string, visitId: string, isSafe: boolean) {
  const payload = { rollCallId, visitId, isSafe };
  return submitMutation({ type: 'roll_call.mark', visitId: null, payload });
}

export function endRollCall({ rollCall, visits }: RollCallWithVisits) {
  const payload = { rollCallId: rollCall.id, visitIds: visits.map(({ id }) => id) };
  return submitMutation({ type: 'roll_call.end', visitId: null, payload });
}
