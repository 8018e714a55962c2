import type { RecordedLeg, Records } from '@club/core/training/recorded-leg';
import { absentColumn } from '@club/core/training/series';
import { SAMPLE_COLUMNS, type SampleColumn } from '@club/core/training/samples';
import { numberIn, secondsIn, utcOffsetMinIn, type Element } from './xml';

/** The names, in lower case, under which GPX, TCX and their makers' extensions hold each value of a point. */
const COLUMNS = new Map<string, SampleColumn>(
  Object.entries({
    hr: ['hr', 'heartrate', 'heart_rate', 'heartratebpm'],
    powerW: ['power', 'watts', 'powerinwatts'],
    cadence: ['cad', 'cadence', 'runcadence'],
    speedMps: ['speed'],
    distanceM: ['distancemeters'],
    altM: ['ele', 'altitudemeters'],
    lat: ['lat', 'latitudedegrees'],
    lon: ['lon', 'longitudedegrees'],
  }).flatMap(([column, names]) => names.map((name) => [name, column as SampleColumn] as const)),
);

/** Anything before 1990 is a clock that was never set. */
const FIRST_DATED_SEC = 631_152_000;

export function readPoints(
  points: Element[],
  timeName: string,
): Pick<RecordedLeg, 'records' | 'startSec' | 'utcOffsetMin' | 'undated'> {
  const entries = SAMPLE_COLUMNS.map((name) => [name, absentColumn(points.length)]);
  const columns = Object.fromEntries(entries) as Record<SampleColumn, Float64Array>;
  function collect(element: Element, row: number): void {
    for (const name in element) {
      const value = element[name];
      const column = COLUMNS.get(name.toLowerCase());
      if (column) columns[column][row] = numberIn((value as Element).Value ?? value);
      else if (typeof value === 'object') collect(value as Element, row);
    }
  }
  points.forEach(collect);
  const timeSec = points.map((point) => secondsIn(point[timeName]));
  const first = timeSec.findIndex(Number.isFinite);
  const records: Records = { timeSec, ...columns };
  return {
    records,
    startSec: timeSec[first] ?? NaN,
    utcOffsetMin: utcOffsetMinIn(points[first]?.[timeName]),
    undated: first >= 0 && !timeSec.some((seconds) => seconds >= FIRST_DATED_SEC),
  };
}
