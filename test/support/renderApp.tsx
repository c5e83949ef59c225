import { act, render } from '@testing-library/react-native';
import { useStore } from 'react-redux';
import App from '../../src/app/App';
import type { AppServices } from '../../src/shared/platform/services';
import { closeSession } from '../../src/store/session/closeSession';
import type { AppStore } from '../../src/store/store';

/** For `findBy` queries, which wait for a real server and a real database. */
export const WAIT_OPTIONS = { timeout: 30_000 };

const stores: AppStore[] = [];

/** React's switch for the "not wrapped in act" warning. The testing library's `act` overrides it. */
function setActEnvironment(isEnabled: boolean): void {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: isEnabled });
}

afterEach(async () => {
  // On a full disk, closeSession closes everything and then reports the cache that it kept.
  for (const store of stores.splice(0))
    await act(() => store.dispatch(closeSession('requested')).catch(() => {}));
});

/** Renders the whole app, and returns its store. The session is closed after the test. */
export function renderApp(services: AppServices): AppStore {
  // The server, the socket and timers update the app at moments that no act call can enclose.
  setActEnvironment(false);
  const onStore = jest.fn<null, [AppStore]>(() => null);
  const StoreReader = () => onStore(useStore() as AppStore);
  render(
    <App services={services}>
      <StoreReader />
    </App>,
  );
  const store = onStore.mock.lastCall?.[0];
  if (!store) throw new Error('<App> did not render its children');
  stores.push(store);
  return store;
}
