import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { VisitEvent } from '../../../shared/api/types';
import AppText from '../../../shared/components/AppText';
import Stack from '../../../shared/components/Stack';
import { formatMoment } from '../../../shared/i18n/formatting';
import { createStyles, useTheme } from '../../../shared/theme/ThemeContext';
import { radii, spacing } from '../../../shared/theme/tokens';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { describeEvent } from '../services/describeEvent';
import { STATUS_APPEARANCE } from './StatusTag';

export default function Timeline({ events }: { events: VisitEvent[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { namesById, organization } = useWorkspace();
  const now = useCurrentTime();
  const entries = events.flatMap((event) =>
    describeEvent(event, namesById[event.actorId] ?? t('common.formerMember')),
  );

  return (
    <View role="list" aria-label={t('visits.timeline.title')}>
      {entries.map(({ title, detail, status, at }, index) => (
        <Stack key={index} role="listitem" accessible isRow gap="md" style={styles.entry}>
          <View style={styles.track}>
            <View
              style={[
                styles.dot,
                { backgroundColor: colors[status ? STATUS_APPEARANCE[status].tone : 'neutral'] },
              ]}
            />
            {index < entries.length - 1 && <View style={styles.line} />}
          </View>
          <Stack isFlexible style={styles.text}>
            <Stack isRow isWrapping style={styles.heading}>
              <AppText style={styles.title}>{title}</AppText>
              <AppText variant="caption" color="textSecondary">
                {formatMoment(at, organization.timezone, now)}
              </AppText>
            </Stack>
            {detail ? (
              <AppText variant="caption" color="textSecondary">
                {detail}
              </AppText>
            ) : null}
          </Stack>
        </Stack>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  entry: { alignItems: 'flex-start' },
  track: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.xs, paddingTop: spacing.xs },
  dot: { width: 10, height: 10, borderRadius: radii.pill },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  // A time that does not fit beside its title wraps under it.
  heading: { justifyContent: 'space-between', columnGap: spacing.md },
  title: { maxWidth: '100%' },
  text: { paddingBottom: spacing.sm },
}));
