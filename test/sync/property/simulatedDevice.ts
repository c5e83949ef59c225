import type { AxiosRequestConfig } from 'axios';
import { FailureError } from '../../../src/shared/api/failures';
import type { SendRequest } from '../../../src/shared/api/httpClient';
import type { Mutation, MutationResult, Schemas } from '../../../src/shared/api/types';
import { deleteLocalDatabase, openLocalDatabase } from '../../../src/store/database/localDatabase';
import { listMutations } from '../../../src/store/database/mutationTable';
import { listRollCalls } from '../../../src/store/database/rollCallTable';
import { listVisits } from '../../../src/store/database/visitQueries';
import { enqueueMutation, type MutationDraft } from '../../../src/store/sync/enqueueMutations';
import {
  assignProvisionalBadges,
  listUnbadgedVisitIds,
} from '../../../src/store/sync/provisionalBadges';
import type { SyncContext } from '../../../src/store/sync/syncContext';
import { syncOrganization } from '../../../src/store/sync/syncOrganization';
import { createTestServices } from '../../support/testServices';

export const NETWORK_FAULTS = ['none', 'lost_response', 'repeated_request', 'lost_pull'] as const;
type NetworkFault = (typeof NETWORK_FAULTS)[number];

/** A signed-in user. Its client outlives the devices, and refreshes its token in a long run. */
export interface SimulatedUser {
  userId: string;
  isDesk: boolean;
  sendRequest: SendRequest;
}

/** A mutation as the server first answered it, whether or not the response arrived. */
export interface Delivery {
  mutation: Mutation;
  deviceId: string;
  result: MutationResult;
  /** The timestamp may have been ahead of the server's clock, which then replaced it. */
  isClamped: boolean;
}

export type SimulatedDevice = Awaited<ReturnType<typeof createSimulatedDevice>>;

/** The app's sync code and database, with a network and a clock that fail on demand. */
export async function createSimulatedDevice(
  user: SimulatedUser,
  orgId: string,
  initialClockErrorMs: number,
) {
  const state = { isOffline: false, clockErrorMs: initialClockErrorMs };
  const { services } = createTestServices({ getDeviceTime: () => Date.now() + state.clockErrorMs });
  const deliveries = new Map<string, Delivery>();
  const drafts: MutationDraft[] = [];
  let fault: NetworkFault = 'none';

  async function deliverBatch(config: AxiosRequestConfig): Promise<Schemas['SyncResponse']> {
    const sentAt = Date.now();
    const response = await user.sendRequest<Schemas['SyncResponse']>(config);
    for (const mutation of config.data.mutations as Mutation[]) {
      const result = response.results.find(({ id }) => id === mutation.id);
      if (!result) throw new Error(`the response has no result for mutation ${mutation.id}`);
      const isClamped = Date.parse(mutation.timestamp) > sentAt;
      const first = deliveries.get(mutation.id) ?? {
        mutation,
        deviceId: context.deviceId,
        result,
        isClamped,
      };
      expect(result).toEqual(first.result);
      deliveries.set(mutation.id, first);
    }
    return response;
  }

  async function sendRequest<Result>(config: AxiosRequestConfig): Promise<Result> {
    const networkError = new FailureError({
      code: 'NETWORK_UNAVAILABLE',
      message: `fault ${fault}`,
    });
    const isPush = config.url === '/sync';
    if (state.isOffline || (fault === 'lost_pull' && !isPush)) throw networkError;
    if (!isPush) return user.sendRequest(config);
    const [response] = await Promise.all([
      deliverBatch(config),
      fault === 'repeated_request' && deliverBatch(config),
    ]);
    if (fault === 'lost_response') throw networkError;
    return response as Result;
  }

  const context: SyncContext = {
    userId: user.userId,
    deviceId: services.createId(),
    database: await openLocalDatabase(services, user.userId),
    sendRequest,
    services,
    onLocalChange() {},
    onNotice() {},
  };

  return {
    user,
    orgId,
    context,
    state,
    drafts,
    deliveries,
    listVisits: () => context.database.read((sql) => listVisits(sql, orgId, { limit: 1000 })),
    listRollCalls: () => context.database.read((sql) => listRollCalls(sql, orgId)),
    listQueue: () => context.database.read((sql) => listMutations(sql, orgId)),
    async submitMutation(draft: MutationDraft): Promise<void> {
      await enqueueMutation(context, orgId, draft, { isOffline: state.isOffline });
      drafts.push(draft);
    },
    async syncRecords(nextFault: NetworkFault = 'none'): Promise<void> {
      fault = nextFault;
      try {
        await syncOrganization(context, orgId);
      } catch (error) {
        if (!(error instanceof FailureError) || error.failure.code !== 'NETWORK_UNAVAILABLE')
          throw error;
      }
      const visitIds = await context.database.read((sql) => listUnbadgedVisitIds(sql, orgId));
      await assignProvisionalBadges(context, orgId, visitIds);
    },
    async restartApp(): Promise<void> {
      await context.database.close();
      context.database = await openLocalDatabase(services, user.userId);
    },
    async deleteDatabase(): Promise<void> {
      await context.database.close();
      await deleteLocalDatabase(services, user.userId);
    },
  };
}
