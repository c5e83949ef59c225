import { isDeepStrictEqual } from 'node:util';
import type { Department, Membership } from '../../generated/prisma/client.ts';
import type { MemberFile } from './parseMemberFile.ts';
import { createRowProblem, type MemberRow } from './parseRow.ts';
import type { MemberValues, RowProblem } from './schemas.ts';

export interface Directory {
  memberships: (Membership & { user: { email: string; displayName: string | null } })[];
  departments: Department[];
}

type DirectoryMember = Directory['memberships'][number];

export interface ImportPlan extends Omit<MemberFile, 'rows'> {
  newMembers: { email: string; after: MemberValues }[];
  changedMembers: {
    email: string;
    membership: Membership;
    before: MemberValues;
    after: MemberValues;
  }[];
  unchangedCount: number;
  newDepartmentNames: string[];
}

function isCurrentAdmin({ role, active, accepted }: Membership): boolean {
  return role === 'admin' && active && accepted;
}

function isDemotion({ role }: Pick<MemberRow, 'role'>): boolean {
  return role !== null && role !== 'admin';
}

/** An empty cell keeps the current value. A member who has joined owns their name. */
function mergeValues(row: MemberRow, membership: Membership, before: MemberValues): MemberValues {
  return {
    name: membership.accepted ? before.name : (row.name ?? before.name),
    role: row.role ?? before.role,
    departmentName: row.departmentName ?? before.departmentName,
  };
}

/** Compares `file` with the organization. It writes nothing. */
export function planImport({ rows, ...file }: MemberFile, directory: Directory): ImportPlan {
  const membersByEmail = new Map(directory.memberships.map((item) => [item.user.email, item]));
  const departmentsById = new Map(directory.departments.map((item) => [item.id, item]));
  const departmentsByName = new Map<string, Pick<Department, 'name' | 'archived'>>(
    directory.departments.map((item) => [item.name.toLowerCase(), item]),
  );
  const demotedEmails = new Set(rows.filter(isDemotion).map(({ email }) => email));
  const isEveryAdminDemoted = directory.memberships
    .filter(isCurrentAdmin)
    .every(({ user }) => demotedEmails.has(user.email));

  const plan: ImportPlan = {
    ...file,
    problems: [...file.problems],
    newMembers: [],
    changedMembers: [],
    unchangedCount: 0,
    newDepartmentNames: [],
  };

  function findConflict(row: MemberRow, membership?: DirectoryMember): RowProblem | null {
    if (membership && !membership.active)
      return createRowProblem(row.rowNumber, 'member_deactivated', row.email);
    if (membership && isCurrentAdmin(membership) && isEveryAdminDemoted)
      return createRowProblem(row.rowNumber, 'last_admin', row.email);
    const department = departmentsByName.get(row.departmentName?.toLowerCase() ?? '');
    const currentDepartment = departmentsById.get(membership?.departmentId ?? '');
    return department?.archived && department !== currentDepartment
      ? createRowProblem(row.rowNumber, 'department_archived', department.name)
      : null;
  }

  /** Returns the spelling of the existing department, or of its first mention in the file. */
  function resolveDepartmentName(name: string): string {
    const department = departmentsByName.get(name.toLowerCase());
    if (department) return department.name;
    departmentsByName.set(name.toLowerCase(), { name, archived: false });
    plan.newDepartmentNames.push(name);
    return name;
  }

  for (const row of rows) {
    const { email, name, role } = row;
    const membership = membersByEmail.get(email);
    const conflict = findConflict(row, membership);
    if (conflict) {
      plan.problems.push(conflict);
      continue;
    }
    const departmentName = row.departmentName && resolveDepartmentName(row.departmentName);
    if (!membership) {
      plan.newMembers.push({ email, after: { name, role: role ?? 'user', departmentName } });
      continue;
    }
    const before = {
      name: membership.accepted ? membership.user.displayName : membership.invitedName,
      role: membership.role,
      departmentName: departmentsById.get(membership.departmentId ?? '')?.name ?? null,
    };
    const after = mergeValues({ ...row, departmentName }, membership, before);
    if (isDeepStrictEqual(before, after)) plan.unchangedCount += 1;
    else plan.changedMembers.push({ email, membership, before, after });
  }
  plan.problems.sort((first, second) => first.rowNumber - second.rowNumber);
  return plan;
}
