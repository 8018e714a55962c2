import { numberOf, secondsOf, type Message } from './fit-messages';

const SHORTEST_UNSAVED_SEC = 60;

/** A session's or lap's own `timestamp` cannot be trusted as its end: some watches write the file's start there. */
export const lengthSecOf = (summary: Message): number =>
  Math.max(numberOf(summary.total_elapsed_time) ?? 0, numberOf(summary.total_timer_time) ?? 0);
export const startSecOf = (summary: Message): number =>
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
export function legSpans(all: (name: string) => Message[], damaged: boolean): Span[] {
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
