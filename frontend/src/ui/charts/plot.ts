import { scaleLinear, scaleLog, type ScaleContinuousNumeric } from 'd3-scale';
import { createContext, use } from 'react';

export type Scale = ScaleContinuousNumeric<number, number>;

export interface Axis {
  /** A falling domain turns the axis over, as for pace or places. */
  domain: [number, number];
  format: (value: number) => string;
  /** Without these, round values are chosen. Those that would overlap are left out. */
  ticks?: number[];
  log?: boolean;
}

/** The scales of the chart that a mark or overlay is drawn in. */
export interface Plot {
  x: Scale;
  y: Scale;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export const PlotContext = createContext<Plot | null>(null);
export const usePlot = (): Plot => use(PlotContext)!;

export function scaleOf({ domain: [from, to], log }: Axis, range: [number, number]): Scale {
  return (log ? scaleLog() : scaleLinear())
    .domain(from === to ? [from - (log ? 0 : 1), to + 1] : [from, to])
    .range(range);
}

/** The lowest and highest of the values that are present. */
export function extentOf(...lists: (readonly (number | null)[])[]): [number, number] {
  const values = lists.flat().filter((value) => value !== null);
  return values.length ? [values.reduce((a, b) => Math.min(a, b)), values.reduce((a, b) => Math.max(a, b))] : [0, 1];
}

/** The ticks inside the scale's range that stand at least `apartPx` from each other. */
export function spacedTicks(ticks: number[], scale: Scale, apartPx: number): number[] {
  const [low, high] = extentOf(scale.range());
  return ticks
    .filter((tick) => scale(tick) >= low - 0.5 && scale(tick) <= high + 0.5)
    .reduce<number[]>(
      (kept, tick) => (kept.length && Math.abs(scale(tick) - scale(kept.at(-1)!)) < apartPx ? kept : [...kept, tick]),
      [],
    );
}

/** The index of the value closest to `target` in a rising list. */
export function nearestIndex(values: readonly number[], target: number): number {
  let [low, high] = [0, values.length - 1];
  while (high - low > 1) {
    const middle = (low + high) >> 1;
    if (values[middle]! < target) low = middle;
    else high = middle;
  }
  return Math.max(0, target - values[low]! <= values[high]! - target ? low : high);
}
