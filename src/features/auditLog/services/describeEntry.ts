import { t } from 'i18next';
import { SYSTEM_ACTOR_ID } from '../../../shared/api/generated/visitRules';
import type { Schemas } from '../../../shared/api/types';
import type { IconName } from '../../../shared/theme/icons';
import { formatLocalDate } from '../../../shared/utils/time';
import type { Workspace } from '../../../store/workspace';
import { formatTimezone } from '../../organizations/services/formatTimezone';
import { formatRetentionPeriod } from '../../privacy/services/formatRetentionPeriod';
import { formatHour } from '../../settings/services/formatHour';
import type { AuditSubject } from './auditLogApi';

type AuditEntry = Schemas['AuditEntry'];
type AuditValue = AuditEntry['after'][string];
type Names = Pick<Workspace, 'members' | 'namesById'>;

export const SUBJECT_ICONS: Record<AuditSubject, IconName> = {
  member: 'users',
  settings: 'settings',
  department: 'department',
  type: 'tags',
  purpose: 'tags',
  watchlist: 'watchlist',
  import: 'upload',
  export: 'share',
  erasure: 'privacy',
  subscription: 'subscription',
};

/** A newer server can record an action, field or value that this version has no translation for. */
function translateOrDefault(keys: string[], defaultValue: string): string {
  return t(keys, { defaultValue });
}

function formatValue(field: string, value: AuditValue, { namesById }: Names): string {
  if (value === null)
    return t(field === 'autoCheckoutHour' ? 'auditLog.values.off' : 'auditLog.values.none');
  if (typeof value === 'boolean') return t(value ? 'auditLog.values.yes' : 'auditLog.values.no');
  const text = String(value);
  switch (field) {
    case 'role':
      return translateOrDefault([`common.roles.${text}`], text);
    case 'status':
      return translateOrDefault([`visits.status.${text}`, `subscription.statuses.${text}`], text);
    case 'departmentId':
      return namesById[text] ?? t('auditLog.values.none');
    case 'from':
    case 'to':
      return formatLocalDate(text, 'fullDate');
    case 'timezone':
      return formatTimezone(text);
    case 'autoCheckoutHour':
      return formatHour(Number(value));
    case 'retentionDays':
      return formatRetentionPeriod(Number(value));
    case 'sortOrder':
      return String(Number(value) + 1);
    default:
      return typeof value === 'number' ? t('auditLog.values.number', { value }) : text;
  }
}

function describeValues(
  { before, after }: AuditEntry,
  names: Names,
  targetName?: string,
): string[] {
  const isNameInTitle = before.name === undefined && after.name === targetName;
  // Sorted, because jsonb orders keys by length, which puts `to` before `from`.
  const fields = Object.keys({ ...before, ...after })
    .filter((field) => field !== 'name' || !isNameInTitle)
    .sort();
  return fields.map((field) => {
    const label = translateOrDefault([`auditLog.fields.${field}`], t('auditLog.fields.other'));
    const [first, second] = [before[field], after[field]].flatMap((value) =>
      value === undefined ? [] : formatValue(field, value, names),
    );
    return second === undefined
      ? t('auditLog.value', { label, value: first })
      : t('auditLog.change', { label, before: first, after: second });
  });
}

export function getActorName(actorId: string, { namesById }: Names): string {
  if (actorId === SYSTEM_ACTOR_ID) return t('common.appName');
  return namesById[actorId] ?? t('common.formerMember');
}

/** An entry holds ids, so names are the current ones and an erased name never reappears. */
export function describeEntry(entry: AuditEntry, names: Names) {
  const { action, actorId, targetId } = entry;
  const icons: Partial<Record<string, IconName>> = SUBJECT_ICONS;
  const targetName =
    names.members.find(({ id }) => id === targetId)?.displayName ?? names.namesById[targetId ?? ''];
  return {
    icon: icons[action.split('.')[0] ?? ''] ?? 'auditLog',
    title: translateOrDefault([`auditLog.actions.${action}`], t('auditLog.otherAction')),
    actorName: getActorName(actorId, names),
    targetName,
    values: describeValues(entry, names, targetName),
  };
}
