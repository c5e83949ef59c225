import type { Changes, Mutation, Visit } from '../../../src/shared/api/types';
import { groupBy } from '../../../src/shared/utils/collections';
import { loadConfirmedVisits } from '../../../src/store/database/visitWrites';
import type { Delivery, SimulatedDevice } from './simulatedDevice';

/** The state after the last sync. `server` is an admin's complete change feed. */
interface Outcome {
  devices: SimulatedDevice[];
  server: Changes;
  watchlistDecisions: { id: string }[];
  /** The visit that existed before the sequence. */
  sharedVisitId: string;
}

function listApplied(devices: SimulatedDevice[]): Delivery[] {
  return devices
    .flatMap(({ deliveries }) => [...deliveries.values()])
    .filter(({ result }) => result.status === 'applied');
}

function listAppliedOfType<Type extends Mutation['type']>(devices: SimulatedDevice[], type: Type) {
  return listApplied(devices).filter(
    (delivery): delivery is Delivery & { mutation: { type: Type } } =>
      delivery.mutation.type === type,
  );
}

function sortById<Row extends { id: string }>(rows: Row[]): Row[] {
  return [...rows].sort((first, second) => first.id.localeCompare(second.id));
}

/** Each submitted mutation was applied under one id, or is still on its device for the user. */
export async function assertQueuesAccounted({ devices }: Outcome): Promise<void> {
  for (const device of devices) {
    const queue = await device.listQueue();
    const types = [...listApplied([device]), ...queue].map(({ mutation }) => mutation.type);
    expect(types.filter((type) => type !== 'visit.assign_badge').sort()).toEqual(
      device.drafts.map(({ type }) => type).sort(),
    );
  }
}

export function assertAppliedOnce({ devices, server, sharedVisitId }: Outcome): void {
  expect(server.visits.map(({ id }) => id).sort()).toEqual(
    [
      sharedVisitId,
      ...listAppliedOfType(devices, 'visit.create').map(({ mutation }) => mutation.visitId),
    ].sort(),
  );
  expect(server.messages.map(({ body }) => body).sort()).toEqual(
    listAppliedOfType(devices, 'message.create')
      .map(({ mutation }) => mutation.payload.body)
      .sort(),
  );
  const admissions = server.events.filter(({ toStatus }) => toStatus === 'checked_in');
  expect(admissions.map(({ visitId }) => visitId).sort()).toEqual(
    server.visits
      .filter(({ checkedInAt }) => checkedInAt)
      .map(({ id }) => id)
      .sort(),
  );
}

export function assertLatestEditWins({ devices, server }: Outcome): void {
  const edits = listAppliedOfType(devices, 'visit.update').filter(
    ({ mutation }) => mutation.payload.company,
  );
  const getOrderKey = ({ mutation, deviceId }: Delivery) => `${mutation.timestamp} ${deviceId}`;
  for (const [visitId, visitEdits] of groupBy(edits, ({ mutation }) => mutation.visitId)) {
    // A device's last edit replaces its earlier ones, and inherits their latest timestamp.
    const candidates = [...groupBy(visitEdits, ({ deviceId }) => deviceId).values()].map(
      (deviceEdits) => ({
        company: deviceEdits.at(-1)?.mutation.payload.company,
        orderKey: deviceEdits.map(getOrderKey).sort().at(-1) ?? '',
      }),
    );
    candidates.sort((first, second) => (first.orderKey < second.orderKey ? 1 : -1));
    // The instant that replaced a clamped timestamp is unknown here, so any device may have won.
    const winners = visitEdits.some(({ isClamped }) => isClamped)
      ? candidates
      : candidates.slice(0, 1);
    expect(winners.map(({ company }) => company)).toContain(
      server.visits.find(({ id }) => id === visitId)?.company,
    );
  }
}

export function assertCheckOutFinal({ devices, server }: Outcome): void {
  const checkedOutIds = listAppliedOfType(devices, 'visit.transition')
    .filter(({ mutation }) => mutation.payload.action === 'check_out')
    .map(({ mutation }) => mutation.visitId);
  const checkedOut = server.visits.filter(({ status }) => status === 'checked_out');
  expect(new Set(checkedOut.map(({ id }) => id))).toEqual(new Set(checkedOutIds));
  expect(server.events.filter(({ fromStatus }) => fromStatus === 'checked_out')).toEqual([]);
  expect(
    checkedOut.filter(
      ({ checkedInAt, checkedOutAt }) => (checkedOutAt ?? '') < (checkedInAt ?? ''),
    ),
  ).toEqual([]);
}

export function assertBadgesConsecutive({ server }: Outcome): void {
  const admitted = server.visits.filter(({ checkedInAt }) => checkedInAt);
  for (const visits of groupBy(admitted, ({ badgeDate }) => badgeDate ?? '').values()) {
    expect(new Set(visits.map(({ badgeNo }) => badgeNo))).toEqual(
      new Set(visits.map((_visit, index) => index + 1)),
    );
  }
  const provisionalBadges = server.visits.flatMap((visit) =>
    [visit.provisionalBadge ?? [], visit.otherProvisionalBadges].flat(),
  );
  expect(provisionalBadges).toEqual([...new Set(provisionalBadges)]);
}

/** Call with empty queues. Each device holds exactly the visits that its user may see. */
export async function assertDevicesEqualServer({ devices, server }: Outcome): Promise<void> {
  for (const { user, orgId, context, listVisits } of devices) {
    const isVisible = ({ hostUserId, createdBy }: Visit) =>
      user.isDesk || [hostUserId, createdBy].includes(user.userId);
    const expected = sortById(server.visits.filter(isVisible));
    const visitIds = expected.map(({ id }) => id);
    expect(sortById(await listVisits())).toMatchObject(expected);

    const confirmed = [
      ...(await context.database.read((sql) => loadConfirmedVisits(sql, orgId, visitIds))).values(),
    ];
    for (const kind of ['events', 'messages'] as const) {
      expect(sortById(confirmed.flatMap<{ id: string }>((visit) => visit[kind]))).toEqual(
        sortById<{ id: string }>(server[kind].filter(({ visitId }) => visitIds.includes(visitId))),
      );
    }
  }
}

export async function assertRollCallsEqualServer({ devices, server }: Outcome): Promise<void> {
  for (const { user, listRollCalls } of devices) {
    expect(sortById(await listRollCalls())).toEqual(
      user.isDesk ? sortById(server.desk?.rollCalls ?? []) : [],
    );
  }
}

export function assertDecisionsRecordedOnce({ devices, watchlistDecisions }: Outcome): void {
  expect(watchlistDecisions.map(({ id }) => id).sort()).toEqual(
    listAppliedOfType(devices, 'watchlist.decide')
      .map(({ mutation }) => mutation.id)
      .sort(),
  );
}
