import type pg from 'pg';
import type { Config } from './config.ts';
import { scopeDatabase, type Database, type ScopedDatabase } from './database/client.ts';
import type { Organization, Subscription } from './generated/prisma/client.ts';
import type { Realtime } from './modules/realtime/rooms.ts';
import type { Actor } from './rules/visitRules.ts';
import type { Services } from './services.ts';

/** For work that spans organizations: sign-in, profiles and jobs. */
export interface AppContext {
  config: Config;
  services: Services;
  database: Database;
  /** For hot reads whose rows go straight into a response. Its SQL must name orgId. */
  pool: pg.Pool;
  realtime: Realtime;
}

/** For work within one organization. Its `database` reaches only that organization's rows. */
export interface OrganizationContext extends Omit<AppContext, 'database'> {
  orgId: string;
  database: ScopedDatabase;
}

/** An active member's request. Every field was read from PostgreSQL for this request. */
export interface MemberContext extends OrganizationContext {
  actor: Actor & { displayName: string; locale: string; accessChangeSeq: number };
  organization: Organization;
  subscription: Subscription;
}

export function createOrganizationContext(context: AppContext, orgId: string): OrganizationContext {
  return { ...context, orgId, database: scopeDatabase(context.database, orgId) };
}
