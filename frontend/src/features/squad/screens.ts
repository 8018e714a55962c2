import type { Screens } from '@/navigation';

export const squadScreens: Screens = {};
