import type { BaseQueryApi } from '@reduxjs/toolkit/query';
import { getFailure, type Failure } from '../../../shared/api/failures';
import type { Subscription } from '../../../shared/api/types';
import type { BillingService, Payment } from '../../../shared/platform/billing';
import { requireActiveSession, type AppState, type Runtime } from '../../../store/runtime';
import { serverApi } from '../../../store/serverApi';

/** The payment history stays available for this long when the service becomes unreachable. */
const CACHE_LIFETIME_SECONDS = 24 * 60 * 60;

async function callBilling<Result>(
  { extra, getState }: BaseQueryApi,
  sendCall: (billing: BillingService) => Promise<Result>,
): Promise<{ data: Result } | { error: Failure }> {
  try {
    const runtime = extra as Runtime;
    const { session, orgId } = requireActiveSession(runtime, getState() as AppState);
    return { data: await sendCall(runtime.services.billing(session.sendRequest, orgId)) };
  } catch (error) {
    return { error: getFailure(error) };
  }
}

export const { useGetBillingQuery, useOpenManagePlanMutation } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getBilling: build.query<{ subscription: Subscription; payments: Payment[] }, void>({
      queryFn: (_argument, api) =>
        callBilling(api, async (billing) => {
          const [subscription, payments] = await Promise.all([
            billing.getSubscription(),
            billing.listPayments(),
          ]);
          return { subscription, payments };
        }),
      keepUnusedDataFor: CACHE_LIFETIME_SECONDS,
    }),
    openManagePlan: build.mutation<null, void>({
      queryFn: (_argument, api) =>
        callBilling<null>(api, (billing) => billing.openManagePlan().then(() => null)),
    }),
  }),
});
