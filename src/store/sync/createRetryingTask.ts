const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

export interface RetryingTask {
  /** Resolves after a run that began after this call. Never rejects. */
  run(): Promise<void>;
  /** Cancels retries, and resolves once no run is in flight. */
  stop(): Promise<void>;
}

/** Single-flight: calls during a run share one further run. A failed run is retried with backoff. */
export function createRetryingTask(performTask: () => Promise<void>): RetryingTask {
  let lastRun = Promise.resolve();
  let nextRun: Promise<void> | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  async function attemptTask(): Promise<void> {
    nextRun = null;
    clearTimeout(retryTimer);
    if (isStopped) return;
    try {
      await performTask();
      failureCount = 0;
    } catch {
      const delayMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** failureCount++);
      // Jitter keeps the desks of one site from retrying simultaneously.
      if (!isStopped) retryTimer = setTimeout(run, delayMs * (0.5 + Math.random() / 2));
    }
  }

  function run(): Promise<void> {
    if (!nextRun) {
      nextRun = lastRun.then(attemptTask);
      lastRun = nextRun;
    }
    return nextRun;
  }

  function stop(): Promise<void> {
    isStopped = true;
    clearTimeout(retryTimer);
    return lastRun;
  }

  return { run, stop };
}
