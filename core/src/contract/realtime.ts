/** The events that every client of `/realtime` gets for its clubs. */
export interface FeedEvent {
  type: 'post.created' | 'reply.created' | 'reply.opinion';
  clubId: string;
  id: string;
}

/** Hints that something on screen is stale, sent only to clients that ask for them. */
export type Hint = { type: 'sessions.changed'; clubId: string } | { type: 'notice.created'; userId: string };

export type RealtimeEvent = FeedEvent | Hint;
