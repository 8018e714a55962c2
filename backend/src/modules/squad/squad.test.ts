import { addDays } from '@club/core/calendar/days';
import pg from 'pg';
import { expect, test, vi } from 'vitest';
import { startTestServer } from '../../../test/server';

const TODAY = '2027-03-11';
const server = await startTestServer();
server.clock.moveTo(`${TODAY}T12:00:00Z`);
const club = await server.newClub();
const [group, path] = [await club.newGroup(), `/clubs/${club.id}/squad`];

const ride = (user, daysAgo, minutes = 60) =>
  user.post('/sessions', {
    clubId: club.id,
    sport: 'bike',
    startAt: `${addDays(TODAY, -daysAgo)}T06:00:00Z`,
    durationSec: minutes * 60,
    distanceM: 30_000,
    avgHr: 134,
  });
const plan = (user, daysAgo) =>
  club.admin.post(`/clubs/${club.id}/planned-sessions`, {
    athleteId: user.id,
    date: addDays(TODAY, -daysAgo),
    sport: 'bike',
    title: 'Ride',
    durationMin: 60,
    targetType: 'none',
    targetValue: '',
    notes: '',
  });

const steady = await club.join({ name: 'Anna Steady', groupIds: [group.id], shareHealthWithCoaches: true });
const silent = await club.join({ name: 'Bo Silent', groupIds: [group.id] });
const [newcomer, keen] = [await club.join({ name: 'Cy New' }), await club.join({ name: 'Di Keen' })];
for (let daysAgo = 30; daysAgo >= 0; daysAgo -= 3) await ride(steady, daysAgo, 55);
for (const daysAgo of [10, 9, -5]) await ride(silent, daysAgo);
for (const daysAgo of [30, 3, 2, 1]) await ride(keen, daysAgo, 240);
for (const [user, daysAgo] of [
  [steady, 3],
  [steady, -1],
  [keen, 1],
  [silent, 2],
  [silent, 8],
])
  await plan(user, daysAgo);
const race = await club.admin.post(`/clubs/${club.id}/competitions`, {
  name: 'Lake Sprint',
  date: '2027-05-09T07:00:00Z',
  place: 'Lake',
  sport: 'triathlon',
  distances: ['Sprint'],
  registrationCloses: '2027-05-01T00:00:00Z',
});
await steady.post(`/competitions/${race.id}/registrations`, { distance: 'Sprint' });

test('those who need attention come first, with the reason, and silence is not called freshness', async () => {
  expect(await club.admin.get(path)).toMatchObject({
    week: { from: '2027-03-08', to: '2027-03-14' },
    athletes: [
      { userId: keen.id, level: 'act', reasons: expect.arrayContaining(['High injury risk']), week: { partly: 1 } },
      { userId: silent.id, load: null, reasons: ['No session for 9 days', 'Missed 1 session this week'] },
      { userId: newcomer.id, reasons: ['No sessions yet'], sharesHealth: false },
      {
        userId: steady.id,
        level: 'fine',
        daysSinceSession: 0,
        week: { onTarget: 1, planned: 1, missed: 0 },
        nextRace: { name: 'Lake Sprint', day: '2027-05-09' },
        sharesHealth: true,
      },
    ],
  });
});

test('the figures are those of the athlete’s own analytics', async () => {
  const { today, rampRate, rampFlagged, injuryRisk } = await keen.get(`/athletes/${keen.id}/analytics`);
  expect((await club.admin.get(path)).athletes[0].load).toEqual({ form: today.tsb, rampRate, rampFlagged, injuryRisk });
});

test('a group shows its members, in as many queries as one of any other size', async () => {
  const alone = await club.newGroup('Alone');
  await club.admin.patch(`/clubs/${club.id}/members/${keen.id}`, { groupIds: [alone.id] });
  // The change of group wakes a job, whose queries must not be counted.
  await server.services.jobs.stop();
  async function boardOf({ id }) {
    const query = vi.spyOn(pg.Client.prototype, 'query');
    const { athletes } = await club.admin.get(`${path}?groupId=${id}`);
    const queries = query.mock.calls.length;
    query.mockRestore();
    return { names: athletes.map(({ name }) => name), queries };
  }
  const one = await boardOf(alone);
  expect(one.queries).toBeGreaterThan(5);
  expect(await boardOf(group)).toEqual({ names: ['Bo Silent', 'Anna Steady'], queries: one.queries });
});

test('only those who coach in this club see it', async () => {
  const other = await server.newClub();
  const viewers = [await club.join({ role: 'coach' }), steady, await club.join({ role: 'admin' }), other.admin];
  expect(await Promise.all(viewers.map((viewer) => viewer.status('GET', path)))).toEqual([200, 403, 403, 403]);
  expect(await other.admin.status('GET', `/clubs/${other.id}/squad?groupId=${group.id}`)).toBe(403);
  expect((await other.admin.get(`/clubs/${other.id}/squad`)).athletes).toEqual([]);
});
