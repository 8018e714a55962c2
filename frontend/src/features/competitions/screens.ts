import type { Screens } from '@/navigation';
import { CompetitionEditor } from './CompetitionEditor';
import { CompetitionScreen } from './CompetitionScreen';
import { ResultsEditor } from './ResultsEditor';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      CompetitionEditor: { id?: string } | undefined;
      ResultsEditor: { id: string };
    }
  }
}

export const competitionsScreens: Screens = {
  Competition: { path: 'competitions/:id', title: 'Competition', component: CompetitionScreen },
  CompetitionEditor: { path: 'competition-editor', title: 'Competition', component: CompetitionEditor },
  ResultsEditor: { path: 'competitions/:id/results', title: 'Results', component: ResultsEditor },
};
