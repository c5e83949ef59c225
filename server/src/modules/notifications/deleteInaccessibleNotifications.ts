import type { OrganizationWrite } from '../../database/organizationWrite.ts';

/**
 * Deletes the notifications that those of `userIds` with role user may not read: watchlist matches,
 * and the ones about a visit that fails `canViewVisit`. Call it after a change of role or host.
 */
export async function deleteInaccessibleNotifications(
  { transaction, orgId, changeSeq }: OrganizationWrite,
  userIds: string[],
): Promise<void> {
  await transaction.$executeRaw`
    UPDATE notifications SET deleted = true, "changeSeq" = ${changeSeq}
    WHERE "orgId" = ${orgId}::uuid AND NOT deleted
      AND "userId" IN (
        SELECT "userId" FROM memberships
        WHERE "orgId" = ${orgId}::uuid AND "userId" = ANY(${userIds}::uuid[]) AND role = 'user')
      AND (content ->> 'template' = 'watchlist_match' OR EXISTS (
        SELECT FROM visits
        WHERE visits."orgId" = notifications."orgId" AND visits.id = notifications."visitId"
          AND "createdBy" <> notifications."userId"
          AND "hostUserId" IS DISTINCT FROM notifications."userId"))`;
}
