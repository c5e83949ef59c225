import { useTranslation } from 'react-i18next';
import AppText from '../../../shared/components/AppText';
import Stack from '../../../shared/components/Stack';
import { formatMoment, joinParts } from '../../../shared/i18n/formatting';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { radii, spacing } from '../../../shared/theme/tokens';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOffline } from '../../../store/sync/syncSlice';
import { useCurrentTime, useWorkspace } from '../../../store/workspace';
import type { ThreadMessage } from '../services/threadMessages';
import RejectedMessageActions from './RejectedMessageActions';

interface MessageBubbleProps {
  message: ThreadMessage;
  /** Truncates the body. */
  maxLineCount?: number;
}

export default function MessageBubble({
  message: { authorId, body, at, queued },
  maxLineCount,
}: MessageBubbleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { actor, namesById, organization } = useWorkspace();
  const now = useCurrentTime();
  const isOffline = useAppSelector(selectIsOffline);
  const isOwn = authorId === actor.userId;
  const author = isOwn ? t('messages.you') : (namesById[authorId] ?? t('messages.formerMember'));

  function formatDeliveryState(): string {
    if (!queued) return formatMoment(at, organization.timezone, now);
    if (queued.rejection) return t('messages.failed');
    return t(isOffline ? 'messages.queued' : 'messages.sending');
  }

  return (
    <Stack gap="xs" style={[styles.message, isOwn && styles.ownMessage]} testID="messages.message">
      <Stack
        accessible
        gap="xxs"
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.otherBubble,
          queued?.rejection && styles.rejectedBubble,
        ]}
      >
        <AppText variant="caption" color={queued?.rejection ? 'danger' : 'textSecondary'}>
          {joinParts(author, formatDeliveryState())}
        </AppText>
        <AppText selectable numberOfLines={maxLineCount}>
          {body}
        </AppText>
      </Stack>
      {queued?.rejection && <RejectedMessageActions queued={queued} />}
    </Stack>
  );
}

const useStyles = createStyles((colors) => ({
  message: { maxWidth: '85%', alignSelf: 'flex-start' },
  ownMessage: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  ownBubble: { borderBottomEndRadius: spacing.xs, backgroundColor: colors.primaryContainer },
  otherBubble: { borderBottomStartRadius: spacing.xs, backgroundColor: colors.neutralContainer },
  rejectedBubble: { backgroundColor: colors.dangerContainer },
}));
