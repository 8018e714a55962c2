import type { Screens } from '@/navigation';
import { PowerCurveScreen } from './PowerCurveScreen';
import { RecordsScreen } from './RecordsScreen';
import { SquadPowerScreen } from './SquadPowerScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      PowerCurve: undefined;
      Records: undefined;
      SquadPower: undefined;
    }
  }
}

export const analyticsScreens: Screens = {
  PowerCurve: { path: 'power-curve', title: 'Power curve', component: PowerCurveScreen },
  Records: { path: 'records', title: 'Records', component: RecordsScreen },
  SquadPower: { path: 'squad-power', title: 'Squad power', component: SquadPowerScreen },
};
