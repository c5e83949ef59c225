import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import { Logger, parseCronItems, run, type TaskList, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import type { AppContext } from '../context.ts';
import { createPool } from '../database/client.ts';
import {
  HEARTBEAT_INTERVAL_MS,
  recordHeartbeat,
  unlockAbandonedJobs,
} from '../database/jobWorkers.ts';
import { JOBS } from '../modules/jobs.ts';
import { serializeError } from '../serializeError.ts';

const CONCURRENCY = 4;

/** graphile-worker logs the message of a job's error and stores it in `last_error`. */
function throwRedactedError(error: unknown): never {
  const { message, stack } = serializeError(error);
  throw Object.assign(new Error(message), { stack });
}

export function createTaskList(context: AppContext): TaskList {
  return Object.fromEntries(
    JOBS.map((job) => [
      job.name,
      async (payload: unknown) => {
        try {
          await job.run(context, payload);
        } catch (error) {
          throwRedactedError(error);
        }
      },
    ]),
  );
}

async function startWorker(context: AppContext, pool: pg.Pool, log: FastifyBaseLogger) {
  const worker = { id: '', isRunning: true };
  const events = new EventEmitter() as WorkerEvents;
  events.on('pool:create', ({ workerPool }) => (worker.id = workerPool.id));
  events.on('stop', () => (worker.isRunning = false));

  const runner = await run({
    pgPool: pool,
    events,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    taskList: createTaskList(context),
    parsedCronItems: parseCronItems(
      JOBS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
    logger: new Logger(
      () => (level, message) => log[level === 'error' ? 'error' : 'debug'](message),
    ),
    // Only batched results are retried. Otherwise a lost connection is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  });
  return Object.assign(worker, { runner });
}

/** Sends heartbeats until `signal` aborts, and replaces a worker that an outage has stopped. */
async function superviseWorker(app: FastifyInstance, pool: pg.Pool, signal: AbortSignal) {
  const { context, log } = app;
  let worker: Awaited<ReturnType<typeof startWorker>> | undefined;
  while (!signal.aborted) {
    try {
      if (!worker?.isRunning) worker = await startWorker(context, pool, log);
      await recordHeartbeat(context.database, worker.id);
      await unlockAbandonedJobs(context.database);
    } catch (error) {
      log.warn({ err: error }, 'job worker heartbeat failed');
    }
    // Rejects when `signal` aborts.
    await sleep(HEARTBEAT_INTERVAL_MS, undefined, { signal }).catch(() => {});
  }
  if (worker?.isRunning) await worker.runner.stop();
}

/** Runs queued and scheduled jobs while `app` listens. */
export function registerJobs(app: FastifyInstance): void {
  const pool = createPool(app.context.config.DATABASE_URL, (error) =>
    app.log.warn({ err: error }, 'job connection failed'),
  );
  const abortController = new AbortController();
  let supervision: Promise<void> | undefined;

  app.addHook('onListen', async () => {
    supervision = superviseWorker(app, pool, abortController.signal);
  });
  app.addHook('onClose', async () => {
    abortController.abort();
    await supervision;
    await pool.end();
  });
}
