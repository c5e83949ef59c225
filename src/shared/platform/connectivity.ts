import { addEventListener, configure } from '@react-native-community/netinfo';

export interface Connectivity {
  /** Calls `listener` when the network changes. Only a request shows whether it works. */
  subscribe(listener: () => void): () => void;
}

export function createDeviceConnectivity(): Connectivity {
  // NetInfo's reachability probe calls a third-party host. Sync requests are the real probe.
  configure({ reachabilityShouldRun: () => false });
  return { subscribe: (listener) => addEventListener(listener) };
}
