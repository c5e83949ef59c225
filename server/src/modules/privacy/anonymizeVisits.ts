import type { OrganizationWrite } from '../../database/organizationWrite.ts';
import type { Visit } from '../../generated/prisma/client.ts';
import { deletePhotosJob } from '../photos/deletePhotosJob.ts';
import { createChangeSet, saveChangeSet } from '../sync/changeSet.ts';
import { stampVisit } from '../sync/visitRows.ts';

const ANONYMIZED_FIELDS = {
  name: '',
  phone: '',
  company: null,
  note: null,
  visitorEmail: null,
  passToken: null,
  photoKey: null,
  hasPhoto: false,
} satisfies Partial<Visit>;

/**
 * Removes the visitor's details from `visits` and from every row that copies them. The new
 * changeSeq makes devices replace each visit with its events and messages.
 */
export async function anonymizeVisits(write: OrganizationWrite, visits: Visit[]): Promise<void> {
  const { transaction, orgId, changeSeq, now } = write;
  const visitIds = visits.map(({ id }) => id);

  const changeSet = createChangeSet();
  for (const visit of visits) {
    const anonymizedVisit = { ...visit, ...ANONYMIZED_FIELDS, anonymizedAt: now };
    changeSet.visits.set(visit.id, stampVisit(anonymizedVisit, now, changeSeq));
  }
  const photoKeys = visits.flatMap(({ photoKey }) => photoKey ?? []);
  if (photoKeys.length > 0)
    changeSet.jobs.push(deletePhotosJob.createRequest({ orgId, photoKeys }));
  await saveChangeSet(write, changeSet);

  await transaction.message.deleteMany({ where: { visitId: { in: visitIds } } });
  await transaction.visitEvent.updateMany({
    where: { visitId: { in: visitIds }, reason: { not: null } },
    data: { reason: null },
  });
  await transaction.$executeRaw`
    UPDATE notifications
    SET deleted = true, "changeSeq" = ${changeSeq},
      content = jsonb_build_object('template', content -> 'template', 'occurredAt', content -> 'occurredAt')
    WHERE "orgId" = ${orgId}::uuid AND "visitId" = ANY(${visitIds}::uuid[])`;
}
