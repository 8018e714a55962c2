import type { Day } from '@club/core/calendar/days';
import type { WorkoutFields } from '@club/core/contract/workouts';
import type { AbsenceKind, PhaseKind } from '@club/core/planning/outcome';
import type { Generated } from 'kysely';
import type { Instant, Json } from '../columns';

const WORKOUT_COLUMNS = `
    id uuid primary key,
    club_id uuid not null references clubs on delete cascade,
    sport text not null,
    title text not null,
    duration_min int,
    distance_m int,
    target_type text not null,
    target_value text not null,
    notes text not null,
    blocks jsonb not null,
    created_by uuid references users on delete set null`;

const ASSIGNEE_COLUMNS = `
    athlete_id uuid references users on delete cascade,
    group_id uuid references groups on delete cascade,
    check ((athlete_id is null) != (group_id is null))`;

export const plansSql = `
  create table workouts (${WORKOUT_COLUMNS});
  create index on workouts (club_id);

  create table planned_sessions (${WORKOUT_COLUMNS}, ${ASSIGNEE_COLUMNS},
    date date not null,
    position int not null default 0,
    replaces_id uuid references planned_sessions on delete set null deferrable,
    batch_id uuid,
    origin text,
    created_at timestamptz(3) not null
  );
  create index on planned_sessions (athlete_id, date) where athlete_id is not null;
  create index on planned_sessions (group_id, date) where group_id is not null;
  create index on planned_sessions (batch_id) where batch_id is not null;
  create unique index on planned_sessions (replaces_id, athlete_id) where replaces_id is not null;

  create view plan_athletes as
    select id as planned_session_id, club_id, date, athlete_id as user_id
    from planned_sessions where athlete_id is not null
    union all
    select p.id, p.club_id, p.date, gm.user_id
    from planned_sessions p join group_members gm
      on gm.group_id = p.group_id and gm.joined_on <= p.date and (gm.left_on is null or p.date < gm.left_on);

  create table plan_states (
    planned_session_id uuid not null references planned_sessions on delete cascade,
    user_id uuid not null references users on delete cascade,
    dropped boolean not null default false,
    skip_reason text,
    primary key (planned_session_id, user_id)
  );
  create index on plan_states (user_id);

  create table plan_links (
    session_id uuid primary key references sessions on delete cascade,
    user_id uuid not null references users on delete cascade,
    planned_session_id uuid references planned_sessions on delete cascade,
    unique (planned_session_id, user_id)
  );

  create table phase_weeks (
    id uuid primary key default gen_random_uuid(),
    club_id uuid not null references clubs on delete cascade, ${ASSIGNEE_COLUMNS},
    monday date not null,
    kind text not null,
    name text not null
  );
  create index on phase_weeks (club_id, monday);

  create table absences (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    kind text not null,
    from_day date not null,
    to_day date not null,
    note text not null
  );
  create index on absences (user_id, to_day);
`;

type WorkoutColumns = Omit<WorkoutFields, 'blocks'> & {
  id: string;
  clubId: string;
  blocks: Json<WorkoutFields['blocks']>;
  createdBy: string | null;
};

interface AssigneeColumns {
  athleteId: string | null;
  groupId: string | null;
}

export interface PlansTables {
  /** The club's library. */
  workouts: WorkoutColumns;
  plannedSessions: WorkoutColumns &
    AssigneeColumns & {
      date: Day;
      /** Orders a day's sessions that were made at the same instant. */
      position: Generated<number>;
      replacesId: string | null;
      /** Shared by all that one copy or import added. */
      batchId: string | null;
      /** Which session this is a copy of, and for which day, so that it is known again after an edit or a move. */
      origin: string | null;
      createdAt: Instant;
    };
  /** A view of whom each session is planned for: its athlete, or those who were in its group on its day. */
  planAthletes: { plannedSessionId: string; clubId: string; date: Day; userId: string };
  planStates: { plannedSessionId: string; userId: string; dropped: Generated<boolean>; skipReason: string | null };
  /** Only the links that an athlete chose, null meaning "no plan". All others are worked out on reading. */
  planLinks: { sessionId: string; userId: string; plannedSessionId: string | null };
  phaseWeeks: AssigneeColumns & { id: Generated<string>; clubId: string; monday: Day; kind: PhaseKind; name: string };
  absences: { id: string; userId: string; kind: AbsenceKind; fromDay: Day; toDay: Day; note: string };
}
