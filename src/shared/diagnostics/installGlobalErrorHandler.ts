import type { ErrorReporter } from './errorReports';

/** The part of Hermes's global `HermesInternal` that React Native's types leave out. */
interface RejectionTracking {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean;
    onUnhandled(id: number, rejection: unknown): void;
  }): void;
}

/** React Native enables this tracker only in development, so a release would ignore rejections. */
function trackUnhandledRejections(): void {
  const hermes: RejectionTracking | null =
    typeof HermesInternal === 'undefined' ? null : HermesInternal;
  hermes?.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_id, rejection) => ErrorUtils.getGlobalHandler()(rejection, false),
  });
}

/**
 * Reports errors thrown outside rendering, and unhandled promise rejections. Returns the function
 * that restores the previous handler.
 */
export function installGlobalErrorHandler(reportError: ErrorReporter): () => void {
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    // The previous handler ends the process for a fatal error, so the report goes first.
    void reportError(error, isFatal ? 'fatal' : 'uncaught').then(() =>
      previousHandler(error, isFatal),
    );
  });
  trackUnhandledRejections();
  return () => ErrorUtils.setGlobalHandler(previousHandler);
}
