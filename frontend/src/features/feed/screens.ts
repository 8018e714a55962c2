import type { Screens } from '@/navigation';

export const feedScreens: Screens = {};
