import type { Screens } from '@/navigation';
import { CreateClubScreen } from './CreateClubScreen';
import { JoinClubScreen } from './JoinClubScreen';

export const onboardingScreens: Screens = {
  CreateClub: { path: 'new-club', title: 'Create club', component: CreateClubScreen },
  JoinClub: { path: 'join', title: 'Join club', component: JoinClubScreen },
};
