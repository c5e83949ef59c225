import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { scopeDatabase, type Database } from '../../database/client.ts';
import { enqueueJobs } from '../../database/jobs.ts';
import { requireFound } from '../../errors.ts';
import type { Organization, Subscription } from '../../generated/prisma/client.ts';
import { idSchema, localDateSchema, parseInput } from '../../schemas.ts';
import { addMilliseconds, getLaterInstant, getLocalDayStart } from '../../time.ts';
import { refreshSubscriptionJob } from './refreshSubscriptionJob.ts';
import { subscriptionStateSchema, type SubscriptionState } from './schemas.ts';
import { formatSubscription } from './subscriptionRules.ts';

const USAGE =
  'Usage: npm run set-subscription -- --org <id> --plan <name> --status <status> [--until YYYY-MM-DD]';
const STRING_OPTION = { type: 'string' } as const;

const targetSchema = z.object({ org: idSchema, until: localDateSchema.optional() });

async function describeOrganizations(database: Database, now: Date): Promise<string> {
  const rows = await database.$queryRaw<(Subscription & Pick<Organization, 'name'>)[]>`
    SELECT subscriptions.*, name FROM subscriptions JOIN organizations ON id = "orgId" ORDER BY name`;
  const lines = rows.map((row) =>
    [row.orgId, row.name, row.plan, formatSubscription(row, now).status].join('\t'),
  );
  return [USAGE, ...lines].join('\n');
}

function enqueueChange(database: Database, orgId: string, state: SubscriptionState, now: Date) {
  return scopeDatabase(database, orgId).$transaction(async (transaction) => {
    const latest = await transaction.subscriptionChange.findFirst({
      orderBy: { occurredAt: 'desc' },
    });
    // The command overrides every stored change, also one from a clock that runs ahead.
    const occurredAt = latest ? getLaterInstant(now, addMilliseconds(latest.occurredAt, 1)) : now;
    await transaction.subscriptionChange.create({
      data: { id: randomUUID(), orgId, occurredAt, ...state },
    });
    await enqueueJobs(transaction, [refreshSubscriptionJob.createRequest({ orgId })]);
  });
}

/** Returns the text to print. Without `args` it lists the organizations. */
export async function runSubscriptionCommand(
  database: Database,
  args: string[],
  now: Date,
): Promise<string> {
  if (args.length === 0) return describeOrganizations(database, now);

  const { values } = parseArgs({
    args,
    options: {
      org: STRING_OPTION,
      plan: STRING_OPTION,
      status: STRING_OPTION,
      until: STRING_OPTION,
    },
  });
  const { org: orgId, until } = parseInput(targetSchema, values);
  const { name, timezone } = requireFound(
    await database.organization.findUnique({ where: { id: orgId } }),
    `organization ${orgId}`,
  );
  const isTrial = values.status === 'trialing';
  if (isTrial && !until) throw new Error('--until is required when --status is trialing');
  const state = parseInput(subscriptionStateSchema, {
    plan: values.plan,
    status: values.status,
    [isTrial ? 'trialEndsAt' : 'currentPeriodEnd']:
      until && getLocalDayStart(until, timezone).toISOString(),
  });

  await enqueueChange(database, orgId, state, now);
  return `Queued plan ${state.plan} and status ${state.status} for ${name}. A running server applies it at once.`;
}
