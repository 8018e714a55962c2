import type { Screens } from '@/navigation';

export const onboardingScreens: Screens = {};
