import type { PastResult } from '@club/core/contract/results';
import { formatFinish } from '@club/core/races/results';
import { roundTo } from '@club/core/text/numbers';
import { formatStopwatch } from '@club/core/text/stopwatch';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useMe } from '@/account';
import { Badge, Button, Card, dotted, formatDate, ListRow, Row, SportTile, Stack, Text } from '@/ui';
import { hueOf, signedTime, topShare, trendInWords } from './history-words';
import { placesOf } from './ResultsTable';

function Splits({ result: { splits, splitsAgainst } }: { result: PastResult }): ReactElement {
  return (
    <Stack gap="s">
      {splits.map(({ name, sec, previousSec }, index) => {
        const change = previousSec === null ? null : roundTo(sec - previousSec, 2);
        return (
          <Row key={index}>
            <Text style={{ flex: 1 }}>{name}</Text>
            <Text variant="strong">{formatStopwatch(sec, 2)}</Text>
            {splitsAgainst && (
              <Text variant="strong" tone={hueOf(change ?? 0)} style={{ minWidth: 70, textAlign: 'right' }}>
                {change === null ? '' : signedTime(change)}
              </Text>
            )}
          </Row>
        );
      })}
      {splitsAgainst && <Text variant="meta">{`Against ${splitsAgainst.name}, ${formatDate(splitsAgainst.day)}`}</Text>}
    </Stack>
  );
}

export function PastResultCard({ result }: { result: PastResult }): ReactElement {
  const [navigation, [open, setOpen]] = [useNavigation(), useState(false)];
  const { trend, measure, score, sessionId, targetSec, finishSec } = result;
  const inClub = useMe().clubs.some((club) => club.id === result.clubId);
  const target =
    targetSec !== null &&
    finishSec !== null &&
    `Target ${formatStopwatch(targetSec, 2)} (${signedTime(finishSec - targetSec)})`;
  const details = dotted(placesOf(result), measure === 'field' && score !== null && topShare(score), target);
  return (
    <Card>
      <ListRow
        leading={<SportTile sport={result.sport} />}
        title={result.name}
        meta={dotted(formatDate(result.day), result.distance)}
        onPress={inClub ? () => navigation.navigate('Competition', { id: result.competitionId }) : undefined}
      />
      <Stack gap="xs">
        <Row wrap gap="s">
          <Text variant="figure">{formatFinish(result)}</Text>
          {result.personalBest && (
            <Badge hue="amber" icon="trophy" label={measure === 'field' ? 'Best placing' : 'Personal best'} />
          )}
          {trend && (
            <Badge
              hue={hueOf(trend.change)}
              icon={trend.change < 0 ? 'trending-up' : trend.change > 0 ? 'trending-down' : 'remove'}
              label={trendInWords(measure, trend.change)}
            />
          )}
        </Row>
        {details !== '' && <Text>{details}</Text>}
        {trend && <Text variant="meta">{`Trend since ${trend.name}, ${formatDate(trend.day)}`}</Text>}
      </Stack>
      {open && <Splits result={result} />}
      {(result.splits.length > 0 || sessionId) && (
        <Row wrap gap="s">
          {result.splits.length > 0 && (
            <Button
              grow
              icon={open ? 'chevron-up' : 'chevron-down'}
              label={open ? 'Hide splits' : 'Splits'}
              onPress={() => setOpen(!open)}
            />
          )}
          {sessionId && (
            <Button
              grow
              icon="pulse"
              label="Recorded session"
              onPress={() => navigation.navigate('Session', { id: sessionId })}
            />
          )}
        </Row>
      )}
    </Card>
  );
}
