import type { FileOutcome } from '@club/core/contract/imports';
import type { Instant } from '../columns';

export const importsSql = `
  create table imports (
    id uuid primary key,
    user_id uuid not null references users on delete cascade,
    club_id uuid references clubs on delete set null,
    share boolean not null,
    archive_key uuid references media on delete set null,
    file_name text not null,
    status text not null,
    file_count int not null,
    created_at timestamptz(3) not null
  );
  create index on imports (user_id, created_at);
  create unique index on imports (user_id) where status = 'running';

  create table import_files (
    import_id uuid not null references imports on delete cascade,
    position int not null,
    name text not null,
    outcome text not null,
    reason text,
    session_id uuid references sessions on delete set null,
    primary key (import_id, position)
  );
  create index on import_files (session_id) where session_id is not null;
`;

export interface ImportsTables {
  imports: {
    id: string;
    userId: string;
    clubId: string | null;
    share: boolean;
    /** The archive is kept only while the import runs. */
    archiveKey: string | null;
    fileName: string;
    status: 'running' | 'done';
    fileCount: number;
    createdAt: Instant;
  };
  /** A row is committed together with its file's sessions, so an import resumes after its last row. */
  importFiles: {
    importId: string;
    position: number;
    name: string;
    outcome: FileOutcome;
    reason: string | null;
    sessionId: string | null;
  };
}
