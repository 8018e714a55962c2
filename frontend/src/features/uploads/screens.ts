import type { Screens } from '@/navigation';

export const uploadsScreens: Screens = {};
