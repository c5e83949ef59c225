import { Linking } from 'react-native';
import type { SendRequest } from '../api/httpClient';
import type { Schemas, Subscription } from '../api/types';

export type Payment = Schemas['Payment'];

/** Each method rejects with a FailureError: NETWORK_UNAVAILABLE, or the code of the refusal. */
export interface BillingService {
  getSubscription(): Promise<Subscription>;
  /** Newest first. */
  listPayments(): Promise<Payment[]>;
  openManagePlan(): Promise<void>;
}

/** Binds the service to the signed-in user and the active organization. */
export type BillingServiceFactory = (sendRequest: SendRequest, orgId: string) => BillingService;

export function createBillingServiceFactory(): BillingServiceFactory {
  return (sendRequest, orgId) => {
    async function listPaymentsFrom(cursor?: string): Promise<Payment[]> {
      const { items, nextCursor } = await sendRequest<{
        items: Payment[];
        nextCursor: string | null;
      }>({ url: `/orgs/${orgId}/payments`, params: { cursor } });
      return nextCursor ? [...items, ...(await listPaymentsFrom(nextCursor))] : items;
    }

    return {
      getSubscription: () => sendRequest({ url: `/orgs/${orgId}/subscription` }),
      listPayments: () => listPaymentsFrom(),
      async openManagePlan() {
        const { url } = await sendRequest<Schemas['Checkout']>({
          method: 'POST',
          url: `/orgs/${orgId}/subscription/checkout`,
          data: {},
        });
        await Linking.openURL(url);
      },
    };
  };
}
