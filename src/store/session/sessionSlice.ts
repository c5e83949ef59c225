import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Profile } from '../../shared/api/types';

export type SignOutReason = 'requested' | 'session_expired' | 'deactivated' | 'account_deleted';

interface SessionState {
  status: 'restoring' | 'signed_out' | 'signed_in' | 'database_unreadable';
  profile: Profile | null;
  orgId: string | null;
  signOutReason: SignOutReason | null;
  /** The emails of signed-out users who have unsent changes on this device. */
  unsentEmails: string[];
}

const initialState: SessionState = {
  status: 'restoring',
  profile: null,
  orgId: null,
  signOutReason: null,
  unsentEmails: [],
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<Pick<SessionState, 'profile' | 'orgId'>>) => ({
      ...initialState,
      ...payload,
      status: 'signed_in' as const,
    }),
    signedOut: (
      _state,
      { payload }: PayloadAction<Pick<SessionState, 'signOutReason' | 'unsentEmails'>>,
    ) => ({ ...initialState, ...payload, status: 'signed_out' as const }),
    databaseOpenFailed: () => ({ ...initialState, status: 'database_unreadable' as const }),
    profileLoaded: (state, { payload }: PayloadAction<Profile>) => ({ ...state, profile: payload }),
    organizationActivated: (state, { payload }: PayloadAction<string | null>) => ({
      ...state,
      orgId: payload,
    }),
  },
  selectors: {
    selectAcceptedMemberships: createSelector(
      [(state: SessionState) => state.profile],
      (profile) => profile?.memberships.filter(({ accepted }) => accepted) ?? [],
    ),
    selectActiveMembership: ({ profile, orgId }) =>
      profile?.memberships.find((membership) => membership.orgId === orgId),
  },
});

export const { signedIn, signedOut, databaseOpenFailed, profileLoaded, organizationActivated } =
  sessionSlice.actions;
export const { selectAcceptedMemberships, selectActiveMembership } = sessionSlice.selectors;
