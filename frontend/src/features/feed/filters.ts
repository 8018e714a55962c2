import type { Rank } from '@club/core/club/roles';
import { feedApi, type FeedFilter } from '@club/core/contract/feed';
import { useClub } from '@/account';
import { useReadPages } from '@/api';
import type { IconName } from '@/ui';

export interface Filter {
  value: FeedFilter;
  label: string;
  rank: Rank;
  empty: { icon: IconName; title: string; message: string };
}

export const FILTERS: Filter[] = [
  {
    value: 'all',
    label: 'All',
    rank: 'member',
    empty: {
      icon: 'bicycle-outline',
      title: 'Share your first session',
      message: 'Sessions that members upload appear here, with the club’s posts and questions.',
    },
  },
  {
    value: 'posts',
    label: 'Posts',
    rank: 'member',
    empty: { icon: 'chatbubbles-outline', title: 'No posts yet', message: 'Tell the club what’s new.' },
  },
  {
    value: 'questions',
    label: 'Questions',
    rank: 'member',
    empty: { icon: 'help-circle-outline', title: 'No questions yet', message: 'Ask the coaches and your club mates.' },
  },
  {
    value: 'opinions',
    label: 'Opinions',
    rank: 'member',
    empty: {
      icon: 'ribbon-outline',
      title: 'No expert opinions yet',
      message: 'When a coach marks a reply as an expert opinion, its thread is listed here.',
    },
  },
  {
    value: 'unanswered',
    label: 'Unanswered',
    rank: 'staff',
    empty: { icon: 'checkmark-done', title: 'Nothing is waiting', message: 'Every question has a reply.' },
  },
  {
    value: 'reported',
    label: 'Reported',
    rank: 'admin',
    empty: {
      icon: 'flag-outline',
      title: 'No open reports',
      message: 'What members report is listed here until you hide it or dismiss the report.',
    },
  },
];

const PAGE_SIZE = 20;

export function useFeed(filter: FeedFilter): ReturnType<typeof useReadPages<typeof feedApi.unanswered>> {
  const apart = filter === 'unanswered' || filter === 'reported';
  const query = { limit: PAGE_SIZE, ...(!apart && { filter }) };
  return useReadPages(apart ? feedApi[filter] : feedApi.feed, { params: { id: useClub().id }, query });
}
