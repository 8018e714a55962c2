import type { Generated } from 'kysely';
import type { Instant } from '../columns';

export const feedSql = `
  create table posts (
    id uuid primary key,
    club_id uuid not null references clubs on delete cascade,
    author_id uuid references users on delete set null,
    type text not null,
    text text not null default '',
    session_id uuid references sessions on delete cascade,
    hidden boolean not null default false,
    created_at timestamptz(3) not null,
    unique (session_id, club_id)
  );
  create index on posts (club_id, created_at desc, id desc);
`;

export interface FeedTables {
  posts: {
    id: string;
    clubId: string;
    authorId: string | null;
    type: 'post' | 'question' | 'sessionShare';
    text: Generated<string>;
    sessionId: string | null;
    hidden: Generated<boolean>;
    createdAt: Instant;
  };
}
