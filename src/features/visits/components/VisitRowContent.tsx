import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getVisitAt } from '../../../shared/api/generated/visitRules';
import AppText from '../../../shared/components/AppText';
import Stack from '../../../shared/components/Stack';
import { useLayout } from '../../../shared/hooks/useLayout';
import { formatDuration, formatMoment, joinParts } from '../../../shared/i18n/formatting';
import { spacing } from '../../../shared/theme/tokens';
import type { LocalVisit } from '../../../store/database/visitQueries';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { getVisitorName } from '../services/getVisitorName';
import BadgeTag from './BadgeTag';
import StatusTag, { isOverdue } from './StatusTag';
import SyncMark from './SyncMark';
import VisitorPhoto from './VisitorPhoto';

interface VisitRowContentProps {
  visit: LocalVisit;
  hasStatus?: boolean;
  isSelected?: boolean;
}

function VisitRowContent({ visit, hasStatus, isSelected }: VisitRowContentProps) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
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

  const origin = visit.company ?? namesById[visit.purposeId];
  const destination =
    visit.hostUserId === actor.userId ? null : namesById[visit.hostUserId ?? visit.departmentId];
  // A phone row is too narrow for both, and the desk needs the host more than the company.
  const caption = isCompact ? (destination ?? origin) : joinParts(origin, destination);
  const isStatusShown = hasStatus || isOverdue(visit, now);
  // `T1-4 → #27` is too wide to stand beside the name on a phone.
  const isBadgeUnderName = isCompact && visit.badgeNo !== null && visit.provisionalBadge !== null;
  return (
    <>
      <VisitorPhoto visit={visit} isSelected={isSelected} />
      <Stack isRow isWrapping isFlexible style={styles.columns}>
        <Stack style={styles.identity}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {getVisitorName(visit)}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {caption}
          </AppText>
          {!isStatusShown && isBadgeUnderName && (
            <Stack isRow style={styles.badge}>
              <BadgeTag visit={visit} />
            </Stack>
          )}
          <SyncMark visit={visit} />
        </Stack>
        <Stack gap="xxs" style={styles.summary}>
          {isStatusShown && <StatusTag visit={visit} />}
          {!isStatusShown && !isBadgeUnderName && <BadgeTag visit={visit} />}
          <AppText variant="caption" color="textSecondary">
            {formatTime()}
          </AppText>
        </Stack>
      </Stack>
    </>
  );
}

export default memo(VisitRowContent);

const styles = StyleSheet.create({
  columns: { columnGap: spacing.md, rowGap: spacing.xs },
  // With large text, the summary wraps under the name instead of squeezing it.
  identity: { flex: 1, minWidth: 108 },
  badge: { paddingTop: spacing.xxs },
  summary: { maxWidth: '100%', marginStart: 'auto', alignItems: 'flex-end' },
});
