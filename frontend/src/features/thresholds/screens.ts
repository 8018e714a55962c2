import type { Screens } from '@/navigation';

export const thresholdsScreens: Screens = {};
