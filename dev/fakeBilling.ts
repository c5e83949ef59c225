import { FailureError, type FailureCode } from '../src/shared/api/failures';
import type { Subscription } from '../src/shared/api/types';
import type { BillingServiceFactory, Payment } from '../src/shared/platform/billing';
import { DAY_MS } from '../src/shared/utils/time';

interface FakeBillingState {
  /** Overrides fields of the default, a trial that ends in 14 days. */
  subscription: Partial<Subscription>;
  payments: Payment[];
  /** Makes every call fail with this code. */
  failureCode: FailureCode | null;
  managePlanCount: number;
}

/** Tests read and write `state`. */
export function createFakeBilling(initialState: Partial<FakeBillingState> = {}) {
  const trialEndsAt = new Date(Date.now() + 14 * DAY_MS).toISOString();
  const state: FakeBillingState = {
    subscription: {},
    payments: [],
    failureCode: null,
    managePlanCount: 0,
    ...initialState,
  };

  async function respond<Result>(getResult: () => Result): Promise<Result> {
    if (state.failureCode)
      throw new FailureError({ code: state.failureCode, message: 'state.failureCode is set' });
    return getResult();
  }

  const createService: BillingServiceFactory = (_sendRequest, orgId) => ({
    getSubscription: () =>
      respond(() => ({
        orgId,
        plan: 'Trial',
        status: 'trialing',
        trialEndsAt,
        writableUntil: trialEndsAt,
        currentPeriodEnd: null,
        pastDueSince: null,
        ...state.subscription,
      })),
    listPayments: () => respond(() => state.payments),
    openManagePlan: () => respond(() => void state.managePlanCount++),
  });
  return Object.assign(createService, { state });
}
