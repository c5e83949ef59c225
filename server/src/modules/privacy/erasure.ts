import type { MemberContext } from '../../context.ts';
import { runOrganizationWrite } from '../../database/organizationWrite.ts';
import { ApiError } from '../../errors.ts';
import { Prisma } from '../../generated/prisma/client.ts';
import { getFoldedWords } from '../../rules/searchRules.ts';
import { isOpenStatus } from '../../rules/visitRules.ts';
import { createValidationError } from '../../schemas.ts';
import { recordAuditEntry } from '../audit/recordAuditEntry.ts';
import { findVisitPage } from '../visits/visitPages.ts';
import { getVisit } from '../visits/visitQueries.ts';
import { anonymizeVisits } from './anonymizeVisits.ts';
import { MAX_ERASURE_VISIT_COUNT, type ErasureCandidates } from './schemas.ts';

const getFoldedName = (visit: { name: string }) => getFoldedWords(visit.name).join(' ');

/** The visits that share the phone or the name of `visitId`. Neither alone identifies a person. */
export async function findErasureCandidates(
  context: MemberContext,
  visitId: string,
): Promise<ErasureCandidates> {
  const source = await getVisit(context, visitId);
  if (source.anonymizedAt) throw new ApiError('VISIT_ANONYMIZED', `visit ${visitId} is anonymized`);
  const foldedName = getFoldedName(source);

  // searchKey starts with the folded name and holds the phone's digits, and it is indexed.
  const condition = Prisma.sql`
    "searchKey" LIKE ${`%${source.phone.replace('+', '')}%`} OR "searchKey" LIKE ${` ${foldedName} %`}`;
  const { items, nextCursor } = await findVisitPage(context, {
    condition,
    limit: MAX_ERASURE_VISIT_COUNT,
  });
  const matches = items
    .map((visit) => ({
      visit,
      isSameName: getFoldedName(visit) === foldedName,
      isSamePhone: visit.phone === source.phone,
    }))
    .filter(({ isSameName, isSamePhone }) => isSameName || isSamePhone);

  return {
    name: source.name,
    phone: source.phone,
    candidates: matches.filter(({ visit }) => !isOpenStatus(visit.status)),
    openVisitCount: matches.filter(
      ({ visit, isSameName, isSamePhone }) =>
        isSameName && isSamePhone && isOpenStatus(visit.status),
    ).length,
    hasMore: nextCursor !== null,
  };
}

/** Returns the number of visits that were not anonymized before. */
export function eraseVisits(context: MemberContext, visitIds: string[]): Promise<number> {
  return runOrganizationWrite(context, async (write) => {
    const visits = await write.transaction.visit.findMany({ where: { id: { in: visitIds } } });
    if (visits.length < new Set(visitIds).size)
      throw new ApiError('NOT_FOUND', 'visitIds names a visit that does not exist');
    const openVisit = visits.find(({ status }) => isOpenStatus(status));
    if (openVisit) {
      throw createValidationError([
        ['visitIds', `visit ${openVisit.id} has the open status ${openVisit.status}`],
      ]);
    }

    const identifiableVisits = visits.filter(({ anonymizedAt }) => anonymizedAt === null);
    if (identifiableVisits.length === 0) return 0;
    await anonymizeVisits(write, identifiableVisits);
    await recordAuditEntry(write, {
      actorId: context.actor.userId,
      action: 'erasure.request',
      targetId: null,
      after: { visitCount: identifiableVisits.length },
    });
    return identifiableVisits.length;
  });
}
