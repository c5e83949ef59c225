import { t } from 'i18next';
import { SYSTEM_ACTOR_ID, type VisitStatus } from '../../../shared/api/generated/visitRules';
import type { VisitEvent } from '../../../shared/api/types';
import { joinParts } from '../../../shared/i18n/formatting';

interface TimelineEntry {
  at: string;
  title: string;
  detail?: string;
  /** The status that the visit entered. */
  status?: VisitStatus | null;
}

function formatChangedFields({ changedFields }: VisitEvent): string {
  const defaultValue = t('visits.fields.other');
  const labels = changedFields.map((field) => t(`visits.fields.${field}`, { defaultValue }));
  return joinParts(...new Set(labels));
}

function formatRemarks({ reason, ignoredSettings }: VisitEvent): string {
  return joinParts(
    reason,
    ignoredSettings.includes('requireHostApproval') && t('visits.timeline.approvalIgnored'),
    ignoredSettings.includes('photoRequired') && t('visits.timeline.photoRuleIgnored'),
  );
}

/** A walk-in, or a check-in that needs approval, is one event but two entries. */
export function describeEvent(event: VisitEvent, actorName: string): TimelineEntry[] {
  const { at, kind, action, actorId, toStatus: status } = event;
  const values = { name: actorName };
  if (kind === 'edited')
    return [{ at, title: t('visits.timeline.edited', values), detail: formatChangedFields(event) }];

  const detail = formatRemarks(event);
  if (kind === 'created' || status === 'pending_approval') {
    const titleKey = kind === 'created' ? 'visits.timeline.registered' : 'visits.timeline.arrived';
    const actorEntry = { at, title: t(titleKey, values) };
    if (!status || status === 'expected') return [actorEntry];
    return [actorEntry, { at, status, detail, title: t(`visits.status.${status}`) }];
  }
  if (actorId === SYSTEM_ACTOR_ID)
    return [{ at, status, title: t('visits.timeline.autoCheckOut') }];
  return action ? [{ at, status, detail, title: t(`visits.timeline.${action}`, values) }] : [];
}
