import { area, line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';
import { useTheme } from '../theme';
import { HUES, type Hue } from '../tokens';
import { usePlot } from './plot';

/** A null is a gap, and is drawn as one. */
export interface Series {
  xs: readonly number[];
  ys: readonly (number | null)[];
  hue: Hue;
}

const DASHES = '5 5';

export function LineMark({
  xs,
  ys,
  hue,
  filled,
  dashed,
  width = 2,
}: Series & { filled?: boolean; dashed?: boolean; width?: number }): ReactElement {
  const { x, y, bottom } = usePlot();
  const present = (_: number, index: number): boolean => (ys[index] ?? null) !== null;
  const yAt = (_: number, index: number): number => y(ys[index]!);
  return (
    <G>
      {filled && (
        <Path
          d={area<number>(x, bottom, yAt).defined(present).digits(1)(xs) ?? ''}
          fill={HUES[hue]}
          fillOpacity={0.12}
        />
      )}
      <Path
        d={line<number>(x, yAt).defined(present).digits(1)(xs) ?? ''}
        fill="none"
        stroke={HUES[hue]}
        strokeWidth={width}
        strokeLinejoin="round"
        strokeLinecap="round"
        strokeDasharray={dashed ? DASHES : undefined}
      />
    </G>
  );
}

/** Bars centred on each x, `span` x units wide, from 0 or from `bases` (to stack them) up to each y. */
export function BarMarks({
  xs,
  ys,
  hue,
  span = 0.7,
  bases,
  opacity = 1,
}: Series & { span?: number; bases?: readonly number[]; opacity?: number }): ReactElement {
  const { x, y } = usePlot();
  const bars = xs.map((at, index) => {
    const [value, base] = [ys[index] ?? null, bases?.[index] ?? 0];
    return value === null || value === base
      ? ''
      : `M${x(at - span / 2)},${y(base)}V${y(value)}H${x(at + span / 2)}V${y(base)}Z`;
  });
  return <Path d={bars.join('')} fill={HUES[hue]} fillOpacity={opacity} />;
}

export function DotMarks({ xs, ys, hue, radius = 4 }: Series & { radius?: number }): ReactElement {
  const { x, y } = usePlot();
  const { card } = useTheme();
  return (
    <G>
      {xs.map(
        (at, index) =>
          (ys[index] ?? null) !== null && (
            <Circle
              key={index}
              cx={x(at)}
              cy={y(ys[index]!)}
              r={radius}
              fill={HUES[hue]}
              stroke={card}
              strokeWidth={1.5}
            />
          ),
      )}
    </G>
  );
}

/** A dashed line across the plot, at an x or at a y. */
export function RuleMark({ hue, ...at }: { hue: Hue } & ({ x: number } | { y: number })): ReactElement {
  const { x, y, left, right, top, bottom } = usePlot();
  const ends =
    'x' in at ? { x1: x(at.x), x2: x(at.x), y1: top, y2: bottom } : { x1: left, x2: right, y1: y(at.y), y2: y(at.y) };
  return <Line {...ends} stroke={HUES[hue]} strokeDasharray={DASHES} />;
}

/** A tinted stretch of the x axis. */
export function BandMark({ from, to, hue }: { from: number; to: number; hue: Hue }): ReactElement {
  const { x, top, bottom } = usePlot();
  return (
    <Rect
      x={x(from)}
      y={top}
      width={Math.max(2, x(to) - x(from))}
      height={bottom - top}
      fill={HUES[hue]}
      fillOpacity={0.18}
    />
  );
}
