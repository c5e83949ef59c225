import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getVisitAt } from '../../../shared/api/generated/visitRules';
import AppText from '../../../shared/components/AppText';
import Stack from '../../../shared/components/Stack';
import Touchable from '../../../shared/components/Touchable';
import { formatDuration, formatMoment, joinParts } from '../../../shared/i18n/formatting';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { spacing } from '../../../shared/theme/tokens';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import BadgeTag from './BadgeTag';
import StatusTag, { isOverdue } from './StatusTag';
import SyncMark from './SyncMark';
import VisitorPhoto from './VisitorPhoto';

interface VisitRowProps {
  visit: LocalVisit;
  /** For a list of mixed statuses: shows the status instead of the badge. */
  hasStatus?: boolean;
  isSelected?: boolean;
  onPress(): void;
  /** Controls at the end of the row, outside its pressable area. */
  children?: ReactNode;
}

export default function VisitRow({
  visit,
  hasStatus,
  isSelected,
  onPress,
  children,
}: VisitRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { namesById, organization, actor } = useWorkspace();
  const now = useCurrentTime();

  function formatTime(): string {
    if (visit.status === 'pending_approval' && visit.waitingSince)
      return formatDuration(now - Date.parse(visit.waitingSince));
    if (hasStatus || !visit.checkedInAt)
      return formatMoment(getVisitAt(visit), organization.timezone, now);
    return t(visit.checkedOutAt ? 'visits.timeOut' : 'visits.timeIn', {
      time: formatMoment(visit.checkedOutAt ?? visit.checkedInAt, organization.timezone, now),
    });
  }

  const destination =
    visit.hostUserId === actor.userId ? null : namesById[visit.hostUserId ?? visit.departmentId];
  return (
    <Stack isRow style={isSelected && styles.selected} testID="visits.row">
      <Touchable onPress={onPress} style={styles.main}>
        <VisitorPhoto visit={visit} />
        <Stack isFlexible>
          <AppText variant="rowTitle" numberOfLines={2}>
            {visit.name}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {joinParts(visit.company ?? namesById[visit.purposeId], destination)}
          </AppText>
          <SyncMark visit={visit} />
        </Stack>
        <Stack gap="xxs" style={styles.summary}>
          {hasStatus || isOverdue(visit, now) ? (
            <StatusTag visit={visit} />
          ) : (
            <BadgeTag visit={visit} />
          )}
          <AppText variant="caption" color="textSecondary">
            {formatTime()}
          </AppText>
        </Stack>
      </Touchable>
      {children && (
        <Stack isRow gap="sm" style={styles.controls}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  selected: { backgroundColor: colors.primaryContainer },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingStart: spacing.lg,
  },
  summary: { maxWidth: '45%', alignItems: 'flex-end' },
  controls: { paddingEnd: spacing.md },
}));
