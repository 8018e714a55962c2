import type { Screens } from '@/navigation';

export const inboxScreens: Screens = {};
