import type { FastifyInstance } from 'fastify';
import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type { AppContext } from '../context.ts';
import { createPool } from '../database/client.ts';
import { JOBS } from '../modules/index.ts';

const CONCURRENCY = 4;

export function createTaskList(context: AppContext): TaskList {
  return Object.fromEntries(
    JOBS.map((job) => [job.name, (payload: unknown) => job.run(context, payload)]),
  );
}

/** Runs queued and scheduled jobs while `app` listens. */
export function registerJobs(app: FastifyInstance): void {
  const pool = createPool(app.context.config.DATABASE_URL, (error) =>
    app.log.warn({ err: error }, 'job connection failed'),
  );
  let startingRunner: Promise<Runner> | undefined;

  app.addHook('onListen', async () => {
    startingRunner = run({
      pgPool: pool,
      concurrency: CONCURRENCY,
      noHandleSignals: true,
      taskList: createTaskList(app.context),
      parsedCronItems: parseCronItems(
        JOBS.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
      ),
      logger: new Logger(
        () => (level, message) => app.log[level === 'error' ? 'error' : 'debug'](message),
      ),
    });
    await startingRunner;
  });

  app.addHook('onClose', async () => {
    await (await startingRunner)?.stop();
    await pool.end();
  });
}
