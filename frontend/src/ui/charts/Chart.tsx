import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Dot } from '../Badge';
import { Row } from '../layout';
import { Text } from '../Text';
import { useTheme } from '../theme';
import type { Hue } from '../tokens';
import { PlotContext, scaleOf, spacedTicks, type Axis } from './plot';
import { Scrubber, type Scrubbing } from './Scrubber';

export interface ChartProps {
  /** What the chart shows, in a sentence, for screen readers. */
  summary: string;
  x: Axis;
  y: Axis;
  height?: number;
  scrubbing?: Scrubbing;
  /** Plain views above the marks, such as labels. They can call `usePlot`. */
  overlay?: ReactNode;
  /** Marks. They can call `usePlot`. */
  children: ReactNode;
}

const MARGIN = { left: 40, right: 8, top: 8, bottom: 22 };
const LABEL_PX = 64;
const LETTER_PX = 6.5;

export function Chart({
  summary,
  x: xAxis,
  y: yAxis,
  height = 180,
  scrubbing,
  overlay,
  children,
}: ChartProps): ReactElement {
  const [width, setWidth] = useState(320);
  const { border } = useTheme();
  const [left, right, top, bottom] = [MARGIN.left, width - MARGIN.right, MARGIN.top, height - MARGIN.bottom];
  const rows = Math.max(2, Math.round((bottom - top) / 45));
  const [x, y] = [scaleOf(xAxis, [left, right]), scaleOf(yAxis, [bottom, top]).clamp(true)];
  if (!yAxis.ticks) y.nice(rows);
  const yTicks = spacedTicks(yAxis.ticks ?? y.ticks(rows), y, 18).filter(
    (tick, index, all) => index === 0 || yAxis.format(tick) !== yAxis.format(all[index - 1]!),
  );
  const candidates = xAxis.ticks ?? x.ticks(Math.round(width / 80));
  const xTicks = spacedTicks(
    candidates,
    x,
    8 + LETTER_PX * Math.max(0, ...candidates.map((tick) => xAxis.format(tick).length)),
  );
  const labelCentre = (tick: number): number => Math.min(x(tick), width - (LETTER_PX * xAxis.format(tick).length) / 2);

  return (
    <PlotContext value={{ x, y, left, right, top, bottom }}>
      <View
        style={{ height }}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        {...(!scrubbing && { accessible: true, role: 'img', 'aria-label': summary })}
      >
        <View aria-hidden style={styles.drawing}>
          <Svg width={width} height={height}>
            {yTicks.map((tick) => (
              <Line key={tick} x1={left} x2={right} y1={y(tick)} y2={y(tick)} stroke={border} />
            ))}
            {children}
          </Svg>
          {yTicks.map((tick) => (
            <Text
              key={tick}
              variant="meta"
              allowFontScaling={false}
              numberOfLines={1}
              style={[styles.label, styles.y, { top: y(tick) - 8 }]}
            >
              {yAxis.format(tick)}
            </Text>
          ))}
          {xTicks.map((tick) => (
            <Text
              key={tick}
              variant="meta"
              allowFontScaling={false}
              centered
              style={[styles.label, styles.x, { left: labelCentre(tick) - LABEL_PX / 2 }]}
            >
              {xAxis.format(tick)}
            </Text>
          ))}
          {overlay}
        </View>
        {scrubbing && <Scrubber {...scrubbing} summary={summary} />}
      </View>
    </PlotContext>
  );
}

export function Legend({ items }: { items: { label: string; hue: Hue }[] }): ReactElement {
  return (
    <Row wrap gap="none" style={styles.legend}>
      {items.map(({ label, hue }, index) => (
        <Row key={index} gap="xs">
          <Dot hue={hue} size={9} />
          <Text variant="meta">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  drawing: { position: 'absolute', inset: 0, overflow: 'hidden' },
  label: { position: 'absolute', fontSize: 11 },
  y: { left: 0, width: MARGIN.left - 5, textAlign: 'right' },
  x: { bottom: 0, width: LABEL_PX },
  legend: { flexShrink: 1, columnGap: 12, rowGap: 2 },
});
