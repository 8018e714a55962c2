import type { PlanBatch } from '@club/core/contract/plans';
import type { ReactElement } from 'react';
import { useToday } from '@/account';
import { counted, dotted, formatDay, formatDuration, Row, SportIcon, Stack, Text } from '@/ui';

/** What a copy or an import would add, up to `most` sessions. */
export function BatchPreview({ batch, most }: { batch: PlanBatch; most: number }): ReactElement {
  const today = useToday();
  const { added, alreadyThere } = batch;
  const items = batch.items.slice(0, most);
  return (
    <Stack gap="s">
      <Text variant="heading" aria-live="polite">
        {dotted(
          added > 0 ? `Adds ${counted(added, 'session')}` : 'Nothing to add',
          alreadyThere > 0 && `${alreadyThere} already there`,
        )}
      </Text>
      {items.map(({ date, sport, title, durationMin, assigneeName }, index) => (
        <Row key={index} gap="s">
          <SportIcon sport={sport} />
          <Stack grow gap="none">
            <Text variant="strong" numberOfLines={1}>
              {title}
            </Text>
            <Text variant="meta">{dotted(formatDay(date, today), formatDuration(durationMin * 60), assigneeName)}</Text>
          </Stack>
        </Row>
      ))}
      {added > items.length && <Text variant="meta">And {added - items.length} more.</Text>}
    </Stack>
  );
}
