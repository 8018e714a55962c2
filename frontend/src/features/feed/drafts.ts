import type { NewReply } from '@club/core/contract/feed';

const LABEL_LENGTH = 60;

/** What the list of waiting items calls a post or a reply. */
export const labelOf = (noun: string, { text }: NewReply): string =>
  `${noun}: ${[...text].slice(0, LABEL_LENGTH).join('') || 'photos'}`;

/** The queued writes for one club or post, without those that the server's list already has. */
export const notYetListed = <Write extends { input: { params: { id: string }; body: { id?: string } } }>(
  pending: Write[],
  parentId: string,
  listed: { id: string }[],
): Write[] =>
  pending.filter(({ input }) => input.params.id === parentId && !listed.some(({ id }) => id === input.body.id));
