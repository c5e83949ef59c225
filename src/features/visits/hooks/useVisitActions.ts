import {
  canEditVisit,
  getAllowedActions,
  VISIT_TRANSITIONS,
} from '../../../shared/api/generated/visitRules';
import type { Visit } from '../../../shared/api/types';
import { useWorkspace } from '../../../store/workspace';

/** What the role, the status and the subscription allow for `visit`. */
export function useVisitActions(visit: Visit) {
  const { actor, organization, isReadOnly } = useWorkspace();
  return {
    actions: getAllowedActions(actor, visit, organization).filter(
      (action) => !isReadOnly || VISIT_TRANSITIONS[action].isAllowedWhenReadOnly,
    ),
    canEdit: !isReadOnly && canEditVisit(actor, visit),
  };
}
