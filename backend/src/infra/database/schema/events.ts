import type { ClubEvent, RsvpStatus } from '@club/core/contract/events';
import type { Generated } from 'kysely';
import type { Instant } from '../columns';

export const eventsSql = `
  create table events (
    id uuid primary key,
    club_id uuid not null references clubs on delete cascade,
    series_id uuid,
    group_id uuid references groups on delete cascade,
    type text not null,
    title text not null,
    start_at timestamptz(3) not null,
    end_at timestamptz(3) not null,
    place text not null,
    notes text not null default '',
    capacity int,
    cancelled boolean not null default false,
    revision int not null default 0,
    created_by uuid references users on delete set null
  );
  create index on events (club_id, end_at);
  create index on events (series_id, start_at) where series_id is not null;

  create table rsvps (
    event_id uuid not null references events on delete cascade,
    user_id uuid not null references users on delete cascade,
    status text not null,
    waitlisted boolean not null,
    turn int not null,
    primary key (event_id, user_id)
  );
  create index on rsvps (user_id);
`;

export interface EventsTables {
  /** Each week of a repeating event is a row of its own. */
  events: {
    id: string;
    clubId: string;
    seriesId: string | null;
    groupId: string | null;
    type: ClubEvent['type'];
    title: string;
    startAt: Instant;
    endAt: Instant;
    place: string;
    notes: Generated<string>;
    capacity: number | null;
    cancelled: Generated<boolean>;
    /** Tells a calendar app that a file replaces an earlier one. */
    revision: Generated<number>;
    createdBy: string | null;
  };
  /** `turn` orders an event's answers. It is given out under the event's lock. */
  rsvps: { eventId: string; userId: string; status: RsvpStatus; waitlisted: boolean; turn: number };
}
