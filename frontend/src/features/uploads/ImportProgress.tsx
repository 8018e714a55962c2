import { importsApi, type HistoryImport } from '@club/core/contract/imports';
import { useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useToday, useWallTime } from '@/account';
import { refreshAll } from '@/api';
import { Badge, Bar, counted, dotted, formatNumber, formatWallTime, MetricGrid, Row, Text } from '@/ui';

const POLL_MS = 1500;

/** Reads the imports again while one runs, and everything when it ends, since it changes the calendar and analytics. */
function useFollowing(running: boolean): void {
  const queries = useQueryClient();
  useEffect(() => {
    if (!running) return;
    const predicate = ({ queryKey: [path] }: Query): boolean => String(path).startsWith(importsApi.list.path);
    const timer = setInterval(() => void queries.invalidateQueries({ predicate }, { cancelRefetch: false }), POLL_MS);
    return () => {
      clearInterval(timer);
      void refreshAll(queries);
    };
  }, [running, queries]);
}

export function ImportProgress({ record }: { record: HistoryImport }): ReactElement {
  const { fileName, createdAt, status, total, imported, duplicates, failed } = record;
  const [today, wallTime] = [useToday(), useWallTime()];
  const running = status === 'running';
  useFollowing(running);
  const files = counted(total, 'file');
  return (
    <>
      <Row between>
        <Text variant="heading" numberOfLines={2}>
          {fileName}
        </Text>
        <Badge dot hue={running ? 'amber' : 'green'} label={running ? 'Running' : 'Done'} />
      </Row>
      <Text variant="meta">
        {dotted(
          formatWallTime(wallTime(createdAt), today),
          running ? `${formatNumber(imported + duplicates + failed)} of ${files}` : files,
        )}
      </Text>
      <Bar
        parts={[
          { share: imported / total, hue: 'green' },
          { share: duplicates / total, hue: 'slate' },
          { share: failed / total, hue: 'red' },
        ]}
      />
      <MetricGrid
        columns={3}
        metrics={[
          { label: 'Imported', value: formatNumber(imported), tone: 'green' },
          { label: 'Duplicates', value: formatNumber(duplicates) },
          { label: 'Failed', value: formatNumber(failed), tone: failed > 0 ? 'red' : 'text' },
        ]}
      />
    </>
  );
}
