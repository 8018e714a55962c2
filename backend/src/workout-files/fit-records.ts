import type { RecordedLeg, Records } from '@club/core/training/recorded-leg';
import { listOf, numberOf, secondsOf, textOf, type Message } from './fit-messages';

const POWER_FIELD_NUMBER = 7;

/** The library gives null for a byte of 255, which inside a packed field is an ordinary value. */
const bytesOf = (value: unknown): number[] => (Array.isArray(value) ? value.map((byte) => numberOf(byte) ?? 255) : []);

/** The standard field, or where that is empty the one that an add-on such as a foot pod writes. */
export function powerFieldOf(records: Message[], descriptions: Message[]): string {
  const addOns = descriptions
    .filter((field) => field.native_field_num === POWER_FIELD_NUMBER || /^(rp_)?power$/i.test(textOf(field.field_name)))
    .map((field) => textOf(field.field_name));
  return ['power', ...addOns].find((name) => records.some((record) => numberOf(record[name]))) ?? 'power';
}

/** Old watches pack speed and distance into twelve bits each. The distance rolls over every 256 m. */
export function expandSpeedAndDistance(records: Message[]): void {
  let sixteenths = 0;
  for (const record of records) {
    if (!record.compressed_speed_distance) continue;
    const [low = 255, middle = 255, high = 255] = bytesOf(record.compressed_speed_distance);
    if ((low & middle & high) === 255) continue;
    sixteenths += (((middle >> 4) | (high << 4)) - sixteenths) & 0xfff;
    record.speed ??= (low | ((middle & 0xf) << 8)) / 100;
    record.distance ??= sixteenths / 16;
  }
}

const valueOf = (value: unknown): number => (typeof value === 'number' ? value : NaN);

export function columnsOf(records: Message[], powerField: string): Records {
  const column = (): Float64Array => new Float64Array(records.length);
  const [timeSec, hr, powerW, cadence, speedMps] = [column(), column(), column(), column(), column()];
  const [distanceM, altM, lat, lon] = [column(), column(), column(), column()];
  records.forEach((record, row) => {
    timeSec[row] = secondsOf(record.timestamp);
    hr[row] = valueOf(record.heart_rate);
    powerW[row] = valueOf(record[powerField]);
    cadence[row] = valueOf(record.cadence);
    speedMps[row] = valueOf(record.enhanced_speed ?? record.speed);
    distanceM[row] = valueOf(record.distance);
    altM[row] = valueOf(record.enhanced_altitude ?? record.altitude);
    lat[row] = valueOf(record.position_lat);
    lon[row] = valueOf(record.position_long);
  });
  return { timeSec, hr, powerW, cadence, speedMps, distanceM, altM, lat, lon };
}

export interface Beat {
  timeSec: number;
  bpm: number;
}

const TICKS_PER_SEC = 1024;

/** A strap counts time in ticks of its own. Now and then a message ties them to the clock; the rest hold twelve bits a beat. */
export function strapBeats(messages: Message[]): Beat[] {
  const beats: Beat[] = [];
  let ticks = 0;
  let zeroSec = NaN;
  for (const message of messages) {
    const whole = listOf(message.event_timestamp).map((seconds) => Math.round(seconds * TICKS_PER_SEC));
    const packed = bytesOf(message.event_timestamp12);
    if (message.timestamp && whole[0] !== undefined) {
      zeroSec = secondsOf(message.timestamp) + (numberOf(message.fractional_timestamp) ?? 0) - whole[0] / TICKS_PER_SEC;
    }
    listOf(message.filtered_bpm).forEach((bpm, index) => {
      const at = (index * 3) >> 1;
      if (whole[index]) ticks = whole[index];
      else if (at + 1 < packed.length) {
        ticks += (((packed[at]! | (packed[at + 1]! << 8)) >> (index % 2 ? 4 : 0)) - ticks) & 0xfff;
      } else return;
      beats.push({ timeSec: zeroSec + ticks / TICKS_PER_SEC, bpm });
    });
  }
  return beats;
}

type Stops = NonNullable<RecordedLeg['stops']>;

/** The last stop has no end when the timer was never started again. */
export function timerStops(events: Message[]): Stops {
  const switches = events
    .filter((event) => event.event === 'timer' && event.timestamp instanceof Date)
    .map((event) => ({ atSec: secondsOf(event.timestamp), type: textOf(event.event_type) }))
    .sort((a, b) => a.atSec - b.atSec);
  const stops: Stops = [];
  for (const { atSec, type } of switches) {
    const open = stops.at(-1)?.[1] === Infinity ? stops.at(-1) : undefined;
    if (open && type === 'start') open[1] = atSec;
    else if (!open && type.startsWith('stop')) stops.push([atSec, Infinity]);
  }
  return stops;
}

/** Stops that leave far less running time than the timer's own total are wrong, as when a start was not written. */
export function stopsWithin(stops: Stops, startSec: number, endSec: number, timerSec = 0): Stops {
  const leavesEnough = (some: Stops): boolean => {
    const lengths = some.map(([fromSec, toSec]) => Math.max(0, Math.min(toSec, endSec) - Math.max(fromSec, startSec)));
    return endSec - startSec - lengths.reduce((a, b) => a + b, 0) >= 0.9 * timerSec;
  };
  return [stops, stops.filter(([, toSec]) => toSec < Infinity)].find(leavesEnough) ?? [];
}
