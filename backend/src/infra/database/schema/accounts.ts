import type { Day } from '@club/core/calendar/days';
import type { Sex } from '@club/core/contract/account';
import type { ThresholdKind } from '@club/core/training/thresholds';
import type { Generated } from 'kysely';
import type { Instant } from '../columns';

export const accountsSql = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    name text,
    birth_year int,
    sex text,
    time_zone text not null default 'UTC',
    route_secret uuid not null default gen_random_uuid(),
    share_to_all_clubs boolean not null default false,
    share_health_with_coaches boolean not null default false,
    urgent_mail boolean not null default true,
    created_at timestamptz(3) not null,
    deletion_requested_at timestamptz(3)
  );

  create table thresholds (
    user_id uuid not null references users on delete cascade,
    kind text not null,
    effective_from date not null,
    value float8,
    entered_on date not null,
    entered_by uuid references users on delete set null,
    primary key (user_id, kind, effective_from)
  );

  create table sign_in_links (
    token_hash text primary key,
    email text not null,
    code_hash text not null,
    wrong_codes int not null default 0,
    expires_at timestamptz(3) not null
  );
  create index on sign_in_links (email);

  create table tokens (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    kind text not null,
    hash text not null unique,
    created_at timestamptz(3) not null,
    last_used_at timestamptz(3) not null
  );
  create index on tokens (user_id);

  create table attempts (
    key_hash text primary key,
    count int not null,
    resets_at timestamptz(3) not null
  );

  create table job_leases (
    name text primary key,
    until timestamptz(3) not null
  );

  create table media (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    kind text not null,
    file_name text not null,
    bytes bigint not null,
    sha256 text not null,
    created_at timestamptz(3) not null
  );
  create index on media (user_id, sha256) include (bytes);
`;

export interface AccountsTables {
  migrations: { name: string };
  users: {
    id: Generated<string>;
    email: string;
    name: string | null;
    birthYear: number | null;
    sex: Sex | null;
    timeZone: Generated<string>;
    /** Fixes how far off-centre the circles are that hide where this athlete's routes start and end. */
    routeSecret: Generated<string>;
    shareToAllClubs: Generated<boolean>;
    shareHealthWithCoaches: Generated<boolean>;
    urgentMail: Generated<boolean>;
    createdAt: Instant;
    deletionRequestedAt: Instant | null;
  };
  thresholds: {
    userId: string;
    kind: ThresholdKind;
    effectiveFrom: Day;
    value: number | null;
    enteredOn: Day;
    enteredBy: string | null;
  };
  signInLinks: {
    tokenHash: string;
    email: string;
    codeHash: string;
    wrongCodes: Generated<number>;
    expiresAt: Instant;
  };
  tokens: {
    id: Generated<string>;
    userId: string;
    kind: 'signIn' | 'uploadKey';
    hash: string;
    createdAt: Instant;
    lastUsedAt: Instant;
  };
  attempts: { keyHash: string; count: number; resetsAt: Instant };
  jobLeases: { name: string; until: Instant };
  /** A row's files are named by its id, alone or with a suffix after a dot. */
  media: {
    id: string;
    userId: string;
    kind: 'workout' | 'photo' | 'archive';
    fileName: string;
    bytes: number;
    sha256: string;
    createdAt: Instant;
  };
}
