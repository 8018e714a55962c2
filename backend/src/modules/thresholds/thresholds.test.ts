import { expect, test } from 'vitest';
import { noticesOf } from '../../../test/races';
import { startTestServer } from '../../../test/server';
import { daysAgo, NOON, TODAY, trainee } from '../../../test/training';

const server = await startTestServer();
server.clock.moveTo(NOON);
const club = await server.newClub();

const pathOf = (athlete) => `/athletes/${athlete.id}/thresholds`;
const ftpHistory = async (athlete) => (await athlete.list(pathOf(athlete))).filter(({ kind }) => kind === 'ftpW');
const loads = async (athlete) => (await athlete.list(`/athletes/${athlete.id}/sessions`)).map(({ tss }) => tss);

test('a higher FTP as of ten days ago rescores only the later ride, and removing it undoes that', async () => {
  const athlete = await trainee(club);
  for (const ago of [11, 10]) await athlete.upload(ago, { powerW: 250 });
  await athlete.post(pathOf(athlete), { ftpW: 300, effectiveFrom: daysAgo(10) });
  expect(await loads(athlete)).toEqual([69.44, 100]);
  expect((await athlete.read('analytics')).days.slice(-12, -10)).toMatchObject([{ tss: 100 }, { tss: 69.44 }]);

  await athlete.delete(`${pathOf(athlete)}/ftpW/${daysAgo(10)}`);
  expect(await loads(athlete)).toEqual([100, 100]);
  expect(await athlete.status('DELETE', `${pathOf(athlete)}/ftpW/1900-01-01`)).toBe(409);
});

test('a change holds from today, and a second one on that day corrects it', async () => {
  server.clock.moveTo(`${daysAgo(5)}T12:00:00Z`);
  const athlete = await trainee(club, { ftpW: 520 });
  await athlete.post(pathOf(athlete), { ftpW: 250 });
  server.clock.moveTo(NOON);
  for (const ago of [1, 0]) await athlete.upload(ago, { powerW: 250 });
  for (const ftpW of [390, 300]) await athlete.patch('/me', { ftpW });
  expect(await ftpHistory(athlete)).toMatchObject([{ effectiveFrom: TODAY, value: 300 }, { value: 250 }]);
  expect(await loads(athlete)).toEqual([69.44, 100]);
});

test('a coach’s test result carries their name, and the athlete hears of it once', async () => {
  const [athlete, coach] = [await trainee(club), await club.join({ role: 'coach' })];
  for (let time = 0; time < 2; time++) await coach.post(pathOf(athlete), { ftpW: 270, effectiveFrom: daysAgo(2) });
  expect(await ftpHistory(athlete)).toMatchObject([{ value: 270, enteredByName: coach.name }, { enteredByName: null }]);
  expect(await noticesOf(athlete)).toEqual([`${coach.name} updated your thresholds`]);
  expect(await athlete.get('/me')).toMatchObject({ ftpW: 270 });
  for (const other of [await club.join(), (await server.newClub()).admin])
    expect([403, 404]).toContain(await other.status('POST', pathOf(athlete), { ftpW: 100 }));
});

test('zones and heart-rate load follow max HR from its date on', async () => {
  const athlete = await trainee(club);
  for (const ago of [4, 2]) await athlete.upload(ago, { sport: 'run', hr: 171, durationSec: 600 });
  await athlete.post(pathOf(athlete), { maxHr: 200, effectiveFrom: daysAgo(3) });
  expect(await athlete.list(`/athletes/${athlete.id}/sessions`)).toMatchObject([
    { zoneSec: [0, 0, 0, 600, 0], tss: 13.44 },
    { zoneSec: [0, 0, 0, 0, 600], tss: 14.4 },
  ]);
});

test('a future date is refused, as is a resting rate that reaches max HR on any day', async () => {
  const athlete = await trainee(club);
  await athlete.post(pathOf(athlete), { maxHr: 120, effectiveFrom: daysAgo(1) });
  const before = await athlete.list(pathOf(athlete));
  for (const body of [
    { ftpW: 300, effectiveFrom: daysAgo(-1) },
    { restingHr: 120, effectiveFrom: daysAgo(9) },
  ])
    expect(await athlete.status('POST', pathOf(athlete), body)).toBeGreaterThanOrEqual(400);
  expect(await athlete.list(pathOf(athlete))).toEqual(before);
});
