import type { Screens } from '@/navigation';
import { SessionEditorScreen } from './SessionEditorScreen';
import { SessionScreen } from './SessionScreen';
import { SessionsScreen } from './SessionsScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Sessions: { athleteId?: string } | undefined;
    }
  }
}

export const sessionsScreens: Screens = {
  Sessions: { path: 'sessions', title: 'All sessions', component: SessionsScreen },
  Session: { path: 'sessions/:id', title: 'Session', component: SessionScreen },
  SessionEditor: { path: 'session-editor', title: 'Edit session', component: SessionEditorScreen },
};
