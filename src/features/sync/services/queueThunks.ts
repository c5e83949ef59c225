import type { Mutation } from '../../../shared/api/types';
import { deleteMutations, getVisitIds, listMutations } from '../../../store/database/mutationTable';
import { deletePhoto, listPhotos, recordPhotoAttempt } from '../../../store/database/photoTables';
import { reprojectVisits } from '../../../store/database/visitWrites';
import { requireActiveSession, requireSession, type AppThunk } from '../../../store/runtime';
import { deleteRejectedMutation, requeueMutation } from '../../../store/sync/resolveRejections';

/** Sends the rejected mutation at `position` again, with `corrections` merged into its payload. */
export const retryMutation =
  (position: number, corrections?: Partial<Mutation['payload']>): AppThunk<Promise<void>> =>
  async (_dispatch, getState, runtime) => {
    const { session, orgId } = requireActiveSession(runtime, getState());
    await requeueMutation(session, orgId, position, corrections);
    void session.recordSync.run();
  };

export const discardMutation =
  (position: number): AppThunk<Promise<void>> =>
  async (_dispatch, getState, runtime) => {
    const { session, orgId } = requireActiveSession(runtime, getState());
    await deleteRejectedMutation(session, orgId, position);
  };

export const retryPhoto =
  (photoId: string): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, runtime) => {
    const session = requireSession(runtime);
    await session.database.write((sql) => recordPhotoAttempt(sql, photoId, null));
    session.onLocalChange(['Visits']);
    void session.photoSync.run();
  };

export const discardPhoto =
  (photoId: string): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, runtime) => {
    const session = requireSession(runtime);
    await session.database.write((sql) => deletePhoto(sql, photoId));
    session.onLocalChange(['Visits']);
  };

/** Deletes both queues of an organization that the user is no longer a member of. */
export const discardOrganizationQueues =
  (orgId: string): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, runtime) => {
    const session = requireSession(runtime);
    await session.database.write(async (sql) => {
      const queue = await listMutations(sql, orgId);
      await deleteMutations(sql, queue);
      for (const { id } of await listPhotos(sql, orgId)) await deletePhoto(sql, id);
      await reprojectVisits(sql, orgId, getVisitIds(queue));
    });
    session.onLocalChange(['Visits']);
  };
