import type { Screens } from '@/navigation';

export const profileScreens: Screens = {};
