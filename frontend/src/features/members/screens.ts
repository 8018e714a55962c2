import type { Screens } from '@/navigation';
import { ClubSettingsScreen } from './ClubSettingsScreen';
import { GroupEditorScreen } from './GroupEditorScreen';
import { GroupsScreen } from './GroupsScreen';
import { InviteScreen } from './InviteScreen';
import { MemberScreen } from './MemberScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Invite: undefined;
      Member: { userId: string };
      Groups: undefined;
      GroupEditor: { id?: string } | undefined;
      ClubSettings: undefined;
    }
  }
}

export const membersScreens: Screens = {
  Invite: { path: 'invite', title: 'Invite', component: InviteScreen },
  Member: { path: 'members/:userId', title: 'Member', component: MemberScreen },
  Groups: { path: 'groups', title: 'Groups', component: GroupsScreen },
  GroupEditor: { path: 'group', title: 'Group', component: GroupEditorScreen },
  ClubSettings: { path: 'club-settings', title: 'Club settings', component: ClubSettingsScreen },
};
