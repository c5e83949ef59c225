import type { PushPermission, PushService, PushTarget } from '../src/shared/platform/push';

interface FakePushState {
  permission: PushPermission;
  /** The answer to the system prompt. */
  promptResult: PushPermission;
  pendingTap: PushTarget | null;
  badgeCount: number;
  token: string;
}

declare global {
  /** An end-to-end test sets it before launch, for example to start from a tapped push. */
  var fakePushInitialState: Partial<FakePushState> | undefined;
  /** The latest fake, for an end-to-end test to inspect and drive. */
  var fakePush: { state: FakePushState; tapPush(target: PushTarget): void };
}

export function createFakePush(): PushService {
  const state: FakePushState = {
    permission: 'undetermined',
    promptResult: 'granted',
    pendingTap: null,
    badgeCount: 0,
    token: `fake-${Math.random().toString(36).slice(2)}`,
    ...globalThis.fakePushInitialState,
  };
  const tapListeners = new Set<(target: PushTarget) => void>();

  globalThis.fakePush = {
    state,
    tapPush(target) {
      state.pendingTap = target;
      for (const listener of [...tapListeners]) listener(target);
    },
  };

  return {
    getPermission: async () => state.permission,
    requestPermission: async () => void (state.permission = state.promptResult),
    // Stands for a user who allows notifications in Settings.
    openSettings: async () => void (state.permission = 'granted'),
    register: async () => ({ platform: 'ios', token: state.token }),
    unregister: async () => void (state.badgeCount = 0),
    setBadgeCount: async (count) => void (state.badgeCount = count),
    muteOrganization: () => () => {},
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      if (state.pendingTap) listener(state.pendingTap);
      return () => void tapListeners.delete(listener);
    },
    clearTap: () => void (state.pendingTap = null),
  };
}
