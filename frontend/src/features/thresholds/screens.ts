import type { Screens } from '@/navigation';
import { ThresholdsScreen } from './ThresholdsScreen';

export const thresholdsScreens: Screens = {
  Thresholds: { path: 'thresholds', title: 'Thresholds', component: ThresholdsScreen },
};
