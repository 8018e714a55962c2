import type { Screens } from '@/navigation';

export const sessionsScreens: Screens = {};
