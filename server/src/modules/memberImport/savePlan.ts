import { randomUUID } from 'node:crypto';
import type { MemberContext } from '../../context.ts';
import type { OrganizationWrite } from '../../database/organizationWrite.ts';
import type { Membership } from '../../generated/prisma/client.ts';
import {
  findChangedValues,
  recordAuditEntries,
  type AuditEntryInput,
} from '../audit/recordAuditEntry.ts';
import type { ImportPlan } from './planImport.ts';

type DepartmentIds = Map<string | null, string>;
type MemberFields = Pick<Membership, 'id' | 'role' | 'departmentId' | 'invitedName'>;

async function insertMembers(
  { transaction, orgId, changeSeq }: OrganizationWrite,
  members: (MemberFields & { email: string })[],
  locale: string,
): Promise<void> {
  const rows = JSON.stringify(members);
  // Inserting in email order keeps two organizations' concurrent imports from deadlocking.
  await transaction.$executeRaw`
    INSERT INTO users (id, email, locale)
    SELECT gen_random_uuid(), email, ${locale} FROM json_to_recordset(${rows}::json) AS member(email text)
    ORDER BY email
    ON CONFLICT (email) DO NOTHING`;
  await transaction.$executeRaw`
    INSERT INTO memberships
      (id, "orgId", "userId", role, "departmentId", "invitedEmail", "invitedName", "changeSeq")
    SELECT member.id, ${orgId}::uuid, users.id, role, "departmentId", email, "invitedName", ${changeSeq}
    FROM json_to_recordset(${rows}::json)
      AS member(id uuid, email text, role member_role, "departmentId" uuid, "invitedName" text)
    JOIN users USING (email)`;
}

async function updateMembers(
  { transaction, orgId, changeSeq }: OrganizationWrite,
  members: MemberFields[],
): Promise<void> {
  await transaction.$executeRaw`
    UPDATE memberships SET
      role = member.role,
      "departmentId" = member."departmentId",
      "invitedName" = member."invitedName",
      "changeSeq" = ${changeSeq},
      "accessChangeSeq" =
        CASE WHEN memberships.role = member.role THEN "accessChangeSeq" ELSE ${changeSeq} END
    FROM json_to_recordset(${JSON.stringify(members)}::json)
      AS member(id uuid, role member_role, "departmentId" uuid, "invitedName" text)
    WHERE memberships."orgId" = ${orgId}::uuid AND memberships.id = member.id`;
}

/** Writes `plan` with a fixed number of statements. Returns the ids of the new memberships. */
export async function savePlan(
  write: OrganizationWrite,
  plan: ImportPlan,
  actor: MemberContext['actor'],
): Promise<string[]> {
  const { transaction, orgId, changeSeq } = write;
  const newDepartments = await transaction.department.createManyAndReturn({
    data: plan.newDepartmentNames.map((name) => ({ orgId, changeSeq, name })),
  });
  const departments = await transaction.department.findMany();
  const departmentIds: DepartmentIds = new Map(departments.map(({ id, name }) => [name, id]));

  const newMembers = plan.newMembers.map(({ email, after }) => ({
    id: randomUUID(),
    email,
    role: after.role,
    departmentId: departmentIds.get(after.departmentName) ?? null,
    invitedName: after.name,
  }));
  const changes = plan.changedMembers.map(({ membership, after }) => ({
    previous: membership,
    next: {
      id: membership.id,
      role: after.role,
      departmentId: departmentIds.get(after.departmentName) ?? null,
      invitedName: membership.accepted ? membership.invitedName : after.name,
    },
  }));
  await insertMembers(write, newMembers, actor.locale);
  await updateMembers(
    write,
    changes.map(({ next }) => next),
  );

  const entries: Omit<AuditEntryInput, 'actorId'>[] = [
    {
      action: 'import.members',
      targetId: null,
      after: { newMemberCount: newMembers.length, changedMemberCount: changes.length },
    },
    ...newDepartments.map(({ id, name }) => ({
      action: 'department.create',
      targetId: id,
      after: { name },
    })),
    // New hosts are only counted, so that the entries for desk roles stay easy to find.
    ...newMembers
      .filter(({ role }) => role !== 'user')
      .map(({ id, role, departmentId }) => ({
        action: 'member.invite',
        targetId: id,
        after: { role, departmentId },
      })),
    ...changes.flatMap(({ previous, next: { role, departmentId } }) => {
      const changedValues = findChangedValues(previous, { role, departmentId });
      return changedValues
        ? [{ action: 'member.update', targetId: previous.id, ...changedValues }]
        : [];
    }),
  ];
  await recordAuditEntries(
    write,
    entries.map((entry) => ({ ...entry, actorId: actor.userId })),
  );
  return newMembers.map(({ id }) => id);
}
