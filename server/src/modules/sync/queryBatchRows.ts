import type { OrganizationWrite } from '../../database/organizationWrite.ts';
import type { Role } from '../../rules/visitRules.ts';
import type { BatchMember } from './batch.ts';
import type { MutationResult } from './schemas.ts';

interface BatchKeys {
  mutationIds: string[];
  visitIds: string[];
  departmentIds: string[];
  userIds: string[];
  /** Every member with one of these roles is returned. */
  roles: Role[];
  badgeDates: string[];
}

interface ReferenceRow {
  id: string;
  name: string;
  archived: boolean;
}

interface BatchRows {
  storedResults: MutationResult[];
  existingVisitIds: string[];
  departments: ReferenceRow[];
  types: ReferenceRow[];
  purposes: ReferenceRow[];
  members: BatchMember[];
  lastBadgeNumbers: [date: string, badgeNo: number][];
}

/**
 * Reads everything but the visits themselves in one round trip, because it runs while the
 * organization is locked. Departments and members include those that the existing visits name.
 */
export async function queryBatchRows(
  { transaction, orgId }: OrganizationWrite,
  keys: BatchKeys,
): Promise<BatchRows> {
  const [{ rows }] = await transaction.$queryRaw<[{ rows: BatchRows }]>`
    -- statement: query_batch_rows
    WITH
      existing_visits AS (
        SELECT id, "departmentId", ARRAY["hostUserId", "createdBy", "checkedInBy"] AS "userIds"
        FROM visits WHERE "orgId" = ${orgId}::uuid AND id = ANY(${keys.visitIds}::uuid[])),
      batch_departments AS (
        SELECT id, name, archived FROM departments
        WHERE "orgId" = ${orgId}::uuid
          AND id = ANY(${keys.departmentIds}::uuid[] || ARRAY(SELECT "departmentId" FROM existing_visits))),
      organization_members AS NOT MATERIALIZED (
        SELECT "userId", role, "departmentId", active, accepted FROM memberships WHERE "orgId" = ${orgId}::uuid),
      batch_members AS (
        SELECT * FROM organization_members
        WHERE "userId" = ANY(${keys.userIds}::uuid[] || ARRAY(SELECT unnest("userIds") FROM existing_visits))
        UNION SELECT * FROM organization_members WHERE "departmentId" = ANY(ARRAY(SELECT id FROM batch_departments))
        UNION SELECT * FROM organization_members WHERE role = ANY(${keys.roles}::member_role[]))
    SELECT json_build_object(
      'storedResults', ARRAY(
        SELECT result FROM mutation_results WHERE "orgId" = ${orgId}::uuid AND id = ANY(${keys.mutationIds}::uuid[])),
      'existingVisitIds', ARRAY(SELECT id FROM existing_visits),
      'departments', ARRAY(SELECT to_json(batch_departments) FROM batch_departments),
      'types', ARRAY(SELECT to_json(visitor_types) FROM visitor_types WHERE "orgId" = ${orgId}::uuid),
      'purposes', ARRAY(SELECT to_json(purposes) FROM purposes WHERE "orgId" = ${orgId}::uuid),
      'members', ARRAY(SELECT to_json(batch_members) FROM batch_members),
      'lastBadgeNumbers', ARRAY(
        SELECT json_build_array(date, (
          SELECT coalesce(max("badgeNo"), 0) FROM visits WHERE "orgId" = ${orgId}::uuid AND "badgeDate" = date))
        FROM unnest(${keys.badgeDates}::text[]) AS date)
    ) AS rows`;
  return rows;
}
