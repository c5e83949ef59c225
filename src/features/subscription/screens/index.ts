import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import SubscriptionScreen from './SubscriptionScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Subscription: undefined;
    }
  }
}

export const subscriptionScreens: ScreenDefinition[] = [
  {
    name: 'Subscription',
    component: SubscriptionScreen,
    roles: ['admin'],
    menu: { icon: 'subscription', labelKey: 'subscription.title', section: 'manage' },
  },
];
