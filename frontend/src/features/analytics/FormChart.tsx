import { dayNumber } from '@club/core/calendar/days';
import type { Analytics } from '@club/core/contract/analytics';
import type { DailyLoad } from '@club/core/training/form';
import { useMemo, type ReactElement } from 'react';
import { useToday } from '@/account';
import { Dot, dotted, formatDay, formatNumber, formatSigned, Icon, Row, Stack, Text, type Hue } from '@/ui';
import {
  BarMarks,
  Chart,
  dayAxis,
  extentOf,
  LineMark,
  RuleMark,
  useCursor,
  useCursorIndex,
  usePlot,
  type Cursor,
} from '@/ui/charts';

const LINES = [
  { key: 'ctl', name: 'Fitness', hue: 'blue' },
  { key: 'atl', name: 'Fatigue', hue: 'pink' },
  { key: 'tsb', name: 'Form', hue: 'green' },
] as const;

type Key = (typeof LINES)[number]['key'] | 'tss';

function Readout({ cursor, days, data }: { cursor: Cursor; days: DailyLoad[]; data: Analytics }): ReactElement {
  const day = days[useCursorIndex(cursor) ?? -1] ?? data.today;
  const race = data.races.find((each) => each.day === day.date);
  const items: { key: Key; name: string; hue: Hue }[] = [...LINES, { key: 'tss', name: 'Load', hue: 'slate' }];
  return (
    <Stack gap="xs">
      <Text variant="strong" numberOfLines={1}>
        {dotted(formatDay(day.date, useToday()), day.date > data.today.date && 'as planned', race?.name)}
      </Text>
      <Row wrap gap="none" between>
        {items.map(({ key, name, hue }) => (
          <Row key={key} gap="xs">
            <Dot hue={hue} />
            <Text variant="meta">
              {name} <Text variant="label">{(key === 'tsb' ? formatSigned : formatNumber)(day[key])}</Text>
            </Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

function RaceFlags({ races }: Pick<Analytics, 'races'>): ReactElement[] {
  const { x } = usePlot();
  return races.map(({ competitionId, day }) => (
    <Stack key={competitionId} style={{ position: 'absolute', top: 0, left: x(dayNumber(day)) - 7 }}>
      <Icon name="flag" tone="amber" size={14} />
    </Stack>
  ));
}

/** Fitness and fatigue over each day's load, and form below. What is only planned is dashed. */
export function FormChart({ data }: { data: Analytics }): ReactElement {
  const cursor = useCursor();
  const { days, xs, column } = useMemo(() => {
    const all: DailyLoad[] = [...data.days, ...data.ahead.slice(1)];
    return { days: all, xs: all.map((day) => dayNumber(day.date)), column: (key: Key) => all.map((day) => day[key]) };
  }, [data]);
  const last = data.days.length - 1;
  const past = (key: Key): (number | null)[] => column(key).map((value, index) => (index <= last ? value : null));
  const ahead = (key: Key, from = last): (number | null)[] =>
    column(key).map((value, index) => (index >= from && data.ahead.length > 1 ? value : null));
  const x = dayAxis({ from: days[0]!.date, to: days.at(-1)!.date }, 0.5);

  function chart(lines: readonly (typeof LINES)[number][], withLoad: boolean): ReactElement {
    const values = lines.map(({ key }) => column(key));
    const [low, high] = extentOf(...values, [0, 10]);
    // One very long day must not flatten the curves, so its bar is cut at the top.
    const top = withLoad ? Math.max(high, Math.min(extentOf(column('tss'))[1], high * 1.8)) : high;
    return (
      <Chart
        summary={lines
          .map(
            ({ key, name }) => `${name} from ${formatNumber(days[0]![key])} to ${formatNumber(data.today[key])} today`,
          )
          .join(', ')}
        height={withLoad ? 200 : 120}
        x={x}
        y={{ domain: [low, top], format: formatNumber }}
        scrubbing={{ cursor, xs, dots: lines.map(({ hue }, index) => ({ hue, ys: values[index]! })) }}
        overlay={withLoad && <RaceFlags races={data.races} />}
      >
        {withLoad && <BarMarks xs={xs} ys={past('tss')} hue="slate" opacity={0.3} />}
        {withLoad && <BarMarks xs={xs} ys={ahead('tss', last + 1)} hue="slate" opacity={0.14} />}
        {!withLoad && <RuleMark y={0} hue="slate" />}
        {data.races.map((race) => (
          <RuleMark key={race.competitionId} x={dayNumber(race.day)} hue="amber" />
        ))}
        {lines.map(({ key, hue }) => (
          <LineMark
            key={key}
            xs={xs}
            ys={past(key)}
            hue={hue}
            width={key === 'atl' ? 1.5 : 2.5}
            filled={key === 'ctl'}
          />
        ))}
        {lines.map(({ key, hue }) => (
          <LineMark key={`${key} ahead`} xs={xs} ys={ahead(key)} hue={hue} width={1.5} dashed />
        ))}
      </Chart>
    );
  }

  return (
    <>
      <Readout cursor={cursor} days={days} data={data} />
      {chart(LINES.slice(0, 2), true)}
      {chart(LINES.slice(2), false)}
    </>
  );
}
