import { parseDecimal } from '../text/numbers';
import { formatStopwatch, parseStopwatch } from '../text/stopwatch';
import { isOnBike, type Sport } from '../training/sports';
import type { Thresholds } from '../training/thresholds';
import { zoneRanges } from '../training/zones';

export const TARGET_TYPES = ['hrZone', 'power', 'pace', 'none'] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

/** The thresholds that turn a target into an athlete's own numbers. */
export type Gauge = Omit<Thresholds, 'weightKg'>;

export const NO_GAUGE: Gauge = {
  maxHr: null,
  restingHr: null,
  ftpW: null,
  thresholdPaceSecPerKm: null,
  swimThresholdSecPer100m: null,
};

/** `paceSec` is per 100 m in the water and per km elsewhere. `pacePercent` is of threshold speed. */
type Unit = 'zone' | 'ftpPercent' | 'watts' | 'pacePercent' | 'paceSec';

export interface Target {
  unit: Unit;
  low: number;
  high: number;
}

const UNITS: Record<Unit, { type: TargetType; min: number; max: number }> = {
  zone: { type: 'hrZone', min: 1, max: 5 },
  ftpPercent: { type: 'power', min: 20, max: 400 },
  watts: { type: 'power', min: 20, max: 2500 },
  pacePercent: { type: 'pace', min: 40, max: 200 },
  paceSec: { type: 'pace', min: 30, max: 1800 },
};

export const typeOfTarget = ({ unit }: Target): TargetType => UNITS[unit].type;

const FIGURE = String.raw`(\d{1,4}(?:[.,]\d{1,2}|:\d\d)?)`;
const RANGE = new RegExp(
  String.raw`^(z|zone)?${FIGURE}(?:[%w]?(?:-|–|to)(?:z|zone)?${FIGURE})?(%(?:of)?(?:ftp|pace|threshold)?|w|watts?|(?:min)?/(?:km|100m))?$`,
);

function unitOf(prefix: string, figure: string, suffix: string, sport: Sport, type?: TargetType): Unit | null {
  if (prefix) return suffix ? null : 'zone';
  if (figure.includes(':')) {
    const own = sport === 'swim' ? '/100m' : '/km';
    return suffix === '' || suffix.endsWith(own) ? 'paceSec' : null;
  }
  if (suffix.startsWith('w')) return 'watts';
  if (suffix.endsWith('ftp')) return 'ftpPercent';
  if (suffix.endsWith('pace')) return 'pacePercent';
  if (suffix.startsWith('%')) return (type ? type === 'power' : isOnBike(sport)) ? 'ftpPercent' : 'pacePercent';
  if (suffix) return null;
  return type === 'hrZone' ? 'zone' : type === 'power' ? 'watts' : null;
}

/**
 * Reads `Z2`, `Z2-3`, `90% FTP`, `88-94%`, `220 W`, `95% pace` or `4:30`. A bare `%` is of FTP on a bike and of
 * threshold pace elsewhere, unless `type` says otherwise. Anything else, or a target of another type, is null.
 */
export function parseTarget(typed: string, sport: Sport, type?: TargetType): Target | null {
  const [, prefix = '', first, second = first, suffix = ''] = RANGE.exec(typed.toLowerCase().replace(/\s/g, '')) ?? [];
  if (first === undefined || second === undefined || first.includes(':') !== second.includes(':')) return null;
  const unit = unitOf(prefix, first, suffix, sport, type);
  if (!unit || (type && UNITS[unit].type !== type)) return null;
  const ends = [first, second].map((end) => (unit === 'paceSec' ? parseStopwatch(end) : parseDecimal(end)) ?? NaN);
  const [low, high] = [Math.min(...ends), Math.max(...ends)];
  if (unit === 'zone' && !ends.every(Number.isInteger)) return null;
  return low >= UNITS[unit].min && high <= UNITS[unit].max ? { unit, low, high } : null;
}

export const paceMetres = (sport: Sport): number => (sport === 'swim' ? 100 : 1000);

/** The athlete's speed at threshold in m/s. Only running and swimming have one. */
export function thresholdSpeed(sport: Sport, gauge: Gauge): number | null {
  const pace = sport === 'swim' ? gauge.swimThresholdSecPer100m : sport === 'run' ? gauge.thresholdPaceSecPerKm : null;
  return pace && paceMetres(sport) / pace;
}

/** A target in what a device measures. */
export interface Measured {
  quantity: 'bpm' | 'watts' | 'speedMps';
  low: number;
  high: number;
}

/** Z1 has no floor, but a watch needs one. */
const Z1_FLOOR = 0.5;

/** Null when the athlete lacks the threshold that the target refers to. */
export function measureTarget({ unit, low, high }: Target, sport: Sport, gauge: Gauge): Measured | null {
  const percentOf = (quantity: Measured['quantity'], whole: number | null): Measured | null =>
    whole ? { quantity, low: (whole * low) / 100, high: (whole * high) / 100 } : null;
  switch (unit) {
    case 'zone': {
      if (!gauge.maxHr) return null;
      const zones = zoneRanges(gauge.maxHr);
      const fromBpm = zones[low - 1]!.fromBpm || Math.round(gauge.maxHr * Z1_FLOOR);
      return { quantity: 'bpm', low: fromBpm, high: zones[high - 1]!.toBpm };
    }
    case 'ftpPercent':
      return percentOf('watts', isOnBike(sport) ? gauge.ftpW : null);
    case 'pacePercent':
      return percentOf('speedMps', thresholdSpeed(sport, gauge));
    case 'watts':
      return { quantity: 'watts', low, high };
    case 'paceSec':
      return { quantity: 'speedMps', low: paceMetres(sport) / high, high: paceMetres(sport) / low };
  }
}

const span = (from: string | number, to: string | number): string => (from === to ? `${from}` : `${from}–${to}`);

function writeMeasured({ quantity, low, high }: Measured, sport: Sport): string {
  if (quantity !== 'speedMps') return `${span(Math.round(low), Math.round(high))} ${quantity === 'bpm' ? 'bpm' : 'W'}`;
  const pace = (speedMps: number): string => formatStopwatch(paceMetres(sport) / speedMps);
  return `${span(pace(high), pace(low))} ${sport === 'swim' ? '/100 m' : '/km'}`;
}

/** `Z2 · 114–132 bpm`, `90% FTP · 225 W`, or the first part alone where the athlete's numbers are unknown. */
export function writeTarget(target: Target, sport: Sport, gauge: Gauge): string {
  const { unit, low, high } = target;
  const relative = {
    zone: span(`Z${low}`, `Z${high}`),
    ftpPercent: `${span(low, high)}% FTP`,
    pacePercent: `${span(low, high)}% pace`,
    watts: null,
    paceSec: null,
  }[unit];
  const measured = measureTarget(target, sport, gauge);
  return [relative, measured && writeMeasured(measured, sport)].filter(Boolean).join(' · ');
}
