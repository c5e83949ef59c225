import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Logger, runOnce } from 'graphile-worker';
import { afterAll, beforeEach, inject, vi } from 'vitest';
import {
  createTemporaryDatabase,
  disableSynchronousCommit,
  dropDatabase,
} from '../../dev/databases.ts';
import { createDevConfig } from '../../dev/devConfig.ts';
import { createFakePush } from '../../dev/fakePush.ts';
import { createDirectoryPhotoStore } from '../../src/adapters/directoryPhotoStore.ts';
import { buildApp } from '../../src/app.ts';
import { createTaskList } from '../../src/plugins/jobs.ts';
import type { Email, Services } from '../../src/services.ts';

/**
 * The injected clock's time at the start of each test, a Monday. It lies in the future, so that
 * the job runner, which reads PostgreSQL's clock, never starts a delayed job by itself.
 */
export const START_TIME = '2077-01-11T15:00:00.000Z';

const JOB_RESULT_TIMEOUT_MS = 10_000;

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** Call at the top level of a test file. It builds the app on that file's own database. */
export async function createTestApp(
  overrides: { config?: Record<string, string>; services?: Partial<Services> } = {},
) {
  const databaseUrl = await createTemporaryDatabase(inject('templateDatabaseUrl'));
  await disableSynchronousCommit(databaseUrl);
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'gatebook-photos-'));
  const config = createDevConfig({
    DATABASE_URL: databaseUrl,
    PHOTO_DIRECTORY: photoDirectory,
    LOG_LEVEL: 'error',
    ...overrides.config,
  });

  let currentTime = new Date(START_TIME);
  const clock = {
    getTime: () => currentTime,
    setTime: (instant: string) => void (currentTime = new Date(instant)),
    advance: (milliseconds: number) =>
      void (currentTime = new Date(currentTime.getTime() + milliseconds)),
  };
  /** Newest first. */
  const emails: Email[] = [];
  const push = createFakePush();
  const app = await buildApp(config, {
    mailer: { send: async (email) => void emails.unshift(email) },
    photoStore: createDirectoryPhotoStore(photoDirectory),
    pushService: push,
    getCurrentTime: clock.getTime,
    ...overrides.services,
  });
  await app.ready();

  beforeEach(() => clock.setTime(START_TIME));
  afterAll(async () => {
    await app.close();
    await dropDatabase(databaseUrl);
    await rm(photoDirectory, { recursive: true });
  });

  return {
    app,
    clock,
    emails,
    push,
    photoDirectory,
    database: app.context.database,
    /** Resolves to the URL. A listening app also runs jobs by itself. */
    listen: () => app.listen({ host: '127.0.0.1', port: 0 }),
    /** Runs the queued jobs that are due by the injected clock. */
    async runJobs() {
      const startedAt = new Date();
      await app.context.database.$executeRaw`
        SELECT graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
        FROM graphile_worker.jobs WHERE run_at <= ${clock.getTime()}`;
      await runOnce({
        connectionString: databaseUrl,
        taskList: createTaskList(app.context),
        noHandleSignals: true,
        logger: new Logger(() => () => {}),
      });
      // runOnce resolves before it has recorded the last job's result.
      await vi.waitUntil(async () => {
        const lockedJobs = await app.context.database.$queryRaw<unknown[]>`
          SELECT id FROM graphile_worker.jobs WHERE locked_at >= ${startedAt}`;
        return lockedJobs.length === 0;
      }, JOB_RESULT_TIMEOUT_MS);
    },
  };
}
