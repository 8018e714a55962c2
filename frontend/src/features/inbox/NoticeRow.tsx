import { inboxApi, type NoticeKind, type ReceivedNotice } from '@club/core/contract/inbox';
import type { ReactElement } from 'react';
import { useAccount, useToday, useWallTime } from '@/account';
import { useWrite } from '@/api';
import { Badge, dotted, formatWallTime, IconTile, Row, RowCard, Text, type Hue, type IconName } from '@/ui';
import { useOpenPath } from '@/ui/open-path';

const LOOK: Record<NoticeKind, { icon: IconName; hue: Hue }> = {
  reply: { icon: 'chatbubble-outline', hue: 'blue' },
  opinion: { icon: 'ribbon-outline', hue: 'green' },
  report: { icon: 'flag-outline', hue: 'red' },
  feedback: { icon: 'megaphone-outline', hue: 'violet' },
  plan: { icon: 'clipboard-outline', hue: 'violet' },
  event: { icon: 'calendar-outline', hue: 'sky' },
  competition: { icon: 'timer-outline', hue: 'orange' },
  result: { icon: 'medal-outline', hue: 'amber' },
  ranking: { icon: 'podium-outline', hue: 'amber' },
  member: { icon: 'people-outline', hue: 'teal' },
  threshold: { icon: 'speedometer-outline', hue: 'pink' },
};

export function NoticeRow({ notice }: { notice: ReceivedNotice }): ReactElement {
  const { id, clubId, clubName, kind, title, body, path, createdAt, readAt } = notice;
  const { me, club, switchClub } = useAccount();
  const [openPath, markRead] = [useOpenPath(), useWrite(inboxApi.read)];
  const when = formatWallTime(useWallTime()(createdAt), useToday());
  const elsewhere = clubId !== club?.id;

  function open(): void {
    // Offline it stays unread, which is no reason not to open it.
    if (!readAt) void markRead({ params: { id } }).catch(() => {});
    if (!me.clubs.some((each) => each.id === clubId && !each.awaitingApproval)) return;
    if (elsewhere) switchClub(clubId);
    openPath(path);
  }

  return (
    <RowCard leading={<IconTile {...LOOK[kind]} />} title={title} onPress={open}>
      {body !== '' && <Text numberOfLines={4}>{body}</Text>}
      <Row gap="s" wrap>
        {!readAt && <Badge dot hue="blue" label="New" />}
        <Text variant="meta">{dotted(when, elsewhere && clubName)}</Text>
      </Row>
    </RowCard>
  );
}
