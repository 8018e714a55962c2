import type { Screens } from '@/navigation';
import { BreakdownScreen } from './BreakdownScreen';
import type { ChoiceParams } from './choice';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      RankedSessions: { userId: string } & ChoiceParams;
    }
  }
}

export const rankingsScreens: Screens = {
  RankedSessions: { path: 'rankings/:userId', title: 'Ranked sessions', component: BreakdownScreen },
};
