import type { AnnouncementKind } from '@club/core/club/posts';
import type { Post } from '@club/core/contract/feed';
import type { ReactElement } from 'react';
import { Button, Row, Stack, Text, type IconName } from '@/ui';
import { useOpenPath } from '@/ui/open-path';

export const ANNOUNCEMENT_LOOK: Record<AnnouncementKind, { icon: IconName; link: string }> = {
  podium: { icon: 'podium-outline', link: 'See the rankings' },
  results: { icon: 'medal-outline', link: 'See all results' },
};

interface AnnouncementBodyProps {
  title: string;
  announcement: NonNullable<Post['announcement']>;
  mostLines?: number;
}

export function AnnouncementBody({
  title,
  announcement: { kind, lines, path },
  mostLines,
}: AnnouncementBodyProps): ReactElement {
  const openPath = useOpenPath();
  return (
    <Stack gap="s">
      <Text variant="heading">{title}</Text>
      {lines.slice(0, mostLines).map(({ place, name, text }, index) =>
        name === null ? (
          <Text key={index} variant="caption">
            {text}
          </Text>
        ) : (
          <Row key={index} gap="s">
            <Text variant="strong" tone="amber" style={{ minWidth: 24, flexShrink: 0 }}>
              {place ?? '–'}
            </Text>
            <Text style={{ flexGrow: 1 }}>{name}</Text>
            <Text variant="strong">{text}</Text>
          </Row>
        ),
      )}
      <Button label={ANNOUNCEMENT_LOOK[kind].link} onPress={() => openPath(path)} />
    </Stack>
  );
}
