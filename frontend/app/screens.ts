import { analyticsScreens } from '@/features/analytics';
import { competitionsScreens } from '@/features/competitions';
import { eventsScreens } from '@/features/events';
import { feedScreens } from '@/features/feed';
import { healthScreens } from '@/features/health';
import { inboxScreens } from '@/features/inbox';
import { membersScreens } from '@/features/members';
import { nutritionScreens } from '@/features/nutrition';
import { onboardingScreens } from '@/features/onboarding';
import { plansScreens } from '@/features/plans';
import { profileScreens } from '@/features/profile';
import { rankingsScreens } from '@/features/rankings';
import { sessionsScreens } from '@/features/sessions';
import { squadScreens } from '@/features/squad';
import { thresholdsScreens } from '@/features/thresholds';
import { uploadsScreens } from '@/features/uploads';
import type { Screens } from '@/navigation';

/** The screens that work before the user is in a club. */
export const ACCOUNT_SCREENS: Screens = { ...onboardingScreens, ...profileScreens };

export const CLUB_SCREENS: Screens = {
  ...analyticsScreens,
  ...competitionsScreens,
  ...eventsScreens,
  ...feedScreens,
  ...healthScreens,
  ...inboxScreens,
  ...membersScreens,
  ...nutritionScreens,
  ...plansScreens,
  ...rankingsScreens,
  ...sessionsScreens,
  ...squadScreens,
  ...thresholdsScreens,
  ...uploadsScreens,
};
