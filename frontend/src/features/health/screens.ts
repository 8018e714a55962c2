import type { Screens } from '@/navigation';

export const healthScreens: Screens = {};
