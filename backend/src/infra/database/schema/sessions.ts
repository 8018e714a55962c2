import type { Day } from '@club/core/calendar/days';
import type { AnalysedLeg, Lap, Pool } from '@club/core/training/analysed-leg';
import type { LoadFormula } from '@club/core/training/load';
import type { Position } from '@club/core/training/route';
import type { Sport } from '@club/core/training/sports';
import type { Generated } from 'kysely';
import type { Instant, Json } from '../columns';

export const sessionsSql = `
  create table sessions (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    club_id uuid references clubs on delete set null,
    multisport_id uuid,
    sport text not null,
    sport_guessed boolean not null default false,
    indoor boolean not null default false,
    ebike boolean not null default false,
    lift_served boolean not null default false,
    source text not null,
    title text not null,
    start_at timestamptz(3) not null,
    date date not null,
    duration_sec int not null,
    elapsed_sec int not null,
    distance_m int not null,
    elev_gain_m int not null default 0,
    elev_loss_m int not null default 0,
    avg_hr int,
    max_hr int,
    avg_power_w int,
    norm_power_w float8,
    power_excluded boolean not null default false,
    effort int,
    tss float8 not null,
    load_formula text not null,
    load_version int not null,
    zone_sec int[],
    file_key uuid references media on delete set null,
    has_route boolean not null default false,
    route_hidden boolean not null default false,
    utc_offset_min int not null default 0,
    notes text not null default '',
    hr_typed boolean not null default false,
    created_at timestamptz(3) not null
  );
  create index on sessions (user_id, date) include (tss);
  create index on sessions (user_id, start_at, id);
  create index on sessions (multisport_id) where multisport_id is not null;
  create index on sessions (file_key) where file_key is not null;

  create table session_recordings (
    session_id uuid primary key references sessions on delete cascade,
    leg_index int not null,
    max_power_w int,
    avg_cadence int,
    remarks text[] not null,
    active_spans jsonb not null,
    laps jsonb not null,
    pool jsonb,
    outline json,
    samples bytea not null
  );

  create table session_feedback (
    id uuid primary key,
    session_id uuid not null references sessions on delete cascade,
    user_id uuid not null references users on delete cascade,
    text text not null,
    created_at timestamptz(3) not null
  );
  create index on session_feedback (session_id);
  create index on session_feedback (user_id);

  create table session_heart_rates (
    session_id uuid primary key references sessions on delete cascade,
    seconds_by_bpm int[] not null
  );

  create table session_curves (
    session_id uuid primary key references sessions on delete cascade,
    grid_version int not null,
    watts bytea not null
  );

  create table session_records (
    session_id uuid not null references sessions on delete cascade,
    distance_m int not null,
    best_sec float8 not null,
    start_sec float8 not null,
    excluded boolean not null default false,
    primary key (session_id, distance_m)
  );

  create table session_shares (
    session_id uuid not null references sessions on delete cascade,
    club_id uuid not null references clubs on delete cascade,
    primary key (session_id, club_id)
  );
`;

export interface SessionsTables {
  sessions: {
    id: string;
    userId: string;
    /** The club that was active at upload. Who sees the session is in `sessionShares`. */
    clubId: string | null;
    multisportId: string | null;
    sport: Sport;
    sportGuessed: Generated<boolean>;
    indoor: Generated<boolean>;
    ebike: Generated<boolean>;
    liftServed: Generated<boolean>;
    source: 'file' | 'manual';
    title: string;
    startAt: Instant;
    /** The local date, which calendars, daily load and rankings use. */
    date: Day;
    durationSec: number;
    elapsedSec: number;
    distanceM: number;
    elevGainM: Generated<number>;
    elevLossM: Generated<number>;
    avgHr: number | null;
    maxHr: number | null;
    avgPowerW: number | null;
    normPowerW: number | null;
    powerExcluded: Generated<boolean>;
    effort: number | null;
    tss: number;
    loadFormula: LoadFormula;
    loadVersion: number;
    zoneSec: number[] | null;
    fileKey: string | null;
    hasRoute: Generated<boolean>;
    routeHidden: Generated<boolean>;
    /** Of the place where the session began. */
    utcOffsetMin: Generated<number>;
    notes: Generated<string>;
    /** The athlete typed `avgHr`; no sensor gave it. */
    hrTyped: Generated<boolean>;
    createdAt: Instant;
  };
  /** What only a session from a file has. */
  sessionRecordings: {
    sessionId: string;
    /** Its place among the legs of its file. */
    legIndex: number;
    maxPowerW: number | null;
    avgCadence: number | null;
    remarks: string[];
    /** Empty for a file without a date, which therefore overlaps nothing. */
    activeSpans: Json<AnalysedLeg['activeSpans']>;
    laps: Json<Lap[]>;
    pool: Json<Pool> | null;
    /** Untrimmed. As `json` it is read faster than as `jsonb`, and the feed reads it by the page. */
    outline: Json<Position[]> | null;
    /** See `packSamples`. */
    samples: Uint8Array;
  };
  /** What a coach (`userId`) wrote for the athlete alone. */
  sessionFeedback: { id: string; sessionId: string; userId: string; text: string; createdAt: Instant };
  /** Lets a new max HR give new zones without reading samples. */
  sessionHeartRates: { sessionId: string; secondsByBpm: number[] };
  /** Present for every session with power, whatever its sport. See `packCurve`. */
  sessionCurves: { sessionId: string; gridVersion: number; watts: Uint8Array };
  sessionRecords: {
    sessionId: string;
    distanceM: number;
    bestSec: number;
    startSec: number;
    excluded: Generated<boolean>;
  };
  /** A club's feed and rankings hold a session only while it has a row here. A private session has none. */
  sessionShares: { sessionId: string; clubId: string };
}
