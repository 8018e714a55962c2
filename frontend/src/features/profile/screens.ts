import type { Screens } from '@/navigation';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { EditProfileScreen } from './EditProfileScreen';
import { ProfileScreen } from './ProfileScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      EditProfile: undefined;
      DeleteAccount: undefined;
    }
  }
}

export const profileScreens: Screens = {
  Profile: { path: 'profile', title: 'Profile', component: ProfileScreen },
  EditProfile: { path: 'profile/edit', title: 'Edit profile', component: EditProfileScreen },
  DeleteAccount: { path: 'profile/delete', title: 'Delete account', component: DeleteAccountScreen },
};
