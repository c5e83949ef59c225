import { useTranslation } from 'react-i18next';
import { SYSTEM_ACTOR_ID } from '../../../shared/api/generated/visitRules';
import Stack from '../../../shared/components/Stack';
import { useWorkspace } from '../../../store/workspace';
import ChoiceFilter from '../../history/components/ChoiceFilter';
import type { DatePreset } from '../../history/services/datePresets';
import type { AuditSubject } from '../services/auditLogApi';
import { getActorName, SUBJECT_ICONS } from '../services/describeEntry';

export interface AuditSelection {
  subject?: AuditSubject;
  actorId?: string;
  period?: DatePreset;
}

interface AuditFiltersProps {
  selection: AuditSelection;
  /** The actors of the loaded entries, who may no longer be admins. */
  actorIds: string[];
  onChange(selection: AuditSelection): void;
}

const SUBJECTS = Object.keys(SUBJECT_ICONS) as AuditSubject[];
const PERIODS: DatePreset[] = ['today', 'yesterday', 'last7Days', 'last30Days'];

export default function AuditFilters({ selection, actorIds, onChange }: AuditFiltersProps) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const adminIds = workspace.members
    .filter(({ role, accepted }) => role === 'admin' && accepted)
    .map(({ userId }) => userId);
  const selectedIds = selection.actorId ? [selection.actorId] : [];
  const personIds = [...new Set([...adminIds, ...actorIds, ...selectedIds])].filter(
    (actorId) => actorId !== SYSTEM_ACTOR_ID,
  );

  return (
    <Stack isRow isWrapping gap="sm">
      <ChoiceFilter
        name={t('auditLog.filters.subject')}
        options={SUBJECTS.map((value) => ({ value, label: t(`auditLog.subjects.${value}`) }))}
        value={selection.subject}
        onChange={(subject) => onChange({ ...selection, subject })}
      />
      <ChoiceFilter
        name={t('auditLog.filters.actor')}
        options={personIds.map((value) => ({ value, label: getActorName(value, workspace) }))}
        value={selection.actorId}
        onChange={(actorId) => onChange({ ...selection, actorId })}
      />
      <ChoiceFilter
        name={t('history.dates')}
        options={PERIODS.map((value) => ({ value, label: t(`history.presets.${value}`) }))}
        value={selection.period}
        onChange={(period) => onChange({ ...selection, period })}
      />
    </Stack>
  );
}
