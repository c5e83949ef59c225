import { useTranslation } from 'react-i18next';
import type { VisitStatus } from '../../../shared/api/generated/visitRules';
import type { Visit } from '../../../shared/api/types';
import Tag from '../../../shared/components/Tag';
import { formatDuration, joinParts } from '../../../shared/i18n/formatting';
import type { Tone } from '../../../shared/theme/colors';
import type { IconName } from '../../../shared/theme/icons';
import { useCurrentTime } from '../../../store/workspace';

export const STATUS_APPEARANCE: Record<VisitStatus, { tone: Tone; icon: IconName }> = {
  expected: { tone: 'primary', icon: 'calendar' },
  pending_approval: { tone: 'warning', icon: 'waiting' },
  checked_in: { tone: 'success', icon: 'onSite' },
  declined: { tone: 'danger', icon: 'declined' },
  checked_out: { tone: 'neutral', icon: 'checkOut' },
  cancelled: { tone: 'neutral', icon: 'cancelled' },
};

interface StatusTagProps {
  visit: Visit;
  hasDuration?: boolean;
}

export function isOverdue({ status, expectedAt }: Visit, now: number): boolean {
  return status === 'expected' && expectedAt !== null && Date.parse(expectedAt) < now;
}

/** The wait of a pending visit, or else the time on site. Null before the arrival. */
function getDurationMs(visit: Visit, now: number): number | null {
  const start = visit.status === 'pending_approval' ? visit.waitingSince : visit.checkedInAt;
  const end = visit.checkedOutAt ? Date.parse(visit.checkedOutAt) : now;
  return start === null ? null : end - Date.parse(start);
}

export default function StatusTag({ visit, hasDuration }: StatusTagProps) {
  const { t } = useTranslation();
  const now = useCurrentTime();
  if (isOverdue(visit, now)) return <Tag tone="warning" icon="clock" label={t('visits.overdue')} />;
  const durationMs = hasDuration ? getDurationMs(visit, now) : null;
  return (
    <Tag
      {...STATUS_APPEARANCE[visit.status]}
      label={joinParts(
        t(`visits.status.${visit.status}`),
        durationMs !== null && formatDuration(durationMs),
      )}
    />
  );
}
