import { formatStopwatch } from '@club/core/text/stopwatch';
import { zoneRanges } from '@club/core/training/zones';
import type { ReactElement } from 'react';
import { Bar } from './Badge';
import { Card } from './Card';
import { formatNumber } from './format';
import { Row, Stack } from './layout';
import { Text } from './Text';
import type { Hue } from './tokens';

const ZONES: [name: string, hue: Hue][] = [
  ['Recovery', 'slate'],
  ['Endurance', 'sky'],
  ['Tempo', 'green'],
  ['Threshold', 'amber'],
  ['Maximum', 'red'],
];

function bpmOf(index: number, maxHr: number): string {
  const { fromBpm, toBpm } = zoneRanges(maxHr)[index]!;
  if (index === 0) return `up to ${toBpm} bpm`;
  return index === ZONES.length - 1 ? `from ${fromBpm} bpm` : `${fromBpm}–${toBpm} bpm`;
}

export const describeZones = (maxHr: number): string =>
  ZONES.map((_, index) => `Z${index + 1} ${bpmOf(index, maxHr)}`).join(' · ');

/** Without `maxHr` the zones are named but not given in bpm, as for weeks in which it changed. */
export function ZonesCard({
  title = 'Heart-rate zones',
  zoneSec,
  maxHr,
}: {
  title?: string;
  zoneSec: number[];
  maxHr?: number;
}): ReactElement {
  const totalSec = zoneSec.reduce((sum, seconds) => sum + seconds, 0) || 1;
  return (
    <Card title={title}>
      {ZONES.map(([name, hue], index) => {
        const seconds = zoneSec[index] ?? 0;
        return (
          <Stack key={name} gap="xs">
            <Row between gap="s">
              <Text variant="strong">
                Z{index + 1} {name} <Text variant="meta"> {maxHr && bpmOf(index, maxHr)}</Text>
              </Text>
              <Text variant="strong" style={{ flexShrink: 0 }}>
                {formatStopwatch(seconds)} <Text variant="meta"> {formatNumber((100 * seconds) / totalSec)}%</Text>
              </Text>
            </Row>
            <Bar parts={[{ share: seconds / totalSec, hue }]} />
          </Stack>
        );
      })}
    </Card>
  );
}
