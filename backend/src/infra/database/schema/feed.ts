import type { AnnouncementKind, PostType } from '@club/core/club/posts';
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
    pinned boolean not null default false,
    answered boolean not null default false,
    has_opinion boolean not null default false,
    created_at timestamptz(3) not null,
    edited_at timestamptz(3),
    unique (session_id, club_id)
  );
  create index on posts (club_id, created_at desc, id desc);
  create index on posts (club_id, type, created_at desc, id desc) where type <> 'sessionShare';
  create index on posts (club_id, created_at desc, id desc) where pinned;
  create index on posts (club_id, created_at desc, id desc) where type = 'question' and not answered;
  create index on posts (club_id, created_at desc, id desc) where has_opinion;
  create index on posts (author_id);

  create table replies (
    id uuid primary key,
    post_id uuid not null references posts on delete cascade,
    author_id uuid references users on delete set null,
    text text not null,
    is_expert_opinion boolean not null default false,
    hidden boolean not null default false,
    created_at timestamptz(3) not null,
    edited_at timestamptz(3)
  );
  create index on replies (post_id, created_at, id);
  create index on replies (author_id);

  create table post_photos (
    post_id uuid not null references posts on delete cascade,
    reply_id uuid references replies on delete cascade,
    photo_key uuid not null references media on delete cascade,
    position int not null,
    unique nulls not distinct (post_id, reply_id, position)
  );
  create index on post_photos (reply_id);
  create index on post_photos (photo_key);

  create table kudos (
    post_id uuid not null references posts on delete cascade,
    user_id uuid not null references users on delete cascade,
    primary key (post_id, user_id)
  );
  create index on kudos (user_id);

  create table reports (
    post_id uuid not null references posts on delete cascade,
    reply_id uuid references replies on delete cascade,
    user_id uuid not null references users on delete cascade,
    reason text not null,
    unique nulls not distinct (post_id, reply_id, user_id)
  );

  create table announcements (
    post_id uuid primary key references posts on delete cascade,
    club_id uuid not null references clubs on delete cascade,
    key text not null,
    kind text not null,
    path text not null,
    unique (club_id, key)
  );

  create table announcement_lines (
    post_id uuid not null references announcements on delete cascade,
    position int not null,
    user_id uuid references users on delete cascade,
    place int,
    text text not null,
    primary key (post_id, position)
  );
`;

export interface FeedTables {
  posts: {
    id: string;
    clubId: string;
    /** Null for the club's own announcements, and once the author's account is gone. */
    authorId: string | null;
    type: PostType;
    text: Generated<string>;
    sessionId: string | null;
    hidden: Generated<boolean>;
    pinned: Generated<boolean>;
    /** These two follow from the replies: see `summariseThreads`. */
    answered: Generated<boolean>;
    hasOpinion: Generated<boolean>;
    createdAt: Instant;
    editedAt: Instant | null;
  };
  replies: {
    id: string;
    postId: string;
    authorId: string | null;
    text: string;
    isExpertOpinion: Generated<boolean>;
    hidden: Generated<boolean>;
    createdAt: Instant;
    editedAt: Instant | null;
  };
  /** Without a `replyId`, a photo or a report is of the post itself. */
  postPhotos: { postId: string; replyId: string | null; photoKey: string; position: number };
  reports: { postId: string; replyId: string | null; userId: string; reason: string };
  kudos: { postId: string; userId: string };
  announcements: { postId: string; clubId: string; key: string; kind: AnnouncementKind; path: string };
  announcementLines: { postId: string; position: number; userId: string | null; place: number | null; text: string };
}
