import { PrismaPg } from '@prisma/adapter-pg';
import pg from 'pg';
import { Prisma, PrismaClient } from '../generated/prisma/client.ts';

const CONNECTION_TIMEOUT_MS = 10_000;
const TRANSACTION_TIMEOUT_MS = 60_000;

export type Database = PrismaClient;
export type ScopedDatabase = ReturnType<typeof scopeDatabase>;
export type ScopedTransaction = Omit<
  ScopedDatabase,
  '$connect' | '$disconnect' | '$on' | '$transaction' | '$extends'
>;

export function createPool(connectionString: string, onError: (error: Error) => void): pg.Pool {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // In any other session time zone Prisma stores shifted instants.
    options: '-c timezone=UTC',
  });
  // Without both listeners, a lost connection is an uncaught exception.
  pool.on('error', onError);
  pool.on('connect', (client) => client.on('error', onError));
  return pool;
}

/** SQL that starts with `-- statement: <name>` is prepared once per connection. */
function getStatementName(sql: string): string {
  return /^\s*-- statement: (\w+)/.exec(sql)?.[1] ?? '';
}

export function createDatabase(pool: pg.Pool): Database {
  return new PrismaClient({
    adapter: new PrismaPg(pool, { statementNameGenerator: ({ sql }) => getStatementName(sql) }),
    // The default format quotes query arguments, which hold visitor data.
    errorFormat: 'minimal',
    transactionOptions: { maxWait: CONNECTION_TIMEOUT_MS, timeout: TRANSACTION_TIMEOUT_MS },
  });
}

const TENANT_MODELS = new Set(
  Object.values(Prisma.ModelName).filter((model) => 'orgId' in Prisma[`${model}ScalarFieldEnum`]),
);

/**
 * Returns a client that adds `orgId` to every query on a model with that column.
 * It does not cover raw SQL, which must name `orgId` itself.
 */
export function scopeDatabase(database: Database, orgId: string) {
  return database.$extends({
    query: {
      $allModels: {
        $allOperations({ model, operation, args, query }) {
          if (!TENANT_MODELS.has(model)) return query(args);
          if ('data' in args) assertSameOrganization(args.data, orgId);
          if ('create' in args) assertSameOrganization(args.create, orgId);
          if (operation.startsWith('create')) return query(args);
          const where = 'where' in args ? args.where : {};
          return query({ ...args, where: { ...where, orgId } } as typeof args);
        },
      },
    },
  });
}

function assertSameOrganization(data: object | undefined, orgId: string): void {
  for (const row of [data ?? []].flat()) {
    if ('orgId' in row && row.orgId !== orgId) {
      throw new Error(`data.orgId ${String(row.orgId)} differs from the client's orgId ${orgId}`);
    }
  }
}
