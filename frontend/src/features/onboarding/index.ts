export { onboardingScreens } from './screens';
export { NoClubScreen } from './NoClubScreen';
export { ProfileSetupScreen } from './ProfileSetupScreen';
