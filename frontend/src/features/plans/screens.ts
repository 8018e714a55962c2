import type { Screens } from '@/navigation';

export const plansScreens: Screens = {};
