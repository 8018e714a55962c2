import type { Screens } from '@/navigation';
import { ComposeScreen } from './ComposeScreen';
import { ThreadScreen } from './ThreadScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Compose: { type?: 'post' | 'question' } | undefined;
    }
  }
}

export const feedScreens: Screens = {
  Compose: { path: 'compose', title: 'Compose', component: ComposeScreen },
  Thread: { path: 'threads/:id', title: 'Thread', component: ThreadScreen },
};
