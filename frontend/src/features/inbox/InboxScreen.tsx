import { accountApi } from '@club/core/contract/account';
import { inboxApi } from '@club/core/contract/inbox';
import type { ReactElement } from 'react';
import { useMe } from '@/account';
import { useRead, useReadPages, useWrite } from '@/api';
import { DetailScreen, EmptyState, IconButton, SwitchRow } from '@/ui';
import { PagedList, useItems } from '@/ui/PagedList';
import { NoticeRow } from './NoticeRow';

export function InboxScreen(): ReactElement {
  const query = useReadPages(inboxApi.list, { query: { limit: 30 } });
  const unread = useRead(inboxApi.unread, {}).data?.count ?? 0;
  const [readAll, updateMe] = [useWrite(inboxApi.readAll), useWrite(accountApi.update)];
  const action = (
    <IconButton
      icon="checkmark-done"
      hue="blue"
      label="Mark all as read"
      disabled={unread === 0}
      onPress={() => readAll({})}
    />
  );
  const footer = (
    <SwitchRow
      label="E-mail me what can’t wait"
      hint="A cancelled or moved event, a freed place"
      value={useMe().urgentMail}
      onChange={(urgentMail) => updateMe({ body: { urgentMail } })}
    />
  );
  const empty = (
    <EmptyState
      icon="notifications-outline"
      title="Nothing new"
      message="Replies, coach feedback, results and changes to your plan or events arrive here."
    />
  );
  return (
    <DetailScreen narrow scroll={false} title="Inbox" action={action} footer={footer}>
      <PagedList query={query} items={useItems(query)} empty={empty}>
        {(notice) => <NoticeRow notice={notice} />}
      </PagedList>
    </DetailScreen>
  );
}
