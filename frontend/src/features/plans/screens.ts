import type { Day } from '@club/core/calendar/days';
import type { Screens } from '@/navigation';
import { LibraryScreen } from './LibraryScreen';
import { PlanImportScreen } from './PlanImportScreen';
import { PlannedSessionScreen } from './PlannedSessionScreen';
import { ScheduleEditorScreen } from './ScheduleEditorScreen';
import { WorkoutEditorScreen } from './WorkoutEditorScreen';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      /** With `id` and `athleteId`, a group's session is changed for that athlete alone. */
      ScheduleEditor: { id?: string; date?: Day; athleteId?: string; groupId?: string } | undefined;
      PlanImport: { athleteId?: string; groupId?: string } | undefined;
      Library: undefined;
      WorkoutEditor: { id?: string } | undefined;
    }
  }
}

export const plansScreens: Screens = {
  PlannedSession: { path: 'plans/:id', title: 'Planned session', component: PlannedSessionScreen },
  ScheduleEditor: { path: 'schedule', title: 'Schedule editor', component: ScheduleEditorScreen },
  PlanImport: { path: 'plan-import', title: 'Import a plan', component: PlanImportScreen },
  Library: { path: 'library', title: 'Workout library', component: LibraryScreen },
  WorkoutEditor: { path: 'library/workout', title: 'Workout', component: WorkoutEditorScreen },
};
