import type { Screens } from '@/navigation';
import { HealthScreen } from './HealthScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Health: { athleteId?: string } | undefined;
    }
  }
}

export const healthScreens: Screens = { Health: { path: 'health', title: 'Health', component: HealthScreen } };
