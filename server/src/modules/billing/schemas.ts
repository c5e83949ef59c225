import { z } from 'zod';
import { PaymentStatus, SubscriptionStatus } from '../../generated/prisma/enums.ts';
import { createTextSchema, idSchema, instantSchema, integerSchema } from '../../schemas.ts';

export const subscriptionSchema = z
  .object({
    orgId: z.string(),
    plan: z.string(),
    status: z.enum(SubscriptionStatus),
    trialEndsAt: instantSchema.nullable(),
    currentPeriodEnd: instantSchema.nullable(),
    pastDueSince: instantSchema.nullable(),
    writableUntil: instantSchema.nullable(),
  })
  .meta({ id: 'Subscription' });

/** An id that the operator's billing system chose. */
export const externalIdSchema = z.string().regex(/^[!-~]{1,200}$/, 'must be printable ASCII');

export const paymentSchema = z
  .object({
    id: externalIdSchema,
    amount: integerSchema.describe('In the minor unit that ISO 4217 defines for currency.'),
    currency: z.string().regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code'),
    status: z.enum(PaymentStatus),
    paidAt: instantSchema,
  })
  .meta({ id: 'Payment' });

export const checkoutSchema = z.object({ url: z.string() }).meta({ id: 'Checkout' });

export const subscriptionStateSchema = z
  .object({
    plan: createTextSchema({ minLength: 1, maxLength: 60 }),
    status: z.enum(SubscriptionStatus),
    trialEndsAt: instantSchema.nullable().default(null),
    currentPeriodEnd: instantSchema.nullable().default(null),
  })
  .refine(({ status, trialEndsAt }) => status !== 'trialing' || trialEndsAt !== null, {
    path: ['trialEndsAt'],
    message: 'is required when status is trialing',
  });

const eventFields = { id: externalIdSchema, orgId: idSchema, occurredAt: instantSchema };

export const billingEventSchema = z
  .discriminatedUnion('type', [
    z.object({
      ...eventFields,
      type: z.literal('subscription.updated'),
      subscription: subscriptionStateSchema,
    }),
    z.object({ ...eventFields, type: z.literal('payment.updated'), payment: paymentSchema }),
  ])
  .meta({ id: 'BillingEvent' });

export type BillingEvent = z.output<typeof billingEventSchema>;
export type PaymentFields = z.output<typeof paymentSchema>;
export type SubscriptionState = z.output<typeof subscriptionStateSchema>;
