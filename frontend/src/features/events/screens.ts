import type { Day } from '@club/core/calendar/days';
import type { Screens } from '@/navigation';
import { EventEditor } from './EventEditor';
import { EventScreen } from './EventScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      EventEditor: { id?: string; date?: Day } | undefined;
    }
  }
}

export const eventsScreens: Screens = {
  Event: { path: 'events/:id', title: 'Event', component: EventScreen },
  EventEditor: { path: 'event-editor', title: 'Event', component: EventEditor },
};
