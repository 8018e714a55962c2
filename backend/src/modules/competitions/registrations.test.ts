import { beforeEach, expect, test } from 'vitest';
import { addRace, NOW, RACE } from '../../../test/races';
import { startTestServer } from '../../../test/server';

const server = await startTestServer();
beforeEach(() => server.clock.moveTo(NOW));

async function setUp() {
  const club = await server.newClub();
  const { path } = await addRace(club);
  return { club, path, athlete: await club.join(), list: `${path}/registrations`, mine: `${path}/registrations/me` };
}

// The taps truly overlap only with TEST_DATABASE_URL: the embedded database has one connection.
test('thirty simultaneous taps register once, also after cancelling', async () => {
  const { athlete, list, mine } = await setUp();
  for (let round = 0; round < 3; round++) {
    const taps = Array.from({ length: 30 }, (_, tap) =>
      athlete.send('POST', list, { distance: RACE.distances[tap % 2] }),
    );
    const answers = await Promise.all(taps);
    const accepted = answers.filter((answer) => answer.status === 200);
    expect([accepted.length, answers.filter((answer) => answer.status === 409).length]).toEqual([1, 29]);
    expect(await athlete.list(list)).toMatchObject([{ userId: athlete.id, distance: accepted[0].body.distance }]);
    expect(await athlete.delete(mine)).toMatchObject({ status: 'cancelled' });
  }
});

test('distance and cancelling end at closing time; the goal and target do not', async () => {
  const { club, athlete, list, mine } = await setUp();
  expect(await athlete.status('DELETE', mine)).toBe(404);
  expect(await athlete.status('POST', list, { distance: 'Ironman' })).toBe(400);
  expect(await athlete.post(list, { distance: 'sprint' })).toMatchObject({ status: 'registered', distance: 'Sprint' });
  await athlete.patch(mine, { goal: true, targetSec: 4200 });
  expect(await athlete.patch(mine, { distance: 'Olympic' })).toMatchObject({ goal: true, targetSec: null });

  server.clock.moveTo(RACE.registrationCloses);
  const late = await club.admin.send('POST', list, { distance: 'Sprint' });
  expect([late.status, late.body.error.message]).toEqual([409, 'Registration for this race has closed']);
  expect([await athlete.status('DELETE', mine), await athlete.status('PATCH', mine, { distance: 'Sprint' })]).toEqual([
    409, 409,
  ]);
  expect(await athlete.patch(mine, { targetSec: 9000 })).toMatchObject({ distance: 'Olympic', targetSec: 9000 });
});

test('the start list holds current members only, without their goals', async () => {
  const { club, path, athlete, list, mine } = await setUp();
  const [leaver, deleted] = [await club.join(), await club.join()];
  for (const user of [athlete, leaver, deleted]) await user.post(list, { distance: 'Sprint' });
  await athlete.patch(mine, { targetSec: 4200 });
  await leaver.delete(`/clubs/${club.id}/members/${leaver.id}`);
  await deleted.delete('/me');
  expect(await club.admin.list(list)).toEqual([
    { userId: athlete.id, name: athlete.name, distance: 'Sprint', registeredAt: expect.any(String) },
  ]);
  expect(await club.admin.get(path)).toMatchObject({ entrantCount: 1, registration: null });
  expect(await leaver.list(`/athletes/${leaver.id}/starts`)).toEqual([]);
});

test('a coach sees an athlete’s starts in their own club only', async () => {
  const [{ club, athlete, list }, other] = [await setUp(), await server.newClub()];
  await athlete.post('/clubs/join', { inviteCode: other.inviteCode });
  await athlete.post(list, { distance: 'Sprint' });
  await athlete.post(`${(await addRace(other)).path}/registrations`, { distance: 'Sprint' });
  const starts = `/athletes/${athlete.id}/starts`;
  expect(await athlete.list(starts)).toHaveLength(2);
  expect(await athlete.list(`${starts}?to=2027-06-12`)).toEqual([]);
  expect(await club.admin.list(starts)).toMatchObject([{ clubId: club.id }]);
});

test('the export is by distance, and a name stays text', async () => {
  const { club, path, list } = await setUp();
  await (await club.join({ name: '=1+1' })).post(list, { distance: 'Olympic' });
  await (await club.join({ name: 'Zoë, Z' })).post(list, { distance: 'Sprint' });
  expect((await club.admin.get(`${path}/start-list.csv`)).trim().split('\r\n')).toEqual([
    'Name,Birth year,Sex,Club,Distance,Registered',
    '"Zoë, Z",1990,F,Test club,Sprint,2027-03-01 12:00',
    `"'=1+1",1990,F,Test club,Olympic,2027-03-01 12:00`,
  ]);
});
