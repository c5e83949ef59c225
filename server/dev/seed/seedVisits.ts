import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../src/context.ts';
import { requireFound } from '../../src/errors.ts';
import { encodePhoto } from '../../src/modules/photos/encodePhoto.ts';
import { storePhoto } from '../../src/modules/photos/photoFiles.ts';
import { applyBatch } from '../../src/modules/sync/applyBatch.ts';
import type { Mutation } from '../../src/modules/sync/schemas.ts';
import { MAX_BATCH_SIZE } from '../../src/rules/visitRules.ts';
import { addMilliseconds, HOUR_MS } from '../../src/time.ts';
import type { PlannedVisit } from './planVisits.ts';
import { drawPortrait } from './portraits.ts';

type Step = PlannedVisit['steps'][number];

// The steps of one visit run in this order; each phase is a few large batches.
const PHASES: Step['action'][] = [
  'invite',
  'register',
  'approve',
  'decline',
  'cancel',
  'message',
  'check_out',
];

async function loadIdsByName({ database }: MemberContext): Promise<Map<string, string>> {
  const rows = [
    ...(await database.department.findMany()),
    ...(await database.visitorType.findMany()),
    ...(await database.purpose.findMany()),
  ];
  return new Map(rows.map(({ name, id }) => [name, id]));
}

function buildMutation(
  visit: PlannedVisit,
  step: Step,
  hostUserId: string,
  idsByName: Map<string, string>,
): Mutation {
  const envelope = { id: randomUUID(), visitId: visit.id, timestamp: step.at };
  if (step.action === 'message')
    return { ...envelope, type: 'message.create', payload: { body: step.body } };
  if (step.action !== 'invite' && step.action !== 'register')
    return { ...envelope, type: 'visit.transition', payload: { action: step.action } };

  const getId = (name: string) => requireFound(idsByName.get(name), name);
  const { type, purpose, ...visitorFields } = visit.visitor;
  const payload = {
    ...visitorFields,
    initialStatus: step.action === 'invite' ? ('expected' as const) : ('checked_in' as const),
    typeId: getId(type),
    purposeId: getId(purpose),
    departmentId: getId(visit.member.department),
    hostUserId: visit.hasHost ? hostUserId : null,
    expectedAt: visit.expectedAt,
  };
  return { ...envelope, type: 'visit.create', payload };
}

async function applyInBatches(context: MemberContext, mutations: Mutation[]): Promise<void> {
  const sortedMutations = mutations.toSorted(
    (first, second) => first.timestamp.getTime() - second.timestamp.getTime(),
  );
  for (let index = 0; index < sortedMutations.length; index += MAX_BATCH_SIZE) {
    const { changeSet } = await applyBatch(
      context,
      null,
      sortedMutations.slice(index, index + MAX_BATCH_SIZE),
    );
    const rejection = changeSet.results.find(({ status }) => status === 'rejected');
    if (rejection) throw new Error(`seed mutation was rejected: ${rejection.message}`);
  }
}

async function attachPortraits(desk: MemberContext): Promise<void> {
  const portraits = new Map<string, Awaited<ReturnType<typeof encodePhoto>>>();
  for (const { id, name } of await desk.database.visit.findMany({
    where: { checkedInBy: { not: null } },
  })) {
    const images = portraits.get(name) ?? (await encodePhoto(await drawPortrait(name)));
    portraits.set(name, images);
    await desk.database.visit.updateMany({
      where: { id },
      data: { photoKey: await storePhoto(desk, images), hasPhoto: true },
    });
  }
}

/** Approvals ran host by host, so each date's badges are renumbered in order of arrival. */
async function renumberBadges({ database, orgId }: MemberContext): Promise<void> {
  await database.$executeRaw`UPDATE visits SET "badgeNo" = -"badgeNo" WHERE "orgId" = ${orgId}::uuid`;
  await database.$executeRaw`
    UPDATE visits
    SET "badgeNo" = ranked.number, "searchKey" = regexp_replace("searchKey", '#[0-9]+', '#' || ranked.number)
    FROM (
      SELECT id, row_number() OVER (PARTITION BY "badgeDate" ORDER BY "checkedInAt") AS number
      FROM visits WHERE "orgId" = ${orgId}::uuid AND "badgeNo" IS NOT NULL
    ) AS ranked
    WHERE visits."orgId" = ${orgId}::uuid AND visits.id = ranked.id`;
}

/** Dates each notification at its cause, and leaves only the last half hour's unread. */
async function backdateNotifications({ database, orgId, services }: MemberContext): Promise<void> {
  await database.$executeRaw`
    UPDATE notifications SET "createdAt" = (content ->> 'occurredAt')::timestamptz WHERE "orgId" = ${orgId}::uuid`;
  await database.notification.updateMany({
    where: { createdAt: { lt: addMilliseconds(services.getCurrentTime(), -HOUR_MS / 2) } },
    data: { read: true },
  });
}

/** Plays `visits` through the real mutation rules, each step as the member who would take it. */
export async function seedVisits(
  desk: MemberContext,
  contextsByEmail: Map<string, MemberContext>,
  visits: PlannedVisit[],
): Promise<void> {
  const idsByName = await loadIdsByName(desk);
  for (const phase of PHASES) {
    const mutationsByActor = new Map<MemberContext, Mutation[]>();
    for (const visit of visits) {
      const host = requireFound(contextsByEmail.get(visit.member.email), visit.member.email);
      for (const step of visit.steps.filter(({ action }) => action === phase)) {
        const actor = step.by === 'desk' ? desk : host;
        mutationsByActor.set(actor, [
          ...(mutationsByActor.get(actor) ?? []),
          buildMutation(visit, step, host.actor.userId, idsByName),
        ]);
      }
    }
    for (const [actor, mutations] of mutationsByActor) await applyInBatches(actor, mutations);
  }
  await renumberBadges(desk);
  await attachPortraits(desk);
  await backdateNotifications(desk);
}
