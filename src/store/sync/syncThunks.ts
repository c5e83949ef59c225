import type { LocalVisit } from '../database/visitQueries';
import { requireActiveSession, type AppThunk } from '../runtime';
import { enqueueMutation, enqueuePhoto, type MutationDraft } from './enqueueMutations';
import { assignProvisionalBadges } from './provisionalBadges';
import { selectIsOffline } from './syncSlice';

/** How long a check-in waits for its badge number before it gets a provisional one. */
const BADGE_TIMEOUT_MS = 2000;

export const requestSync =
  (): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, { session }) =>
    session?.recordSync.run();

/** Resolves once the change is committed to the device. The sync follows in the background. */
export const submitMutation =
  (draft: MutationDraft, photoBase64?: string | null): AppThunk<Promise<void>> =>
  async (_dispatch, getState, runtime) => {
    const { session, orgId } = requireActiveSession(runtime, getState());
    await enqueueMutation(session, orgId, draft, {
      photoBase64,
      isOffline: selectIsOffline(getState()),
    });
    const visitIds = draft.visitId === null ? [] : [draft.visitId];
    // The sync repeats the assignment, and reports its failure.
    const badgeTimer = setTimeout(
      () => assignProvisionalBadges(session, orgId, visitIds).catch(() => {}),
      BADGE_TIMEOUT_MS,
    );
    void session.recordSync.run().then(() => clearTimeout(badgeTimer));
  };

export const submitPhoto =
  (visit: LocalVisit, base64: string): AppThunk<Promise<void>> =>
  async (_dispatch, getState, runtime) => {
    const { session } = requireActiveSession(runtime, getState());
    await enqueuePhoto(session, visit, base64);
    void session.photoSync.run();
  };
