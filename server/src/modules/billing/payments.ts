import type { OrganizationContext } from '../../context.ts';
import type { OrganizationWrite } from '../../database/organizationWrite.ts';
import { PAGE_SIZE } from '../../database/pagination.ts';
import { requireFound } from '../../errors.ts';
import type { Payment } from '../../generated/prisma/client.ts';
import type { PaymentFields } from './schemas.ts';

/** Decides between two reports with the same occurredAt. */
const STATUS_RANKS = { failed: 0, succeeded: 1, refunded: 2 };

function isNewer(status: Payment['status'], changedAt: Date, stored: Payment): boolean {
  const differenceMs = changedAt.getTime() - (stored.changedAt?.getTime() ?? 0);
  return differenceMs === 0 ? STATUS_RANKS[status] > STATUS_RANKS[stored.status] : differenceMs > 0;
}

/** Keeps the latest report of each payment, whatever the order of arrival. */
export async function savePayment(
  { transaction, orgId }: OrganizationWrite,
  fields: PaymentFields,
  changedAt: Date,
): Promise<void> {
  const where = { orgId_id: { orgId, id: fields.id } };
  const stored = await transaction.payment.findUnique({ where });
  if (stored && !isNewer(fields.status, changedAt, stored)) return;
  const payment = { ...fields, orgId, changedAt };
  await transaction.payment.upsert({ where, create: payment, update: payment });
}

async function getPaymentCursorFilter({ database }: OrganizationContext, id: string) {
  const { paidAt } = requireFound(await database.payment.findFirst({ where: { id } }), 'cursor');
  return { OR: [{ paidAt: { lt: paidAt } }, { paidAt, id: { lt: id } }] };
}

/** Newest first. `cursor` is the id of the last payment of the previous page. */
export async function listPayments(context: OrganizationContext, cursor: string | undefined) {
  const rows = await context.database.payment.findMany({
    where: cursor ? await getPaymentCursorFilter(context, cursor) : {},
    orderBy: [{ paidAt: 'desc' }, { id: 'desc' }],
    take: PAGE_SIZE + 1,
  });
  const items = rows.slice(0, PAGE_SIZE);
  const lastItem = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem?.id ?? null };
}
