import { holdsRank, type Standing } from './roles';

export const POST_TYPES = ['post', 'question', 'sessionShare'] as const;
export type PostType = (typeof POST_TYPES)[number];

export const ANNOUNCEMENT_KINDS = ['podium', 'results'] as const;
export type AnnouncementKind = (typeof ANNOUNCEMENT_KINDS)[number];

export const MAX_POST_LENGTH = 2000;
export const MAX_PHOTOS = 4;
export const DELETED_USER = 'deleted user';

export interface Rights {
  edit: boolean;
  remove: boolean;
  report: boolean;
  /** Hide, restore, and see what is hidden or reported. */
  moderate: boolean;
  /** Pin a post, or mark a reply as an expert opinion. */
  highlight: boolean;
}

/** What a member may do to a post or a reply. A session's post goes only with the session or its sharing. */
export function rightsOver(
  { authorId, type }: { authorId: string | null; type?: PostType },
  member: Standing & { userId: string },
): Rights {
  const own = authorId === member.userId;
  return {
    edit: own,
    remove: own && type !== 'sessionShare',
    report: !own,
    moderate: holdsRank(member, 'admin'),
    highlight: holdsRank(member, 'staff'),
  };
}
