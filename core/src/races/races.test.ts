import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compared } from './history';
import { countdownOf, distanceKey, minutesUntil } from './races';

const race = (fields) => ({
  ...{ competitionId: 'id', name: 'Race', day: '2026-01-01', sport: 'run', distance: '10 km', status: 'finished' },
  ...{ finishSec: null, place: null, fieldSize: null, splits: [], ...fields },
});
const changes = (results) => compared(results.map(race)).map((result) => result.trend?.change ?? null);

test('a countdown adds up to the time left, and is gone from the start on', () => {
  const start = '2027-06-13T07:00:00Z';
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2e9 }), (leftMs) => {
      const { days, hours, minutes } = countdownOf(minutesUntil(start, Date.parse(start) - leftMs));
      expect((days * 24 + hours) * 60 + minutes).toBe(Math.ceil(leftMs / 60_000));
      expect(hours < 24 && minutes < 60).toBe(true);
      expect(minutesUntil(start, Date.parse(start) + leftMs - 1)).toBeNull();
    }),
    { seed: 7 },
  );
});

test('spellings of one distance match, and other distances do not', () => {
  expect(new Set(['10 km', '10KM', '10k', '10,0 km', '10,000 m'].map(distanceKey)).size).toBe(1);
  expect(new Set(['1.5 km', '15 km', '100 m free', '100 m back', 'Sprint'].map(distanceKey)).size).toBe(5);
});

test('times compare only over the same sport and distance, and skip a DNF', () => {
  const results = [
    { finishSec: 2500 },
    { finishSec: 1200, distance: '5 km' },
    { finishSec: 900, sport: 'bike' },
    { status: 'dnf' },
    { finishSec: 2450, distance: '10K' },
  ];
  expect(changes(results)).toEqual([null, null, null, null, -50]);
});

test('where courses differ, the place within the field is compared, and splits only within one race', () => {
  const enduro = (name, finishSec, place, fieldSize) => ({
    sport: 'enduro',
    name,
    finishSec,
    place,
    fieldSize,
    splits: [{ name: 'Stage 1', sec: finishSec }],
  });
  const results = [
    enduro('Forest 2025', 900, 10, 50),
    enduro('Peak', 800, 1, null),
    enduro('Forest 2026', 1500, 20, 200),
  ];
  expect(changes(results)).toEqual([null, null, -10]);
  expect(compared(results.map(race)).map((result) => result.splits[0].previousSec)).toEqual([null, null, 900]);
});

test('a series has one best, the first of its fastest, and its trends add up to last minus first', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 2400, max: 2420 }), { minLength: 1 }), (times) => {
      const results = compared(times.map((finishSec) => race({ finishSec })));
      expect(results.flatMap((result, index) => (result.personalBest ? [index] : []))).toEqual([
        times.indexOf(Math.min(...times)),
      ]);
      expect(results.reduce((sum, result) => sum + (result.trend?.change ?? 0), 0)).toBe(times.at(-1) - times[0]);
    }),
    { seed: 7 },
  );
});
