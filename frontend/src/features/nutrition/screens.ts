import type { Screens } from '@/navigation';

export const nutritionScreens: Screens = {};
