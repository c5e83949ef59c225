import type { ErrorReporter } from './errorReports';

/** Reports errors thrown outside rendering. Returns the function that restores the previous handler. */
export function installGlobalErrorHandler(reportError: ErrorReporter): () => void {
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    // The previous handler ends the process for a fatal error, so the report goes first.
    void reportError(error, isFatal ? 'fatal' : 'uncaught').then(() =>
      previousHandler(error, isFatal),
    );
  });
  return () => ErrorUtils.setGlobalHandler(previousHandler);
}
