import type { ScreenDefinition } from '../../../shared/navigation/screenDefinition';
import VisitDetailScreen from './VisitDetailScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      VisitDetail: { visitId: string; isScrolledToThread?: boolean };
    }
  }
}

export const visitScreens: ScreenDefinition[] = [
  { name: 'VisitDetail', component: VisitDetailScreen },
];
