import type { Pool } from '@club/core/training/analysed-leg';
import { within } from '@club/core/training/leg-totals';
import type { RecordedLap, RecordedLeg } from '@club/core/training/recorded-leg';
import { FileFault } from './fault';
import { decodeFit, numberOf, secondsOf, textOf, type Message, type Messages } from './fit-messages';
import { columnsOf, expandSpeedAndDistance, powerFieldOf, strapBeats, timerStops } from './fit-records';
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
const SHORTEST_UNSAVED_SEC = 60;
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

/** A session's or lap's own `timestamp` cannot be trusted as its end: some watches write the file's start there. */
const lengthSecOf = (summary: Message): number =>
  Math.max(numberOf(summary.total_elapsed_time) ?? 0, numberOf(summary.total_timer_time) ?? 0);
const startSecOf = (summary: Message): number =>
  secondsOf(summary.start_time) || secondsOf(summary.timestamp) - lengthSecOf(summary);

interface Span {
  startSec: number;
  endSec: number;
  /** Names the sport, and for a saved session holds its totals. */
  summary: Message;
}

const spansOf = (summaries: Message[]): Span[] =>
  summaries
    .map((summary) => ({ summary, startSec: startSecOf(summary), endSec: startSecOf(summary) + lengthSecOf(summary) }))
    .filter((span) => Number.isFinite(span.startSec))
    .sort((a, b) => a.startSec - b.startSec)
    .filter((span, index, all) => span.startSec !== all[index - 1]?.startSec || span.endSec !== all[index - 1]?.endSec);

/** The saved sessions, and then the legs that the device never got to save, as far as laps and records show them. */
function legSpans(all: (name: string) => Message[], damaged: boolean): Span[] {
  const saved = spansOf(all('session'));
  const spans = saved.length > 1 ? saved.filter(({ summary }) => summary.sport !== 'multisport') : saved;
  if (spans.length > 0 && !damaged) return spans;

  const savedEndSec = spans.at(-1)?.endSec ?? -Infinity;
  const unsaved: Span[] = [];
  function extend({ startSec, endSec, summary: { sport, sub_sport } }: Span): void {
    const last = unsaved.at(-1);
    if (!last || (sport && last.summary.sport && sport !== last.summary.sport)) {
      unsaved.push({ startSec, endSec, summary: { sport, sub_sport } });
    } else Object.assign(last, { endSec, summary: last.summary.sport ? last.summary : { sport, sub_sport } });
  }
  for (const lap of spansOf(all('lap'))) if (lap.startSec >= savedEndSec - 1) extend(lap);
  const knownEndSec = unsaved.at(-1)?.endSec ?? savedEndSec;
  const later = Float64Array.from(all('record'), (record) => secondsOf(record.timestamp))
    .filter((atSec) => atSec > knownEndSec)
    .sort();
  const [startSec = NaN, endSec = NaN] = [later[0], later.at(-1)];
  const summary = all('sport').at(-1) ?? all('session')[0] ?? {};
  if (endSec - startSec >= (spans.length + unsaved.length > 0 ? SHORTEST_UNSAVED_SEC : 1)) {
    extend({ startSec, endSec, summary });
  }
  return [...spans, ...unsaved];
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
    const own = records.filter((record) => isInside(secondsOf(record.timestamp)));
    const ownBeats = beats.filter((beat) => beat.timeSec >= startSec && beat.timeSec <= endSec);
    const { sport = 'generic', sub_sport = '' } = summary.sport === undefined ? (all('sport')[0] ?? {}) : summary;
    const named = namedSport(`${String(sport)} ${String(sub_sport)}`, sport === 'generic' ? null : 'other');
    const timerSec = numberOf(summary.total_timer_time);
    return {
      ...named,
      startSec,
      undated: endSec < FIRST_DATED_SEC,
      utcOffsetMin: utcOffsetMinOf(all('activity')[0]),
      records: columnsOf(own, powerFieldOf(own, all('field_description'))),
      strapHr: ownBeats.length
        ? { timeSec: ownBeats.map((beat) => beat.timeSec), hr: ownBeats.map((beat) => beat.bpm) }
        : undefined,
      // A last stop that comes before the timer's total is reached only lacks its start.
      stops: stops.filter(([stopSec, resumeSec]) => resumeSec < Infinity || stopSec >= startSec + (timerSec ?? 0) - 5),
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
