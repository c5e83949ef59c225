import { z } from 'zod';
import { SubscriptionStatus } from '../../generated/prisma/enums.ts';
import { instantSchema } from '../../schemas.ts';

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
