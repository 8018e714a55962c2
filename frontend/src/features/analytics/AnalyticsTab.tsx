import type { ReactElement } from 'react';
import { TabScreen } from '@/account';

export function AnalyticsTab(): ReactElement {
  return (
    <TabScreen caption="" title="Analytics">
      {null}
    </TabScreen>
  );
}
