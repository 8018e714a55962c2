import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { analyseLeg } from './analyse-leg';
import { CURVE_DURATIONS_SEC } from './curve-grid';

const START = 1_772_438_400;
const SEEDED = { seed: 3, numRuns: 60 };
const seconds = (count, from = 0) => Array.from({ length: count }, (_, second) => from + second);

/** Each column is a function of the second. */
function analyse(times, columns, leg = {}, choice = {}) {
  const values = Object.entries(columns).map(([name, at]) => [name, times.map(at)]);
  const records = { timeSec: times.map((second) => START + second), ...Object.fromEntries(values) };
  return analyseLeg({ sport: 'bike', startSec: START, records, ...leg }, choice);
}

const bestSec = (leg, metres) => leg.distanceBests.find((best) => best.distanceM === metres)?.bestSec;
const northAt = (metres) => 47 + metres / 111_195.08;

describe('cleaning', () => {
  it('sorts records and merges those of one second', () => {
    const records = {
      timeSec: [2, 0, 1, 1].map((second) => START + second),
      hr: [120, 100, 110, NaN],
      powerW: [5, 5, NaN, 7],
    };
    const { samples } = analyseLeg({ sport: 'bike', startSec: START, records });
    expect([[...samples.t], [...samples.hr], [...samples.powerW]]).toEqual([
      [0, 1, 2],
      [100, 110, 120],
      [5, 7, 5],
    ]);
  });

  it('takes heart rate 0, position 0,0 and power that is 0 throughout as absent', () => {
    const leg = analyse(seconds(200), { hr: (s) => (s < 50 ? 0 : 140), powerW: () => 0, lat: () => 0, lon: () => 0 });
    expect(leg).toMatchObject({ avgHr: 140, avgPowerW: null, curve: null, outline: null });
    expect(leg.secondsByBpm[0]).toBe(0);
  });

  it('fills a step of 30 s and takes one of 31 s as a pause', () => {
    expect(analyse([...seconds(101), ...seconds(101, 130)], { hr: () => 140 }).durationSec).toBe(230);
    expect(analyse([...seconds(101), ...seconds(101, 131)], { hr: () => 140 }).durationSec).toBe(200);
  });

  it('leaves out records made while the timer stood still', () => {
    const stops = [[START + 100, START + 200]];
    const leg = analyse(seconds(301), { hr: (s) => (s > 100 && s < 200 ? 60 : 150) }, { stops });
    expect(leg).toMatchObject({ durationSec: 200, elapsedSec: 300, avgHr: 150 });
  });

  it('drops a timestamp that is decades off, and keeps a start before a pause of weeks', () => {
    const stray = analyse([...seconds(601), 9e8], { powerW: () => 200 });
    expect(stray).toMatchObject({ elapsedSec: 600, notes: ['Dropped 1 record with an impossible time.'] });
    const paused = analyse([0, 1, ...seconds(601, 2e6)], { powerW: () => 200 }, { totals: { timerSec: 601 } });
    expect(paused).toMatchObject({
      startMs: START * 1000,
      durationSec: 601,
      activeSpans: [
        [0, 1],
        [2e6, 2e6 + 600],
      ],
    });
  });

  it('takes a point that is far off the route out of it', () => {
    const leg = analyse(seconds(601), { lat: (s) => northAt(3 * s + (s === 300 ? 5000 : 0)), lon: () => 8 });
    expect(Math.max(...leg.samples.lat)).toBeCloseTo(northAt(1800), 6);
  });

  it('sees no jump where a device repeats its distance and then catches up', () => {
    const leg = analyse(seconds(601), { distanceM: (s) => 20 * Math.floor(s / 5) }, { sport: 'run' });
    expect(leg).toMatchObject({ distanceM: 2400, notes: [] });
  });

  it('adds up a distance that runs on, slips back or starts again', () => {
    const distanceM = (s) => (s < 300 ? 5000 + 4 * s - (s === 100 ? 10 : 0) : 4 * (s - 300));
    expect(analyse(seconds(601), { distanceM }).distanceM).toBe(2396);
  });
});

describe('totals', () => {
  it('come from the device only where they are plausible', () => {
    const columns = { distanceM: (s) => 5 * s, altM: (s) => 100 + s / 10 };
    const written = { timerSec: 590, distanceM: 3100, ascentM: 70 };
    expect(analyse(seconds(601), columns, { totals: written })).toMatchObject({
      durationSec: 590,
      distanceM: 3100,
      elevGainM: 70,
    });
    const absurd = { timerSec: 600_000, elapsedSec: 4e6, distanceM: 3e6, ascentM: 65_000 };
    expect(analyse(seconds(601), columns, { totals: absurd })).toMatchObject({
      durationSec: 600,
      distanceM: 3000,
      elevGainM: 60,
    });
  });

  it('count no climb for noise under 3 m', () => {
    expect(analyse(seconds(601), { altM: (s) => 100 + 1.4 * Math.sin(s / 20) }).elevGainM).toBe(0);
  });

  it('use the device’s heart rate, without zones, where records cover under half', () => {
    const leg = analyse(seconds(601), { hr: (s) => (s < 100 ? 90 : NaN) }, { totals: { avgHr: 141, maxHr: 160 } });
    expect(leg).toMatchObject({ avgHr: 141, maxHr: 160, secondsByBpm: null });
  });
});

describe('records', () => {
  const steady = { distanceM: (s) => (s < 1700 ? 3 * s : NaN) };

  it('interpolate the window’s ends', () => {
    expect(bestSec(analyse(seconds(1801), steady, { sport: 'run' }), 5000)).toBe(1666.7);
  });

  it('count a pause inside the window', () => {
    const times = [...seconds(101), ...seconds(101, 400)];
    const leg = analyse(times, { distanceM: (s) => 2 * (s > 100 ? s - 300 : s) }, { sport: 'run' });
    expect(bestSec(leg, 400)).toBe(500);
  });

  it('are not set by a guessed sport, an e-bike, an alpine day, or open water under 1,500 m', () => {
    expect(analyse(seconds(1801), steady, { sport: null })).toMatchObject({
      sport: 'run',
      sportGuessed: true,
      distanceBests: [],
    });
    expect(analyse(seconds(1801), steady, {}, { ebike: true }).distanceBests).toEqual([]);
    expect(analyse(seconds(1801), steady, { sport: 'alpine' })).toMatchObject({ liftServed: true, distanceBests: [] });
    const swim = analyse(seconds(1801), { distanceM: (s) => s }, { sport: 'swim' });
    expect(swim.distanceBests.map((best) => best.distanceM)).toEqual([1500]);
  });
});

describe('for any ride', () => {
  const step = fc.oneof(
    { weight: 60, arbitrary: fc.constant(1) },
    { weight: 1, arbitrary: fc.integer({ min: 31, max: 200 }) },
  );
  const rides = fc
    .array(fc.record({ step, watts: fc.integer({ min: 1, max: 1500 }), metres: fc.integer({ min: 1, max: 20 }) }), {
      minLength: 60,
      maxLength: 300,
    })
    .map((rows) => {
      let [t, distanceM] = [0, 0];
      return rows.map((row, index) => ({ ...row, t: (t += index && row.step), distanceM: (distanceM += row.metres) }));
    });
  const analysed = (rows) =>
    analyse(
      rows.map((row) => row.t),
      {
        powerW: (_, row) => rows[row].watts,
        distanceM: (_, row) => rows[row].distanceM,
        hr: (_, row) => 100 + rows[row].metres,
      },
    );

  it('the curve is the best of all windows on the elapsed clock', () => {
    const property = fc.property(rides, (rows) => {
      const clock = new Array(rows.at(-1).t + 1).fill(0);
      for (const { t, watts } of rows) clock[t] = watts;
      const sums = clock.reduce((all, watts) => (all.push(all.at(-1) + watts), all), [0]);
      const { curve } = analysed(rows);
      const durations = CURVE_DURATIONS_SEC.filter((duration) => duration <= clock.length);
      expect(curve).toHaveLength(durations.length);
      durations.forEach((duration, index) => {
        const best = Math.max(...sums.slice(duration).map((sum, from) => sum - sums[from])) / duration;
        expect(Math.abs(curve[index] - best)).toBeLessThan(0.051);
      });
    });
    fc.assert(property, SEEDED);
  });

  it('no window between two rows beats the record', () => {
    const property = fc.property(rides, (rows) => {
      const windows = rows.flatMap((from) =>
        rows.filter((to) => to.distanceM - from.distanceM >= 400).map((to) => to.t - from.t),
      );
      fc.pre(windows.length > 0);
      const best = bestSec(analysed(rows), 400);
      expect(best).toBeLessThanOrEqual(windows.reduce((a, b) => Math.min(a, b)));
      expect(best).toBeGreaterThanOrEqual(400 / 20);
    });
    fc.assert(property, SEEDED);
  });

  it('the seconds at all heart rates add up to the duration, and the order of records does not matter', () => {
    const property = fc.property(rides, (rows) => {
      const leg = analysed(rows);
      expect(leg.secondsByBpm.reduce((a, b) => a + b)).toBe(leg.durationSec);
      expect(analysed(rows.toReversed())).toEqual(leg);
    });
    fc.assert(property, SEEDED);
  });
});
