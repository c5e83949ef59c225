import { createOrganizationContext, type AppContext } from '../../context.ts';
import { runOrganizationWrite } from '../../database/organizationWrite.ts';
import { requireFound } from '../../errors.ts';
import { createValidationError } from '../../schemas.ts';
import { addMilliseconds } from '../../time.ts';
import { savePayment } from './payments.ts';
import { refreshSubscription } from './refreshSubscription.ts';
import type { BillingEvent } from './schemas.ts';
import { CLOCK_TOLERANCE_MS } from './signatures.ts';

/** Applying an event again has no further effect. */
export async function applyBillingEvent(context: AppContext, event: BillingEvent): Promise<void> {
  const { id, orgId, occurredAt } = event;
  // An event from the future would override every event until then.
  if (occurredAt > addMilliseconds(context.services.getCurrentTime(), CLOCK_TOLERANCE_MS))
    throw createValidationError([['occurredAt', 'must not be in the future']]);
  requireFound(
    await context.database.organization.findUnique({ where: { id: orgId } }),
    `organization ${orgId}`,
  );

  await runOrganizationWrite(createOrganizationContext(context, orgId), async (write) => {
    if (event.type === 'payment.updated') return savePayment(write, event.payment, occurredAt);
    const { count: insertedCount } = await write.transaction.subscriptionChange.createMany({
      data: { id, orgId, occurredAt, ...event.subscription },
      skipDuplicates: true,
    });
    if (insertedCount > 0) await refreshSubscription(write);
  });
}
