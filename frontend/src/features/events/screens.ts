import type { Screens } from '@/navigation';

export const eventsScreens: Screens = {};
