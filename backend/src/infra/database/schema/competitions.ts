import type { Day } from '@club/core/calendar/days';
import type { Competition } from '@club/core/contract/competitions';
import type { Split } from '@club/core/contract/results';
import type { RaceSport } from '@club/core/races/races';
import type { Outcome } from '@club/core/races/results';
import type { Generated } from 'kysely';
import type { Instant, Json } from '../columns';

export const competitionsSql = `
  create table competitions (
    id uuid primary key,
    club_id uuid not null references clubs on delete cascade,
    name text not null,
    date timestamptz(3) not null,
    time_zone text not null,
    day date not null,
    place text not null,
    sport text not null,
    distances text[] not null,
    registration_closes timestamptz(3) not null,
    url text not null default '',
    notes text not null default '',
    status text not null,
    created_by uuid references users on delete set null
  );
  create index on competitions (club_id, date, id);

  create table registrations (
    competition_id uuid not null references competitions on delete cascade,
    user_id uuid not null references users on delete cascade,
    distance text not null,
    status text not null,
    goal boolean not null default false,
    target_sec float8,
    registered_at timestamptz(3) not null,
    primary key (competition_id, user_id)
  );
  create index on registrations (user_id);

  create table results (
    competition_id uuid not null references competitions on delete cascade,
    user_id uuid not null references users on delete cascade,
    distance text not null,
    status text not null,
    finish_sec float8,
    place int,
    field_size int,
    category_place int,
    splits jsonb not null,
    primary key (competition_id, user_id, distance)
  );
  create index on results (user_id);
`;

export interface CompetitionsTables {
  competitions: {
    id: string;
    clubId: string;
    name: string;
    date: Instant;
    timeZone: string;
    /** The date of the start in the race's own zone. */
    day: Day;
    place: string;
    sport: RaceSport;
    distances: string[];
    registrationCloses: Instant;
    url: Generated<string>;
    notes: Generated<string>;
    status: Competition['status'];
    createdBy: string | null;
  };
  /** The API's finished, dnf and dns are read from `results`. */
  registrations: {
    competitionId: string;
    userId: string;
    distance: string;
    status: 'registered' | 'cancelled';
    goal: Generated<boolean>;
    targetSec: number | null;
    registeredAt: Instant;
  };
  results: {
    competitionId: string;
    userId: string;
    distance: string;
    status: Outcome;
    finishSec: number | null;
    place: number | null;
    fieldSize: number | null;
    categoryPlace: number | null;
    splits: Json<Split[]>;
  };
}
