import { DEVICE_HISTORY_DAYS } from '../../../shared/api/generated/visitRules';
import { DAY_MS } from '../../../shared/utils/time';
import { useCountLocalVisitsQuery } from '../../../store/localQueries';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';

/** The set-up checklist, or null when there is nothing left to set up. */
export function useSetupSteps() {
  const { organization, departments, members, isReadOnly } = useWorkspace();
  const now = useCurrentTime();
  const { data: visitCount } = useCountLocalVisitsQuery({});
  const hasDepartment = departments.some(({ archived }) => !archived);
  // The device holds every visit of an organization only during its first DEVICE_HISTORY_DAYS.
  const isNew = now - Date.parse(organization.createdAt) < DEVICE_HISTORY_DAYS * DAY_MS;
  if (isReadOnly || visitCount === undefined || (hasDepartment && !isNew)) return null;

  const steps = [
    { name: 'department', screen: 'Departments', icon: 'department', isDone: hasDepartment },
    { name: 'team', screen: 'Members', icon: 'users', isDone: members.length > 1 },
    { name: 'visitor', screen: 'RegisterVisitor', icon: 'register', isDone: visitCount > 0 },
  ] as const;
  return steps.every(({ isDone }) => isDone) ? null : steps;
}

export type SetupSteps = NonNullable<ReturnType<typeof useSetupSteps>>;
