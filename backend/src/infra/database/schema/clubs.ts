import type { Day } from '@club/core/calendar/days';
import type { Role } from '@club/core/club/roles';
import type { Sex } from '@club/core/contract/account';
import type { ClubSport } from '@club/core/training/sports';
import type { Generated } from 'kysely';
import type { Instant } from '../columns';

export const clubsSql = `
  create table clubs (
    id uuid primary key,
    name text not null,
    sports text[] not null,
    time_zone text not null,
    invite_code text not null unique,
    requires_approval boolean not null default false,
    created_by uuid references users on delete set null,
    created_at timestamptz(3) not null
  );

  create table memberships (
    id uuid primary key default gen_random_uuid(),
    club_id uuid not null references clubs on delete cascade,
    user_id uuid not null references users on delete cascade,
    role text not null,
    also_coaches boolean not null default false,
    status text not null default 'active',
    joined_at timestamptz(3) not null,
    unique (club_id, user_id)
  );
  create index on memberships (user_id);

  create view current_members as
    select m.club_id, m.user_id, m.role, m.role = 'coach' or (m.role = 'admin' and m.also_coaches) as coaches,
      m.joined_at, coalesce(u.name, 'New member') as name, u.sex, u.birth_year, u.time_zone
    from memberships m join users u on u.id = m.user_id
    where m.status = 'active' and u.deletion_requested_at is null;

  create table groups (
    id uuid primary key,
    club_id uuid not null references clubs on delete cascade,
    name text not null,
    created_by uuid references users on delete set null,
    deleted boolean not null default false
  );
  create index on groups (club_id);

  create table group_members (
    group_id uuid not null references groups on delete cascade,
    user_id uuid not null references users on delete cascade,
    joined_on date not null,
    left_on date,
    primary key (group_id, user_id, joined_on)
  );
  create index on group_members (user_id);
  create unique index on group_members (group_id, user_id) where left_on is null;
`;

export interface ClubsTables {
  clubs: {
    id: string;
    name: string;
    sports: ClubSport[];
    timeZone: string;
    inviteCode: string;
    requiresApproval: Generated<boolean>;
    createdBy: string | null;
    createdAt: Instant;
  };
  memberships: {
    id: Generated<string>;
    clubId: string;
    userId: string;
    role: Role;
    alsoCoaches: Generated<boolean>;
    status: Generated<'active' | 'pending' | 'removed'>;
    joinedAt: Instant;
  };
  /** A view of those who count as members: admitted, not removed, and not waiting for their account's deletion. */
  currentMembers: {
    clubId: string;
    userId: string;
    role: Role;
    coaches: boolean;
    joinedAt: Instant;
    name: string;
    sex: Sex | null;
    birthYear: number | null;
    timeZone: string;
  };
  /** A deleted group keeps its row, so that its members keep the plans of their past days. */
  groups: { id: string; clubId: string; name: string; createdBy: string | null; deleted: Generated<boolean> };
  /** One stay in a group: from `joinedOn` up to the day before `leftOn`. */
  groupMembers: { groupId: string; userId: string; joinedOn: Day; leftOn: Day | null };
}
