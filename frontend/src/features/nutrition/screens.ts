import type { Day } from '@club/core/calendar/days';
import type { Meal } from '@club/core/nutrition/food';
import type { Screens } from '@/navigation';
import { AddFoodScreen } from './AddFoodScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      AddFood: { date?: Day; meal?: Meal } | undefined;
    }
  }
}

export const nutritionScreens: Screens = { AddFood: { path: 'add-food', title: 'Add food', component: AddFoodScreen } };
