import type { NoticeKind } from '@club/core/contract/inbox';
import type { Instant } from '../columns';

export const inboxSql = `
  create table notices (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    club_id uuid not null references clubs on delete cascade,
    actor_id uuid references users on delete cascade,
    kind text not null,
    title text not null,
    body text not null,
    path text not null,
    mail_due boolean not null,
    created_at timestamptz(3) not null,
    read_at timestamptz(3)
  );
  create index on notices (user_id, created_at desc, id desc);
  create index on notices (path text_pattern_ops);
  create index on notices (created_at) where mail_due;
`;

export interface InboxTables {
  notices: {
    id: string;
    userId: string;
    clubId: string;
    actorId: string | null;
    kind: NoticeKind;
    title: string;
    body: string;
    path: string;
    mailDue: boolean;
    createdAt: Instant;
    readAt: Instant | null;
  };
}
