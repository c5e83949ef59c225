/** Roll calls that start further apart than this belong to different emergencies. */
const MERGE_WINDOW_MS = 2 * 60 * 60 * 1000;

export const ROLL_CALL_STATUSES = ['pending_approval', 'checked_in'] as const;

interface Mark {
  isSafe: boolean;
  at: string;
  actorId: string;
}

/** Instants are ISO strings in UTC, which sort by time. */
export interface RollCallState {
  id: string;
  /** The ids of roll calls that other devices started for the same emergency. */
  mergedIds: string[];
  startedAt: string;
  startedBy: string;
  endedAt: string | null;
  endedBy: string | null;
  visitIds: string[];
  /** By visitId. */
  marks: Record<string, Mark>;
}

export type RollCallChange = { timestamp: string; actorId: string } & (
  | { type: 'roll_call.start'; payload: { rollCallId: string; visitIds: string[] } }
  | { type: 'roll_call.mark'; payload: { rollCallId: string; visitId: string; isSafe: boolean } }
  | { type: 'roll_call.end'; payload: { rollCallId: string; visitIds: string[] } }
);

export function hasRollCallId(rollCall: RollCallState, id: string): boolean {
  return rollCall.id === id || rollCall.mergedIds.includes(id);
}

export function addVisitIds(rollCall: RollCallState, visitIds: string[]): RollCallState {
  return { ...rollCall, visitIds: [...new Set([...rollCall.visitIds, ...visitIds])] };
}

export function countSafeVisitors({ marks }: Pick<RollCallState, 'marks'>): number {
  return Object.values(marks).filter(({ isSafe }) => isSafe).length;
}

/** The timestamp at which `changes` end the roll call `rollCallId`, or null. */
export function findEndTime(changes: RollCallChange[], rollCallId: string): string | null {
  const end = changes.find(
    ({ type, payload }) => type === 'roll_call.end' && payload.rollCallId === rollCallId,
  );
  return end?.timestamp ?? null;
}

function isSameEmergency(rollCall: RollCallState, startedAt: string, endedAt: string | null) {
  const isOverlapping =
    (rollCall.endedAt === null || startedAt < rollCall.endedAt) &&
    (endedAt === null || rollCall.startedAt < endedAt);
  const startDistanceMs = Math.abs(Date.parse(startedAt) - Date.parse(rollCall.startedAt));
  return isOverlapping && startDistanceMs <= MERGE_WINDOW_MS;
}

function startRollCall(
  rollCalls: RollCallState[],
  { payload: { rollCallId }, timestamp, actorId }: RollCallChange,
  endedAt: string | null,
): RollCallState {
  const start = { startedAt: timestamp, startedBy: actorId };
  const other = rollCalls.find((rollCall) => isSameEmergency(rollCall, timestamp, endedAt));
  if (!other) {
    const end = { endedAt: null, endedBy: null };
    return { id: rollCallId, mergedIds: [], ...start, ...end, visitIds: [], marks: {} };
  }
  return {
    ...other,
    ...(timestamp < other.startedAt && start),
    mergedIds: [...other.mergedIds, rollCallId],
  };
}

/** The later mark wins. Between two actors' marks with one timestamp, isSafe false wins. */
function isMarkSuperseded(current: Mark | undefined, next: Mark): boolean {
  if (!current) return true;
  if (next.at !== current.at) return next.at > current.at;
  return next.actorId === current.actorId || !next.isSafe;
}

/**
 * Returns the roll call that `change` creates or changes, or null if its rollCallId is unknown.
 * `queuedChanges` are the changes that are applied together with it: a roll call that they also
 * end does not merge into one that started after that end.
 */
export function applyRollCallChange(
  rollCalls: RollCallState[],
  change: RollCallChange,
  queuedChanges: RollCallChange[],
): RollCallState | null {
  const { timestamp, actorId } = change;
  const { rollCallId } = change.payload;
  const rollCall = rollCalls.find((candidate) => hasRollCallId(candidate, rollCallId));
  if (change.type === 'roll_call.start') {
    return addVisitIds(
      rollCall ?? startRollCall(rollCalls, change, findEndTime(queuedChanges, rollCallId)),
      change.payload.visitIds,
    );
  }
  if (!rollCall) return null;

  if (change.type === 'roll_call.end') {
    const endedAt = timestamp > rollCall.startedAt ? timestamp : rollCall.startedAt;
    const isLatestEnd = rollCall.endedAt === null || endedAt > rollCall.endedAt;
    return addVisitIds(
      isLatestEnd ? { ...rollCall, endedAt, endedBy: actorId } : rollCall,
      change.payload.visitIds,
    );
  }

  const { visitId, isSafe } = change.payload;
  const mark = { isSafe, at: timestamp, actorId };
  if (!isMarkSuperseded(rollCall.marks[visitId], mark)) return rollCall;
  return addVisitIds({ ...rollCall, marks: { ...rollCall.marks, [visitId]: mark } }, [visitId]);
}
