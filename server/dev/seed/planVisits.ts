import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import type { VisitAction } from '../../src/rules/visitRules.ts';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../src/time.ts';
import {
  DEMO_VISITORS,
  type DemoMember,
  type DemoOrganization,
  type DemoVisitor,
} from './demoData.ts';

const HISTORY_DAY_COUNT = 45;

type Step = { at: Date; by: 'desk' | 'host' } & (
  { action: 'register' | 'invite' | VisitAction } | { action: 'message'; body: string }
);

export interface PlannedVisit {
  id: string;
  visitor: DemoVisitor;
  member: DemoMember;
  /** Without a host, the visit is for the member's department. */
  hasHost: boolean;
  expectedAt: Date | null;
  steps: Step[];
}

function getCyclicItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function addMinutes(instant: Date, minuteCount: number): Date {
  return addMilliseconds(instant, minuteCount * MINUTE_MS);
}

/** The history and the present of one organization. Arithmetic on indexes gives it variety. */
export function planVisits(
  organization: DemoOrganization,
  now: Date,
  timezone: string,
): PlannedVisit[] {
  const hosts = organization.members.filter(({ role }) => role === 'user');
  const visits: PlannedVisit[] = [];

  function addVisit(index: number, steps: Step[], options: Partial<PlannedVisit> = {}): void {
    const visitor = getCyclicItem(DEMO_VISITORS, index * 7);
    visits.push({
      id: randomUUID(),
      visitor,
      member: getCyclicItem(hosts, index * index + (index >> 1)),
      hasHost: true,
      expectedAt: null,
      steps,
      ...options,
    });
  }

  function addArrival(
    index: number,
    at: Date,
    laterSteps: Step[],
    options: Partial<PlannedVisit> = {},
  ): void {
    const hasHost = options.hasHost ?? index % 4 !== 1;
    const approval: Step[] =
      hasHost && organization.requireHostApproval
        ? [{ action: 'approve', by: 'host', at: addMinutes(at, 2) }]
        : [];
    addVisit(index, [{ action: 'register', by: 'desk', at }, ...approval, ...laterSteps], {
      ...options,
      hasHost,
    });
  }

  function addRequest(
    index: number,
    expectedAt: Date,
    laterSteps: Step[] = [],
    options: Partial<PlannedVisit> = {},
  ): void {
    const at = addMinutes(expectedAt < now ? expectedAt : now, -26 * 60);
    addVisit(index, [{ action: 'invite', by: 'host', at }, ...laterSteps], {
      expectedAt,
      ...options,
    });
  }

  for (let dayIndex = HISTORY_DAY_COUNT; dayIndex >= 1; dayIndex--) {
    const day = DateTime.fromJSDate(now, { zone: timezone })
      .minus({ days: dayIndex })
      .startOf('day');
    const share = day.weekday > 5 ? 0.15 : 0.6 + ((dayIndex * 37) % 50) / 100;
    for (let slot = 0; slot < organization.weekdayVisitCount * share; slot++) {
      const index = dayIndex * 13 + slot;
      const at = day
        .plus({ minutes: 8 * 60 + ((index * 53) % (slot % 3 === 0 ? 120 : 480)) })
        .toJSDate();
      if (index % 29 === 0)
        addRequest(index, at, [{ action: 'cancel', by: 'host', at: addMinutes(at, -90) }]);
      else if (index % 41 === 0 && organization.requireHostApproval) {
        addVisit(index, [
          { action: 'register', by: 'desk', at },
          { action: 'decline', by: 'host', at: addMinutes(at, 3) },
        ]);
      } else
        addArrival(index, at, [
          { action: 'check_out', by: 'desk', at: addMinutes(at, 20 + ((index * 31) % 130)) },
        ]);
    }
  }

  const todayCount = Math.round(organization.weekdayVisitCount * 0.7);
  for (let index = 0; index < todayCount; index++) {
    const at = addMinutes(now, -14 - index * 9);
    const hasLeft = index > 4 && index % 2 === 1;
    addArrival(
      index,
      at,
      hasLeft ? [{ action: 'check_out', by: 'desk', at: addMinutes(at, 35) }] : [],
    );
  }

  const member = getCyclicItem(hosts, 0);
  const arrivedAt = addMinutes(now, -28);
  addArrival(
    todayCount,
    arrivedAt,
    [
      {
        action: 'message',
        by: 'desk',
        at: addMinutes(arrivedAt, 1),
        body: 'Your visitor has a laptop to sign in.',
      },
      {
        action: 'message',
        by: 'host',
        at: addMinutes(arrivedAt, 3),
        body: 'Coming down in 5 minutes.',
      },
    ],
    { member, hasHost: true },
  );
  addVisit(todayCount + 1, [{ action: 'register', by: 'desk', at: addMinutes(now, -1) }], {
    member,
  });

  const nextHour = DateTime.fromJSDate(now, { zone: timezone })
    .plus({ hours: 1 })
    .startOf('hour')
    .toJSDate();
  for (const [index, hourCount] of [0, 1, 1.5, 2, 3, 23, 25, 96].entries()) {
    addRequest(
      todayCount + 2 + index,
      addMilliseconds(nextHour, hourCount * HOUR_MS),
      [],
      index % 3 === 1 ? { member } : {},
    );
  }
  return visits;
}
