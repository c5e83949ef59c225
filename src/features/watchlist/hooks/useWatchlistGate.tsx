import type { ReactNode } from 'react';
import type { Visit } from '../../../shared/api/types';

interface WatchlistGate {
  /** Runs `checkIn` unless the guard refuses a watchlist match. Resolves to whether it ran. */
  guardCheckIn(
    visitor: Pick<Visit, 'id' | 'name' | 'phone'>,
    checkIn: () => Promise<void>,
  ): Promise<boolean>;
  dialog: ReactNode;
}

export function useWatchlistGate(): WatchlistGate {
  return { guardCheckIn: (_visitor, checkIn) => checkIn().then(() => true), dialog: null };
}
