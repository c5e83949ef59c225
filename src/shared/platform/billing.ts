export type BillingServiceFactory = object;

export function createBillingServiceFactory(): BillingServiceFactory {
  return {};
}
