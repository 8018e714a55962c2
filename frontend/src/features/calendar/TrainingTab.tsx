import type { ReactElement } from 'react';
import { TabScreen } from '@/account';

export function TrainingTab(): ReactElement {
  return (
    <TabScreen caption="" title="Training">
      {null}
    </TabScreen>
  );
}
