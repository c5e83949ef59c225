import { Platform } from 'react-native';
import appConfig from '../../../app.json';
import { createHttpClient } from '../api/httpClient';
import type { Schemas } from '../api/types';

type ErrorReport = Schemas['ErrorReportInput'];
export type ErrorReporter = (error: unknown, source: ErrorReport['source']) => Promise<void>;

const MAX_FRAME_COUNT = 30;
const REPORT_TIMEOUT_MS = 2000;
const FRAME_PATTERN = /^\s+at (?:([\w$.]{1,80}) \()?.*:(\d{1,10}):(\d{1,10})\)?$/;

function listFrames({ stack = '', message }: Error): string[] {
  // The stack starts with the message, whose own lines can look like frames.
  const lines = stack.replace(message, '').split('\n');
  return lines
    .flatMap((line) => {
      const [, functionName = '', lineNumber, column] = FRAME_PATTERN.exec(line) ?? [];
      return lineNumber ? `${functionName}@${lineNumber}:${column}` : [];
    })
    .slice(0, MAX_FRAME_COUNT);
}

/** Leaves out the error's message and properties, which can quote a visitor's details. */
export function createErrorReport(error: unknown, source: ErrorReport['source']): ErrorReport {
  const isError = error instanceof Error;
  return {
    source,
    errorType: isError && /^\w{1,60}$/.test(error.name) ? error.name : typeof error,
    frames: isError ? listFrames(error) : [],
    platform: Platform.OS,
    appVersion: appConfig.expo.version,
  };
}

/** The returned function never rejects, and skips a report that the server already has. */
export function createErrorReporter(apiUrl: string): ErrorReporter {
  const sendRequest = createHttpClient(apiUrl);
  const sentReports = new Set<string>();
  return async (error, source) => {
    const data = createErrorReport(error, source);
    const key = JSON.stringify(data);
    if (sentReports.has(key)) return;
    sentReports.add(key);
    try {
      await sendRequest({
        method: 'POST',
        url: '/diagnostics/errors',
        data,
        timeout: REPORT_TIMEOUT_MS,
      });
    } catch {
      sentReports.delete(key);
    }
  };
}
