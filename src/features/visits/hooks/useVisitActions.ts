import {
  canEditVisit,
  getAllowedActions,
  VISIT_TRANSITIONS,
  type VisitAction,
} from '../../../shared/api/generated/visitRules';
import type { Visit } from '../../../shared/api/types';
import { useWorkspace } from '../../../store/workspace';

/** What the role, the status and the subscription allow for `visit`. */
export function useVisitActions(visit: Visit): { actions: VisitAction[]; canEdit: boolean } {
  const { actor, organization, isReadOnly } = useWorkspace();
  if (visit.anonymizedAt) return { actions: [], canEdit: false };
  return {
    actions: getAllowedActions(actor, visit, organization).filter(
      (action) => !isReadOnly || VISIT_TRANSITIONS[action].isAllowedWhenReadOnly,
    ),
    canEdit: !isReadOnly && canEditVisit(actor, visit),
  };
}
