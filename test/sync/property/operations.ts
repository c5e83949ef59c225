import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { getAllowedActions } from '../../../src/shared/api/generated/visitRules';
import { DAY_MS } from '../../../src/shared/utils/time';
import { requeueMutation } from '../../../src/store/sync/resolveRejections';
import type { TestOrganization } from '../../support/apiFixtures';
import { NETWORK_FAULTS, type SimulatedDevice } from './simulatedDevice';

interface OperationInput {
  device: SimulatedDevice;
  devices: SimulatedDevice[];
  organization: TestOrganization;
  /** The choices are generated indexes, so that a sequence stays valid while it shrinks. */
  targetIndex: number;
  optionIndex: number;
  clockErrorMs: number;
}

interface Operation {
  weight: number;
  run(input: OperationInput): Promise<unknown>;
}

function pickItem<Item>(items: readonly Item[], index: number): Item | undefined {
  return items[index % items.length];
}

/** Visitor names count up, which gives the same order in every run of a sequence. */
async function pickVisit({ device, targetIndex }: OperationInput) {
  const visits = await device.listVisits();
  return pickItem(
    visits.sort((first, second) => first.name.localeCompare(second.name)),
    targetIndex,
  );
}

function pickHost({ organization: { host, admin } }: OperationInput, index: number): string | null {
  return pickItem([host.userId, admin.userId, null], index) ?? null;
}

/** To cover a new mutation type, add an entry here and its invariant to `invariants.ts`. */
export const OPERATIONS = {
  register: {
    weight: 3,
    run(input) {
      const { device, devices, organization, targetIndex, optionIndex } = input;
      const isWalkIn = device.user.isDesk && optionIndex % 2 === 0;
      return device.submitMutation({
        type: 'visit.create',
        visitId: randomUUID(),
        payload: organization.buildVisitFields({
          name: `Visitor ${devices.flatMap(({ drafts }) => drafts).length}`,
          initialStatus: isWalkIn ? 'checked_in' : 'expected',
          hostUserId: pickHost(input, targetIndex),
          // The server rejects this phone, which leaves dependent mutations waiting.
          ...(optionIndex === 11 && { phone: '+112' }),
        }),
      });
    },
  },
  transition: {
    weight: 8,
    async run(input) {
      const { device, optionIndex } = input;
      const visit = await pickVisit(input);
      if (!visit) return;
      const actor = {
        userId: device.user.userId,
        role: device.user.isDesk ? 'security' : 'user',
      } as const;
      const action = pickItem(
        getAllowedActions(actor, visit, { securityCanApprove: true }),
        optionIndex,
      );
      if (!action) return;
      const payload = { action, fromStatus: visit.status, reason: 'By phone' };
      await device.submitMutation({ type: 'visit.transition', visitId: visit.id, payload });
    },
  },
  edit: {
    weight: 4,
    async run(input) {
      const visit = await pickVisit(input);
      const payload = { company: randomUUID() };
      if (visit)
        await input.device.submitMutation({ type: 'visit.update', visitId: visit.id, payload });
    },
  },
  reassign: {
    weight: 2,
    async run(input) {
      const visit = await pickVisit(input);
      const payload = { hostUserId: pickHost(input, input.optionIndex) };
      if (visit)
        await input.device.submitMutation({ type: 'visit.update', visitId: visit.id, payload });
    },
  },
  sendMessage: {
    weight: 2,
    async run(input) {
      const visit = await pickVisit(input);
      const payload = { body: randomUUID() };
      if (visit)
        await input.device.submitMutation({ type: 'message.create', visitId: visit.id, payload });
    },
  },
  advanceRollCall: {
    weight: 3,
    async run(input) {
      const { device, optionIndex } = input;
      if (!device.user.isDesk) return;
      const running = (await device.listRollCalls()).find(({ endedAt }) => endedAt === null);
      const visitIds = (await device.listVisits())
        .filter(({ status }) => status === 'checked_in')
        .map(({ id }) => id);
      const visitId = pickItem(running?.visitIds ?? [], input.targetIndex);
      const rollCallId = running?.id ?? randomUUID();
      await device.submitMutation(
        visitId && optionIndex % 3 > 0
          ? {
              type: 'roll_call.mark',
              visitId: null,
              payload: { rollCallId, visitId, isSafe: optionIndex % 2 === 0 },
            }
          : {
              type: running ? 'roll_call.end' : 'roll_call.start',
              visitId: null,
              payload: { rollCallId, visitIds },
            },
      );
    },
  },
  decideOnWatchlistMatch: {
    weight: 1,
    run: ({ device }) =>
      device.submitMutation({
        type: 'watchlist.decide',
        visitId: null,
        payload: { visitId: randomUUID(), entryIds: [randomUUID()], decision: 'refused' },
      }),
  },
  retryRejected: {
    weight: 1,
    async run({ device, targetIndex }) {
      const queued = pickItem(
        (await device.listQueue()).filter(({ rejection }) => rejection),
        targetIndex,
      );
      if (!queued) return;
      const corrections = queued.mutation.type === 'visit.create' ? { phone: '+12025550177' } : {};
      await requeueMutation(device.context, device.orgId, queued.position, corrections);
    },
  },
  sync: {
    weight: 5,
    run: ({ device, optionIndex }) => device.syncRecords(pickItem(NETWORK_FAULTS, optionIndex)),
  },
  syncConcurrently: {
    weight: 1,
    run: ({ devices }) => Promise.all(devices.map((device) => device.syncRecords())),
  },
  toggleNetwork: {
    weight: 2,
    run: async ({ device: { state } }) => (state.isOffline = !state.isOffline),
  },
  setClock: {
    weight: 1,
    run: async ({ device, clockErrorMs }) => (device.state.clockErrorMs = clockErrorMs),
  },
  restartApp: { weight: 1, run: ({ device }) => device.restartApp() },
  setHostApproval: {
    weight: 1,
    run: ({ organization, optionIndex }) =>
      organization.admin.request('PATCH', 'settings', { requireHostApproval: optionIndex % 3 > 0 }),
  },
} satisfies Record<string, Operation>;

export const clockErrorArbitrary = fc.integer({ min: -DAY_MS, max: DAY_MS });

export const stepArbitrary = fc.record({
  operationName: fc.oneof(
    ...Object.entries(OPERATIONS).map(([name, { weight }]) => ({
      weight,
      arbitrary: fc.constant(name as keyof typeof OPERATIONS),
    })),
  ),
  deviceIndex: fc.nat(2),
  targetIndex: fc.nat(5),
  optionIndex: fc.nat(11),
  clockErrorMs: clockErrorArbitrary,
});
