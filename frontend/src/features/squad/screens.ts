import type { Screens } from '@/navigation';
import { SquadScreen } from './SquadScreen';

export const squadScreens: Screens = { Squad: { path: 'squad', title: 'Squad board', component: SquadScreen } };
