import type { Screens } from '@/navigation';
import { InboxScreen } from './InboxScreen';

export const inboxScreens: Screens = { Inbox: { path: 'inbox', title: 'Inbox', component: InboxScreen } };
