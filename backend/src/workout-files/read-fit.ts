import type { Pool } from '@club/core/training/analysed-leg';
import { within } from '@club/core/training/leg-totals';
import type { RecordedLap, RecordedLeg } from '@club/core/training/recorded-leg';
import { FileFault } from './fault';
import { legSpans, lengthSecOf, startSecOf } from './fit-legs';
import { decodeFit, numberOf, secondsOf, textOf, type Message, type Messages } from './fit-messages';
import { columnsOf, expandSpeedAndDistance, powerFieldOf, stopsWithin, strapBeats, timerStops } from './fit-records';
import { namedSport } from './named-sport';

const NOT_WORKOUTS: Partial<Record<string, string>> = {
  course: 'a course to follow',
  segment: 'a segment to follow',
  workout: 'a planned workout',
  schedules: 'a training calendar',
  settings: 'a settings file',
  sport: 'a settings file',
  device: 'a settings file',
  weight: 'a file from a scale',
};

const CUT_SHORT = 'This file is cut short or damaged. The session holds what was recorded up to that point.';
/** FIT times below 2^28 seconds after the end of 1989 count from the device's start-up. */
const FIRST_DATED_SEC = 631_065_600 + 2 ** 28;
const MAX_LEGS = 200;

function activityMessages(parts: Messages[]): (name: string) => Message[] {
  const typeOf = (part: Messages): unknown => part.file_id?.[0]?.type ?? 'activity';
  const activities = parts.filter((part) => typeOf(part) === 'activity' || typeOf(part) === 'activity_summary');
  if (activities.length === 0) {
    const type = String(typeOf(parts[0]!));
    const what = NOT_WORKOUTS[type] ?? (type.startsWith('monitoring') ? 'all-day health data' : 'other device data');
    throw new FileFault('notWorkout', `it is ${what}, not a recorded workout`);
  }
  return (name) => (name === 'hr' ? parts : activities).flatMap((part) => part[name] ?? []);
}

const lapOf = (lap: Message): RecordedLap => ({
  startSec: startSecOf(lap),
  elapsedSec: lengthSecOf(lap),
  timerSec: numberOf(lap.total_timer_time),
  distanceM: numberOf(lap.total_distance),
});

function poolOf(session: Message, lengths: Message[]): Pool | undefined {
  const swum = lengths.filter((length) => length.length_type !== 'idle' && lengthSecOf(length) > 0);
  const written = numberOf(session.pool_length) ?? (numberOf(session.total_distance) ?? 0) / swum.length;
  const lengthM = within(written, 5, 200);
  if (!lengthM) return undefined;
  return {
    lengthM,
    lengths: swum.map((length) => ({
      startSec: startSecOf(length),
      durationSec: numberOf(length.total_timer_time) ?? lengthSecOf(length),
      stroke: textOf(length.swim_stroke) || null,
      strokes: numberOf(length.total_strokes) ?? null,
    })),
  };
}

function utcOffsetMinOf(activity: Message | undefined): number | undefined {
  const offsetSec = secondsOf(activity?.local_timestamp) - secondsOf(activity?.timestamp);
  return numberOf(Math.round(offsetSec / 900) * 15 + 0);
}

export async function readFit(bytes: Buffer): Promise<RecordedLeg[]> {
  const { parts, damaged } = await decodeFit(bytes);
  const all = activityMessages(parts);
  const records = all('record');
  expandSpeedAndDistance(records);
  const beats = strapBeats(all('hr'));
  const stops = timerStops(all('event'));
  const spans = legSpans(all, damaged);
  if (spans.length === 0 && damaged) throw new FileFault('damaged', 'it is cut short or damaged before any recording');
  if (spans.length > MAX_LEGS) throw new FileFault('tooLarge', `A workout file can hold at most ${MAX_LEGS} legs`);

  return spans.map(({ startSec, endSec, summary }, index) => {
    const fromSec = index === 0 ? -Infinity : startSec;
    const untilSec = spans.length === 1 ? Infinity : Math.min(endSec + 1, spans[index + 1]?.startSec ?? Infinity);
    const isInside = (atSec: number): boolean => atSec >= fromSec && atSec < untilSec;
    const startingInside = (name: string): Message[] => all(name).filter((each) => isInside(startSecOf(each)));
    const own = spans.length === 1 ? records : records.filter((record) => isInside(secondsOf(record.timestamp)));
    const ownBeats = beats.filter((beat) => beat.timeSec >= startSec && beat.timeSec <= endSec);
    const { sport = 'generic', sub_sport = '' } = summary.sport === undefined ? (all('sport')[0] ?? {}) : summary;
    const named = namedSport(`${String(sport)} ${String(sub_sport)}`, sport === 'generic' ? null : 'other');
    const timerSec = numberOf(summary.total_timer_time);
    return {
      ...named,
      startSec,
      undated:
        own.length > 0
          ? !own.some((record) => secondsOf(record.timestamp) >= FIRST_DATED_SEC)
          : endSec < FIRST_DATED_SEC,
      utcOffsetMin: utcOffsetMinOf(all('activity')[0]),
      records: columnsOf(own, powerFieldOf(own, all('field_description'))),
      strapHr: ownBeats.length
        ? { timeSec: ownBeats.map((beat) => beat.timeSec), hr: ownBeats.map((beat) => beat.bpm) }
        : undefined,
      stops: stopsWithin(stops, startSec, endSec, timerSec),
      totals: {
        timerSec,
        elapsedSec: numberOf(summary.total_elapsed_time),
        distanceM: numberOf(summary.total_distance),
        ascentM: numberOf(summary.total_ascent),
        descentM: numberOf(summary.total_descent),
        avgHr: numberOf(summary.avg_heart_rate),
        maxHr: numberOf(summary.max_heart_rate),
        avgPowerW: numberOf(summary.avg_power),
      },
      laps: startingInside('lap').map(lapOf),
      pool:
        named.sport === 'swim' && sub_sport !== 'open_water' ? poolOf(summary, startingInside('length')) : undefined,
      notes: (damaged || all('session').length === 0) && index === spans.length - 1 ? [CUT_SHORT] : [],
    };
  });
}
