import type { Screens } from '@/navigation';

export const analyticsScreens: Screens = {};
