import type { Screens } from '@/navigation';

export const membersScreens: Screens = {};
