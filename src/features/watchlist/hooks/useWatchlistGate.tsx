import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { findWatchlistMatches } from '../../../shared/api/generated/watchlistRules';
import type { Visit } from '../../../shared/api/types';
import { useToast } from '../../../shared/components/ToastProvider';
import { useAppDispatch } from '../../../store/hooks';
import { submitMutation } from '../../../store/sync/syncThunks';
import WatchlistWarningDialog, {
  type Decision,
  type WatchlistMatch,
} from '../components/WatchlistWarningDialog';
import { useLazyListWatchlistEntriesQuery } from '../services/watchlistApi';

interface WatchlistGate {
  /**
   * Runs `checkIn` unless the guard refuses a watchlist match or dismisses its warning. Resolves to
   * whether it ran. `onRefuse` runs after a refusal has been queued.
   */
  guardCheckIn(
    visitor: Pick<Visit, 'id' | 'name' | 'phone'>,
    checkIn: () => Promise<void>,
    onRefuse?: () => void,
  ): Promise<boolean>;
  dialog: ReactNode;
}

interface Warning {
  matches: WatchlistMatch[];
  resolve(decision: Decision | null): void;
}

export function useWatchlistGate(): WatchlistGate {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [listEntries] = useLazyListWatchlistEntriesQuery();
  const [warning, setWarning] = useState<Warning | null>(null);

  async function requestDecision(matches: WatchlistMatch[]): Promise<Decision | null> {
    Keyboard.dismiss();
    const decision = await new Promise<Decision | null>((resolve) =>
      setWarning({ matches, resolve }),
    );
    setWarning(null);
    return decision;
  }

  const guardCheckIn: WatchlistGate['guardCheckIn'] = async (visitor, checkIn, onRefuse) => {
    const matches = findWatchlistMatches(await listEntries().unwrap(), visitor);
    if (matches.length > 0) {
      const decision = await requestDecision(matches);
      if (decision === null) return false;
      // Queued first, so that a matching visitor is never admitted without a record.
      const payload = {
        visitId: visitor.id,
        entryIds: matches.map(({ entry }) => entry.id),
        decision,
      };
      await dispatch(submitMutation({ type: 'watchlist.decide', visitId: null, payload }));
      if (decision === 'refused') {
        showToast({ icon: 'declined', tone: 'neutral', title: t('watchlist.warning.refused') });
        onRefuse?.();
        return false;
      }
    }
    await checkIn();
    return true;
  };

  return {
    guardCheckIn,
    dialog: warning && (
      <WatchlistWarningDialog matches={warning.matches} onDecide={warning.resolve} />
    ),
  };
}
