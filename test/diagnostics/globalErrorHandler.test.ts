import { waitFor } from '@testing-library/react-native';
import { installGlobalErrorHandler } from '../../src/shared/diagnostics/installGlobalErrorHandler';

const originalHandler = ErrorUtils.getGlobalHandler();

afterEach(() => {
  ErrorUtils.setGlobalHandler(originalHandler);
  Reflect.deleteProperty(globalThis, 'HermesInternal');
});

/** Returns the list that receives each report's source and each call of the previous handler. */
function installRecordingHandler(): string[] {
  const calls: string[] = [];
  ErrorUtils.setGlobalHandler(() => calls.push('previous handler'));
  installGlobalErrorHandler(async (_error, source) => void calls.push(source));
  return calls;
}

test("a fatal error is reported before it reaches React Native's handler", async () => {
  const calls = installRecordingHandler();

  ErrorUtils.getGlobalHandler()(new Error('failed'), true);

  await waitFor(() => expect(calls).toEqual(['fatal', 'previous handler']));
});

test('on Hermes, an unhandled rejection is reported as an uncaught error', async () => {
  const enablePromiseRejectionTracker = jest.fn();
  Object.assign(globalThis, { HermesInternal: { enablePromiseRejectionTracker } });
  const calls = installRecordingHandler();

  enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, new Error('failed'));

  await waitFor(() => expect(calls).toEqual(['uncaught', 'previous handler']));
});
