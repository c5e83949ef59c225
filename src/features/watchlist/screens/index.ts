import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import type { WatchlistEntry } from '../services/watchlistApi';
import WatchlistDecisionsScreen from './WatchlistDecisionsScreen';
import WatchlistEntryScreen from './WatchlistEntryScreen';
import WatchlistScreen from './WatchlistScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Watchlist: undefined;
      WatchlistEntry: { entry?: WatchlistEntry };
      WatchlistDecisions: undefined;
    }
  }
}

const roles = ['admin'] as const;

export const watchlistScreens: ScreenDefinition[] = [
  {
    name: 'Watchlist',
    component: WatchlistScreen,
    roles,
    menu: { icon: 'watchlist', labelKey: 'watchlist.title', section: 'manage' },
  },
  { name: 'WatchlistEntry', component: WatchlistEntryScreen, roles, isModal: true },
  { name: 'WatchlistDecisions', component: WatchlistDecisionsScreen, roles },
];
