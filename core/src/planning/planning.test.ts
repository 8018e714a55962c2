import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { effortFor, freeStart } from './as-planned';
import { parseLength, writeLength } from './lengths';
import { outcomeOf, pairUp } from './outcome';
import { NO_GAUGE, parseTarget, writeTarget } from './targets';
import { totalsBySport } from './totals';
import { estimate } from './workout';

const SEEDED = { seed: 8, numRuns: 300 };
const GAUGE = { maxHr: 190, restingHr: 50, ftpW: 250, thresholdPaceSecPerKm: 270, swimThresholdSecPer100m: 100 };
const step = (length, target) => ({ kind: 'work', ...parseLength(length), target });
const workout = (fields) => ({
  sport: 'bike',
  durationMin: null,
  distanceM: null,
  targetType: 'none',
  targetValue: '',
  blocks: [],
  ...fields,
});

describe('targets', () => {
  it.each([
    ['Z2', 'bike', 'Z2 · 114–132 bpm'],
    ['zone 4 - 5', 'run', 'Z4–Z5 · 152–190 bpm'],
    ['90% FTP', 'bike', '90% FTP · 225 W'],
    ['88-94 %', 'mtb', '88–94% FTP · 220–235 W'],
    ['220W', 'bike', '220 W'],
    ['90%', 'run', '90% pace · 5:00 /km'],
    ['100%', 'swim', '100% pace · 1:40 /100 m'],
    ['4:45–4:30 min/km', 'run', '4:30–4:45 /km'],
    ['90% FTP', 'run', '90% FTP'],
  ])('shows %s for %s as %s', (typed, sport, shown) => {
    expect(writeTarget(parseTarget(typed, sport), sport, GAUGE)).toBe(shown);
  });

  it('stays as written for an athlete without the threshold', () => {
    expect(writeTarget(parseTarget('90%', 'bike'), 'bike', NO_GAUGE)).toBe('90% FTP');
  });

  it.each(['', 'Z6', 'Z2.5', '200', '0%', 'hard', '4:30-95%', '4:75', '1:45/100m'])(
    'cannot read "%s" for a run',
    (typed) => {
      expect(parseTarget(typed, 'run')).toBeNull();
    },
  );
});

describe('estimates', () => {
  it('gives an hour at FTP a load of 100', () => {
    const hour = workout({ durationMin: 60, targetType: 'power', targetValue: '100%' });
    expect(estimate(hour, GAUGE)).toEqual({ durationMin: 60, plannedLoad: 100 });
  });

  it('scores a run in a zone as the heart-rate formula will', () => {
    const hour = workout({ sport: 'run', durationMin: 60, targetType: 'hrZone', targetValue: 'Z2' });
    expect(estimate(hour, GAUGE).plannedLoad).toBe(Math.round(((0.65 * 190 - 50) / 140) * 100));
  });

  it('adds up repeats, and times a distance by the athlete’s pace', () => {
    const ride = [
      { repeat: 1, steps: [step('15 min', '60%')] },
      { repeat: 5, steps: [step('3 min', '110%'), step('2 min', '50%')] },
    ];
    expect(estimate(workout({ blocks: ride }), GAUGE)).toEqual({ durationMin: 40, plannedLoad: 43 });
    const swim = workout({ sport: 'swim', blocks: [{ repeat: 12, steps: [step('100 m', '100%')] }] });
    expect(estimate(swim, GAUGE).durationMin).toBe(20);
    expect(estimate(swim, { ...GAUGE, swimThresholdSecPer100m: 120 }).durationMin).toBe(24);
  });

  it('never gives a harder session less load', () => {
    const percent = fc.integer({ min: 40, max: 200 });
    const load = (sport, value) =>
      estimate(workout({ sport, blocks: [{ repeat: 1, steps: [step('1 h', `${value}%`)] }] }), GAUGE).plannedLoad;
    fc.assert(
      fc.property(fc.constantFrom('bike', 'run', 'swim', 'ski'), percent, percent, (sport, a, b) => {
        expect(load(sport, Math.max(a, b))).toBeGreaterThanOrEqual(load(sport, Math.min(a, b)));
      }),
      SEEDED,
    );
  });

  it('reads back every length that it writes', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 86_400 }), fc.boolean(), (amount, timed) => {
        const length = { durationSec: timed ? amount : null, distanceM: timed ? null : amount };
        expect(parseLength(writeLength(length))).toEqual(length);
      }),
      SEEDED,
    );
  });
});

describe('outcomes', () => {
  const plan = { date: '2027-03-02', durationMin: 100 };
  const on = (today, doneSec = null, excused = false) => outcomeOf(plan, { today, doneSec, excused });

  it('is on target from 80 to 120%', () => {
    expect([79, 80, 120, 121].map((minutes) => on('2027-03-02', minutes * 60).compliance)).toEqual([
      'partly',
      'onTarget',
      'onTarget',
      'partly',
    ]);
  });

  it('is missed only once the day is over, and never when excused', () => {
    expect([on('2027-03-02'), on('2027-03-03'), on('2027-03-03', null, true)].map(({ status }) => status)).toEqual([
      'planned',
      'missed',
      'skipped',
    ]);
  });

  it('pairs each plan and session at most once, within a sport, and leaves no possible pair open', () => {
    const items = (prefix) =>
      fc
        .array(fc.record({ sport: fc.constantFrom('run', 'swim'), durationSec: fc.nat(9000) }), { maxLength: 5 })
        .map((all) => all.map((item, index) => ({ ...item, id: prefix + index })));
    fc.assert(
      fc.property(items('plan'), items('session'), (plans, sessions) => {
        const pairs = pairUp(plans, sessions);
        expect(new Set(pairs.values()).size).toBe(pairs.size);
        for (const sport of ['run', 'swim']) {
          const of = (all) => all.filter((item) => item.sport === sport);
          const paired = of(plans).flatMap(({ id }) => pairs.get(id) ?? []);
          expect(of(paired)).toHaveLength(Math.min(of(plans).length, of(sessions).length));
        }
      }),
      SEEDED,
    );
  });

  it('counts a session under the sport of its plan', () => {
    const plans = [{ sport: 'bike', durationMin: 60, plannedLoad: 50, completedSessionId: 'a' }];
    const sessions = [
      { id: 'a', sport: 'mtb', durationSec: 3000, tss: 45 },
      { id: 'b', sport: 'run', durationSec: 600, tss: 9 },
    ];
    expect(totalsBySport(plans, sessions)).toEqual([
      { sport: 'bike', plannedSec: 3600, plannedLoad: 50, doneSec: 3000, doneLoad: 45 },
      { sport: 'run', plannedSec: 0, plannedLoad: 0, doneSec: 600, doneLoad: 9 },
    ]);
  });
});

describe('done as planned', () => {
  it('rates the effort so that the load comes near the planned one', () => {
    expect(effortFor({ plannedLoad: 78, durationMin: 90 })).toBe(5);
  });

  it('finds a start that overlaps no other session of the day', () => {
    const slot = fc.record({ startMin: fc.nat(1200), durationMin: fc.integer({ min: 10, max: 120 }) });
    fc.assert(
      fc.property(slot, fc.array(slot, { maxLength: 4 }), (wish, taken) => {
        const start = freeStart(wish, taken);
        expect(
          taken.filter(
            (other) => start < other.startMin + other.durationMin && other.startMin < start + wish.durationMin,
          ),
        ).toEqual([]);
      }),
      SEEDED,
    );
  });
});
