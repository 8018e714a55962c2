import type { Screens } from '@/navigation';

export const competitionsScreens: Screens = {};
