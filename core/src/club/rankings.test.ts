import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ageGroupOn } from './age-groups';
import { groupsOn, groupTable } from './group-table';
import {
  byValue,
  comparableUntil,
  METRICS,
  partsAsShown,
  periodBefore,
  periodOf,
  rivalOf,
  stepsOf,
  sumOf,
} from './rankings';

const tableOf = (metric, values) =>
  byValue(
    metric,
    values.map((value) => ({ value })),
  );
const placesOf = (metric, values) => tableOf(metric, values).map((row) => row.place);

test('values that read alike share a place, and the next place is skipped', () => {
  expect(placesOf('distance', [10_004, 9995, 9994])).toEqual([1, 1, 3]);
  expect(placesOf('hours', [3629 / 3600, 3570 / 3600, 3569 / 3600])).toEqual([1, 1, 3]);
  expect(placesOf('load', [50.49, 49.5, 49.49, 0, 0])).toEqual([1, 1, 3, 4, 4]);
});

test('the rival is the next better place, and for a leader the next one down', () => {
  const table = tableOf('load', [90, 90, 70, 52]);
  expect(table.map((row) => rivalOf('load', table, row))).toEqual([
    { place: 3, gap: 20 },
    { place: 3, gap: 20 },
    { place: 1, gap: 20 },
    { place: 3, gap: 18 },
  ]);
});

test('the parts as shown add up to the total as shown, and each stays within a step', () => {
  const amounts = fc.array(fc.nat(40_000), { maxLength: 40 });
  fc.assert(
    fc.property(fc.constantFrom(...METRICS), amounts, (metric, stored) => {
      const values = stored.map((amount) => amount / ({ hours: 3600, load: 100 }[metric] ?? 1));
      const steps = partsAsShown(metric, values).map((part) => stepsOf(metric, part));
      expect(sumOf(steps)).toBe(stepsOf(metric, sumOf(values)));
      values.forEach((value, index) => {
        expect(Math.abs(steps[index] - stepsOf(metric, value))).toBeLessThanOrEqual(value === 0 ? 0 : 1);
      });
    }),
    { seed: 6, numRuns: 500 },
  );
});

test.each([
  ['week', '2027-01-06', '2027-01-06', '2026-12-30'],
  ['week', '2026-12-30', '2027-01-06', '2026-12-27'],
  ['month', '2027-03-30', '2027-03-30', '2027-02-28'],
  ['month', '2027-02-01', '2027-03-05', '2027-01-31'],
])('the %s of %s, seen on %s, is held against the one before up to %s', (period, day, today, until) => {
  const range = periodOf(period, day);
  expect(comparableUntil(range, periodBefore(period, range), today)).toBe(until);
});

test('an age group goes by the age reached that year', () => {
  expect([2010, 2009, 1998, 1997, 1967].map((year) => ageGroupOn(year, '2027-01-01'))).toEqual([
    'u18',
    '18-29',
    '18-29',
    '30-39',
    '60plus',
  ]);
});

test('the first groups cover earlier time, a move leaves the past alone, and a slip undone the same day is no stay', () => {
  const stays = [
    { groupId: 'slip', joinedOn: '2027-01-01', leftOn: '2027-01-01' },
    { groupId: 'a', joinedOn: '2027-02-01', leftOn: '2027-03-01' },
    { groupId: 'b', joinedOn: '2027-03-01', leftOn: null },
  ];
  expect(['2026-06-01', '2027-02-28', '2027-03-01'].map((day) => groupsOn(stays, day))).toEqual([['a'], ['a'], ['b']]);
});

test('a small group can win per member and by share active', () => {
  const groups = ['big', 'small', 'empty'].map((id) => ({ id, name: id }));
  const athletes = [...[5, 5, 5, 0].map((value) => ['big', value]), ['small', 6]].map(([id, value]) => ({
    groupIds: [id],
    value,
    sessions: value,
  }));
  const order = (by) => groupTable('hours', by, groups, athletes).map((group) => group.name);
  expect([order('total'), order('perMember'), order('activePercent')]).toEqual([
    ['big', 'small'],
    ['small', 'big'],
    ['small', 'big'],
  ]);
});
