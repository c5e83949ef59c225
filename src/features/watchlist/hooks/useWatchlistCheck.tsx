import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { findWatchlistMatches } from '../../../shared/api/generated/watchlistRules';
import type { Visit } from '../../../shared/api/types';
import { useToast } from '../../../shared/components/ToastProvider';
import { useAppDispatch } from '../../../store/hooks';
import { submitMutation } from '../../../store/sync/syncThunks';
import WatchlistWarningDialog, {
  type WarningOutcome,
  type WatchlistMatch,
} from '../components/WatchlistWarningDialog';
import { useLazyListWatchlistEntriesQuery } from '../services/watchlistApi';

interface Warning {
  matches: WatchlistMatch[];
  resolve(outcome: WarningOutcome): void;
}

/** Render `watchlistDialog` in the screen that calls `checkWatchlist`. */
export function useWatchlistCheck() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  // A lazy query reads the database on every call, never the query cache.
  const [listEntries] = useLazyListWatchlistEntriesQuery();
  const [warning, setWarning] = useState<Warning | null>(null);

  async function showWarning(matches: WatchlistMatch[]): Promise<WarningOutcome> {
    Keyboard.dismiss();
    const outcome = await new Promise<WarningOutcome>((resolve) =>
      setWarning({ matches, resolve }),
    );
    setWarning(null);
    return outcome;
  }

  /**
   * Resolves to `admitted` without a match. For a match, the guard's decision is queued before it
   * resolves, so that a matching visitor is never admitted without a record.
   */
  async function checkWatchlist(
    visitor: Pick<Visit, 'id' | 'name' | 'phone'>,
  ): Promise<WarningOutcome> {
    const matches = findWatchlistMatches(await listEntries().unwrap(), visitor);
    if (matches.length === 0) return 'admitted';
    const outcome = await showWarning(matches);
    if (outcome === 'dismissed') return outcome;

    const entryIds = matches.map(({ entry }) => entry.id);
    const payload = { visitId: visitor.id, entryIds, decision: outcome };
    await dispatch(submitMutation({ type: 'watchlist.decide', visitId: null, payload }));
    if (outcome === 'refused')
      showToast({
        icon: 'declined',
        tone: 'neutral',
        title: t('watchlist.warning.refused', { name: visitor.name }),
      });
    return outcome;
  }

  return {
    checkWatchlist,
    watchlistDialog: warning && (
      <WatchlistWarningDialog matches={warning.matches} onClose={warning.resolve} />
    ),
  };
}
