import { Prisma } from '../generated/prisma/client.ts';

// A prepared `SELECT *` fails once a migration adds a column under a running server.
function listColumns(tableName: string, fields: Record<string, string>): string {
  return Object.values(fields)
    .map((field) => `${tableName}."${field}"`)
    .join(', ');
}

export const ORGANIZATION_COLUMNS = listColumns(
  'organizations',
  Prisma.OrganizationScalarFieldEnum,
);
export const SUBSCRIPTION_COLUMNS = listColumns(
  'subscriptions',
  Prisma.SubscriptionScalarFieldEnum,
);
