import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/server';
import { daysAgo, NOON, trainee } from '../../../test/training';

const server = await startTestServer();
server.clock.moveTo(NOON);
const club = await server.newClub();

const [BLOCK_SEC, OLDEST] = [30, 60];
const ago = fc.integer({ min: 0, max: OLDEST });
const sport = fc.constantFrom('bike', 'mtb', 'run');
const blocks = fc.array(fc.integer({ min: 50, max: 600 }), { minLength: 3, maxLength: 10 });
const upload = fc.record({ ago, sport, blocks, speedMps: fc.integer({ min: 3, max: 9 }) });
const step = fc.oneof(
  { weight: 3, arbitrary: fc.record({ upload }) },
  {
    weight: 2,
    arbitrary: fc.record({
      pick: fc.nat(),
      change: fc.oneof(fc.record({ ago }), fc.record({ sport }), fc.record({ excluded: fc.boolean() })),
    }),
  },
  { weight: 1, arbitrary: fc.record({ pick: fc.nat() }) },
);

const sum = (values) => values.reduce((total, value) => total + value, 0);
const windows = (values, size) => values.slice(size - 1).map((_, from) => sum(values.slice(from, from + size)) / size);

/** Each session starts in a quarter of an hour of its own, so that none is another's duplicate. */
async function act(athlete, sessions, { upload: given, pick, change }, turn) {
  if (given) {
    const durationSec = given.blocks.length * BLOCK_SEC;
    // A file has a record at its first second and at its last.
    const watts = [...given.blocks.flatMap((value) => Array(BLOCK_SEC).fill(value)), given.blocks.at(-1)];
    const start = new Date(Date.parse(daysAgo(given.ago)) + turn * 900_000).toISOString();
    const powerW = (second) => watts[second];
    const { id } = await athlete.upload(given.ago, { ...given, start, durationSec, hr: 120, powerW });
    return [...sessions, { ...given, id, watts, durationSec }];
  }
  const session = sessions[pick % sessions.length];
  if (!session) return sessions;
  const [path, others] = [`/sessions/${session.id}`, sessions.filter((each) => each !== session)];
  if (!change) await athlete.delete(path);
  else if ('excluded' in change) await athlete.put(`${path}/power`, { ...change });
  else await athlete.patch(path, 'ago' in change ? { date: daysAgo(change.ago) } : { ...change });
  return change ? [...others, { ...session, ...change }] : others;
}

async function checkCurve(athlete, query, sessions) {
  const { items } = await athlete.read(`power-curve?${query}`);
  const counted = sessions.filter((session) => !session.excluded);
  expect(items.at(-1)?.durationSec ?? 0).toBe(Math.max(0, ...counted.map((each) => each.durationSec)));
  for (const { durationSec, watts, sessionId } of items) {
    const bests = new Map(
      counted
        .filter((each) => each.durationSec >= durationSec)
        .map((each) => [each.id, Math.max(...windows(each.watts, durationSec))]),
    );
    for (const best of [Math.max(...bests.values()), bests.get(sessionId)])
      expect(Math.abs(watts - best)).toBeLessThan(0.11);
  }
}

async function checkRecords(athlete, kind, sessions) {
  const { items } = await athlete.read(`records?sport=${kind}`);
  const expected = [400, 1000].flatMap((distanceM) => {
    const reaching = sessions.filter((each) => each.sport === kind && each.speedMps * each.durationSec >= distanceM);
    const times = reaching.map(({ speedMps }) => distanceM / speedMps).sort((a, b) => a - b);
    const top = times.slice(0, 3).map((seconds) => ({ bestSec: expect.closeTo(seconds, 0.9) }));
    return top.length > 0 ? [{ distanceM, top }] : [];
  });
  expect(items).toMatchObject(expected);
}

function loadOf({ sport: kind, excluded, watts, durationSec }) {
  const normalized = (sum(windows(watts, 30).map((mean) => mean ** 4)) / (watts.length - 29)) ** 0.25;
  return (durationSec / 36) * (kind === 'run' || excluded ? (120 - 50) / (190 - 50) : (normalized / 250) ** 2);
}

async function checkForm(athlete, sessions) {
  const { days } = await athlete.read('analytics');
  for (let back = OLDEST, ctl = 0, atl = 0; back >= 0; back--) {
    const [tss, tsb] = [sum(sessions.filter((session) => session.ago === back).map(loadOf)), ctl - atl];
    [ctl, atl] = [ctl + (tss - ctl) / 42, atl + (tss - atl) / 7];
    const near = Object.entries({ tss, ctl, atl, tsb }).map(([name, value]) => [name, expect.closeTo(value, 1)]);
    expect(days.at(-1 - back)).toEqual({ date: daysAgo(back), ...Object.fromEntries(near) });
  }
}

test('curve, records and form match brute force after any order of upload, edit and delete', { timeout: 120_000 }, () =>
  fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 8, maxLength: 16 }), async (steps) => {
      const athlete = await trainee(club);
      let sessions = [];
      for (const [turn, each] of steps.entries()) sessions = await act(athlete, sessions, each, turn);
      const rides = sessions.filter((session) => session.sport !== 'run');
      await checkCurve(athlete, 'period=all', rides);
      await checkCurve(
        athlete,
        'period=42d',
        rides.filter((ride) => ride.ago < 42),
      );
      await checkCurve(
        athlete,
        'kind=run',
        sessions.filter((session) => session.sport === 'run'),
      );
      for (const kind of ['bike', 'mtb', 'run']) await checkRecords(athlete, kind, sessions);
      await checkForm(athlete, sessions);
    }),
    { seed: 4, numRuns: 10, endOnFailure: true },
  ),
);
