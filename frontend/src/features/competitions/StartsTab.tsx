import type { ReactElement } from 'react';
import { TabScreen } from '@/account';

export function StartsTab(): ReactElement {
  return (
    <TabScreen caption="" title="Starts">
      {null}
    </TabScreen>
  );
}
