import type { Visit } from '../../../shared/api/types';
import type { Workspace } from '../../../store/workspace';
import { convertToFormInput, type VisitFormInput } from './visitFormSchema';

function findUsableId(
  items: { id: string; archived: boolean }[],
  id: string | null | undefined,
): string | undefined {
  return items.find((item) => item.id === id && !item.archived)?.id;
}

/** The form of a new visit: empty, or filled from `previousVisit` with what is still in use. */
export function getNewVisitInput(
  { types, purposes, departments, members }: Workspace,
  previousVisit?: Visit,
): VisitFormInput {
  const usableDepartments = departments.filter(({ archived }) => !archived);
  const onlyDepartment = usableDepartments.length === 1 ? usableDepartments[0] : undefined;
  return convertToFormInput({
    ...previousVisit,
    note: null,
    typeId:
      findUsableId(types, previousVisit?.typeId) ?? types.find(({ archived }) => !archived)?.id,
    purposeId: findUsableId(purposes, previousVisit?.purposeId),
    departmentId: findUsableId(departments, previousVisit?.departmentId) ?? onlyDepartment?.id,
    hostUserId: members.find(({ userId, active }) => active && userId === previousVisit?.hostUserId)
      ?.userId,
  });
}
