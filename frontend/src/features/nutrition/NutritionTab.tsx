import type { ReactElement } from 'react';
import { TabScreen } from '@/account';

export function NutritionTab(): ReactElement {
  return (
    <TabScreen caption="" title="Nutrition">
      {null}
    </TabScreen>
  );
}
