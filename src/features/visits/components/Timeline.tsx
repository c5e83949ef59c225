import { t } from 'i18next';
import { View } from 'react-native';
import { SYSTEM_ACTOR_ID } from '../../../shared/api/generated/visitRules';
import type { VisitEvent } from '../../../shared/api/types';
import AppText from '../../../shared/components/AppText';
import Stack from '../../../shared/components/Stack';
import { formatMoment, joinParts } from '../../../shared/i18n/formatting';
import type { Tone } from '../../../shared/theme/colors';
import { createStyles, useTheme } from '../../../shared/theme/ThemeContext';
import { radii, spacing } from '../../../shared/theme/tokens';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import { STATUS_APPEARANCE } from './StatusTag';

interface TimelineEntry {
  title: string;
  detail?: string;
  tone: Tone;
  at: string;
}

function formatFieldNames(fieldNames: string[]): string {
  return fieldNames
    .map((fieldName) => t(`visits.fields.${fieldName}`, { defaultValue: t('visits.fields.other') }))
    .join(', ');
}

/** A walk-in or a check-in that waits for the host is one event but two steps. */
function describeEvent(event: VisitEvent, name: string): TimelineEntry[] {
  const { at, action, toStatus } = event;
  if (event.kind === 'edited')
    return [
      {
        at,
        tone: 'neutral',
        title: t('visits.timeline.edited', { name }),
        detail: formatFieldNames(event.changedFields),
      },
    ];

  const tone = toStatus ? STATUS_APPEARANCE[toStatus].tone : 'neutral';
  const detail = joinParts(
    event.reason,
    ...event.ignoredSettings.map((setting) =>
      t(
        setting === 'photoRequired'
          ? 'visits.timeline.photoRuleIgnored'
          : 'visits.timeline.approvalIgnored',
      ),
    ),
  );
  if (event.kind === 'created' || toStatus === 'pending_approval') {
    const firstStep = {
      at,
      tone: 'neutral' as const,
      title: t(
        event.kind === 'created' ? 'visits.timeline.registered' : 'visits.timeline.arrived',
        { name },
      ),
    };
    return toStatus && toStatus !== 'expected'
      ? [firstStep, { at, tone, detail, title: t(`visits.status.${toStatus}`) }]
      : [firstStep];
  }
  if (event.actorId === SYSTEM_ACTOR_ID)
    return [{ at, tone, title: t('visits.timeline.autoCheckOut') }];
  return action ? [{ at, tone, detail, title: t(`visits.timeline.${action}`, { name }) }] : [];
}

export default function Timeline({ events }: { events: VisitEvent[] }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { namesById, organization } = useWorkspace();
  const now = useCurrentTime();
  const entries = events.flatMap((event) =>
    describeEvent(event, namesById[event.actorId] ?? t('common.formerMember')),
  );

  return (
    <View role="list" aria-label={t('visits.timeline.title')}>
      {entries.map(({ title, detail, tone, at }, index) => (
        <Stack key={index} role="listitem" accessible isRow gap="md" style={styles.entry}>
          <View style={styles.track}>
            <View style={[styles.dot, { backgroundColor: colors[tone] }]} />
            {index < entries.length - 1 && <View style={styles.line} />}
          </View>
          <Stack isFlexible style={styles.text}>
            <AppText>{title}</AppText>
            {detail ? (
              <AppText variant="caption" color="textSecondary">
                {detail}
              </AppText>
            ) : null}
          </Stack>
          <AppText variant="caption" color="textSecondary">
            {formatMoment(at, organization.timezone, now)}
          </AppText>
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
  text: { paddingBottom: spacing.sm },
}));
