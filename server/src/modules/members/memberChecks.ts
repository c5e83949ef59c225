import type { OrganizationWrite } from '../../database/organizationWrite.ts';
import { ApiError } from '../../errors.ts';

export async function assertAssignableDepartment(
  write: OrganizationWrite,
  departmentId: string | null,
): Promise<void> {
  if (departmentId === null) return;
  const departmentCount = await write.transaction.department.count({
    where: { id: departmentId, archived: false },
  });
  if (departmentCount === 0) {
    throw new ApiError('INVALID_REFERENCE', `departmentId ${departmentId} is unknown or archived`, {
      fields: { departmentId: 'is unknown or archived' },
    });
  }
}

/** Call after a change to memberships; the error rolls that change back. */
export async function assertAdminRemains(write: OrganizationWrite): Promise<void> {
  const adminCount = await write.transaction.membership.count({
    where: { role: 'admin', active: true, accepted: true },
  });
  if (adminCount === 0)
    throw new ApiError('LAST_ADMIN', `organization ${write.orgId} must keep one active admin`);
}
