import type { Screens } from '@/navigation';

export const rankingsScreens: Screens = {};
