import type { z } from 'zod';
import type { AppContext } from '../context.ts';
import { Prisma } from '../generated/prisma/client.ts';
import type { ScopedTransaction } from './client.ts';

/** A payload holds ids only: the job reads current rows, and the queue stores no personal data. */
export interface JobRequest {
  name: string;
  payload: object;
  runAt?: Date;
}

export interface Job {
  name: string;
  /** A crontab expression in UTC, for a job that runs on a schedule. */
  schedule?: string;
  run(context: AppContext, payload: unknown): Promise<void>;
}

export function defineJob<Payload extends object>(definition: {
  name: string;
  schedule?: string;
  payloadSchema: z.ZodType<Payload>;
  run(context: AppContext, payload: Payload): Promise<void>;
}) {
  const { name, schedule, payloadSchema } = definition;
  return {
    name,
    schedule,
    run: (context: AppContext, payload: unknown) =>
      definition.run(context, payloadSchema.parse(payload)),
    createRequest: (payload: Payload, runAt?: Date): JobRequest => ({ name, payload, runAt }),
  };
}

export function buildEnqueueSql(requests: JobRequest[]): Prisma.Sql {
  return Prisma.sql`
    SELECT count(graphile_worker.add_job(name, payload, run_at => "runAt"))::integer
    FROM json_to_recordset(${JSON.stringify(requests)}::json)
      AS request(name text, payload json, "runAt" timestamptz)`;
}

/** The jobs run only if `transaction` commits. */
export async function enqueueJobs(
  transaction: Pick<ScopedTransaction, '$queryRaw'>,
  requests: JobRequest[],
): Promise<void> {
  if (requests.length > 0) await transaction.$queryRaw(buildEnqueueSql(requests));
}
