import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { findWatchlistMatches } from '../../../shared/api/generated/watchlistRules';
import AppText from '../../../shared/components/AppText';
import Dialog from '../../../shared/components/Dialog';
import Stack from '../../../shared/components/Stack';
import { joinParts } from '../../../shared/i18n/formatting';
import { createStyles } from '../../../shared/theme/ThemeContext';
import { radii, spacing } from '../../../shared/theme/tokens';
import { formatPhoneLabel } from '../../../shared/utils/textDirection';
import type { WatchlistDecision, WatchlistEntry } from '../services/watchlistApi';
import WarningDecisionButtons from './WarningDecisionButtons';

export type WarningOutcome = WatchlistDecision['decision'] | 'dismissed';
export type WatchlistMatch = ReturnType<typeof findWatchlistMatches<WatchlistEntry>>[number];

interface WatchlistWarningDialogProps {
  matches: WatchlistMatch[];
  onClose(outcome: WarningOutcome): void;
}

function getMatchKey({ isSameName, isSamePhone }: WatchlistMatch) {
  if (isSameName && isSamePhone) return 'watchlist.match.both';
  return isSameName ? 'watchlist.match.name' : 'watchlist.match.phone';
}

/** The visitor may see this screen, so it names the watchlist only after the guard asks. */
export default function WatchlistWarningDialog({ matches, onClose }: WatchlistWarningDialogProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const dismissWarning = () => onClose('dismissed');

  if (!isRevealed) {
    return (
      <Dialog
        title={t('watchlist.warning.title')}
        onClose={dismissWarning}
        message={t('watchlist.warning.message')}
        confirm={{ label: t('watchlist.warning.reveal'), onPress: () => setIsRevealed(true) }}
      />
    );
  }
  return (
    <Dialog
      title={t('watchlist.warning.revealedTitle')}
      onClose={dismissWarning}
      message={t('watchlist.warning.decide')}
    >
      {matches.map((match) => (
        <Stack key={match.entry.id} accessible gap="xs" style={styles.match}>
          <AppText variant="label" color="warning">
            {t(getMatchKey(match))}
          </AppText>
          <AppText variant="rowTitle">
            {joinParts(match.entry.name, match.entry.phone && formatPhoneLabel(match.entry.phone))}
          </AppText>
          <AppText>{match.entry.reason}</AppText>
        </Stack>
      ))}
      <WarningDecisionButtons onDecide={onClose} />
    </Dialog>
  );
}

const useStyles = createStyles((colors) => ({
  match: {
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.warningContainer,
  },
}));
