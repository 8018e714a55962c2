import { expect, test } from 'vitest';
import { addRace } from '../../../test/races';
import { startTestServer } from '../../../test/server';
import { daysAgo, NOON, TODAY, trainee } from '../../../test/training';

const server = await startTestServer();
server.clock.moveTo(NOON);
const club = await server.newClub();

test('seven days of 100 give fitness 15.52, fatigue 66.01 and a flagged ramp, over any span', async () => {
  const athlete = await trainee(club);
  expect(await athlete.read('analytics')).toMatchObject({
    firstDay: null,
    today: { ctl: 0 },
    riskInDays: 28,
    ahead: [],
  });
  for (let ago = 0; ago < 7; ago++) await athlete.byHand(ago);
  for (const [span, length] of Object.entries({ '90d': 90, '6m': 183, '1y': 365, all: 90 })) {
    const analytics = await athlete.read(`analytics?span=${span}`);
    expect(analytics).toMatchObject({
      today: { date: TODAY, ctl: 15.52, atl: 66.01 },
      rampRate: 15.52,
      rampFlagged: true,
    });
    expect(analytics.days).toHaveLength(length);
  }
  await athlete.byHand(999);
  expect((await athlete.read('analytics?span=all')).days).toHaveLength(1000);
});

test('there is a risk from the 28th day on, while those days hold any load', async () => {
  const athlete = await trainee(club);
  const later = [await athlete.byHand(26), await athlete.byHand(6)];
  expect(await athlete.read('analytics')).toMatchObject({ injuryRisk: null, riskInDays: 1 });
  later.push(await athlete.byHand(27));
  expect(await athlete.read('analytics')).toMatchObject({ injuryRisk: 'elevated', loadRatio: 1.33, riskInDays: 0 });
  await athlete.byHand(28);
  for (const { id } of later) await athlete.delete(`/sessions/${id}`);
  expect(await athlete.read('analytics')).toMatchObject({ injuryRisk: null, riskInDays: 0 });
});

test('form ahead and on race day is the form that training the plan then gives', async () => {
  const [athlete, mate] = [await trainee(club, { name: 'Ann' }), await trainee(club, { name: 'Bo' })];
  const race = await addRace(club, {
    date: `${daysAgo(-10)}T09:00:00Z`,
    registrationCloses: `${daysAgo(-9)}T09:00:00Z`,
  });
  for (const entrant of [athlete, mate]) await entrant.post(`${race.path}/registrations`, { distance: 'Sprint' });
  const plan = {
    athleteId: athlete.id,
    sport: 'bike',
    title: 'Hour',
    durationMin: 60,
    targetType: 'power',
    targetValue: '250',
  };
  const plans = [];
  for (const ago of [1, 0, -2, -3])
    plans.push(await club.admin.post(`/clubs/${club.id}/planned-sessions`, { ...plan, date: daysAgo(ago) }));
  await athlete.put(`/planned-sessions/${plans[3].id}/skip`, {});

  const { ahead, today, races } = await athlete.read('analytics');
  expect(today.tss).toBe(0);
  expect(races).toMatchObject([{ competitionId: race.id, day: daysAgo(-10) }]);
  expect(ahead.map(({ tss }) => tss)).toEqual([100, 0, 100, ...Array(8).fill(0)]);
  const { date, ctl, atl, tsb } = ahead.at(-1);
  const onRaceDay = { name: 'Ann', date, ctl, atl, tsb, plannedUntil: daysAgo(-2) };
  expect(await athlete.list(`${race.path}/form`)).toMatchObject([onRaceDay]);
  expect(await club.admin.list(`${race.path}/form`)).toMatchObject([
    onRaceDay,
    { name: 'Bo', ctl: 0, plannedUntil: null },
  ]);

  await athlete.byHand(0, { sport: 'bike' });
  expect((await athlete.read('analytics')).ahead).toMatchObject(ahead.map((day) => ({ tss: day.tss, ctl: day.ctl })));
  await athlete.byHand(-2, { sport: 'bike' });
  server.clock.moveTo(`${date}T12:00:00Z`);
  expect((await athlete.read('analytics')).today).toMatchObject({ date, ctl, atl, tsb });
  expect(await athlete.list(`${race.path}/form`)).toEqual([]);
  server.clock.moveTo(NOON);
});

test('volume adds up by sport in weeks from Monday, with time in zones', async () => {
  const athlete = await trainee(club);
  for (const ago of [10, 3, 2, 0]) await athlete.byHand(ago, { distanceM: 10_000 });
  await athlete.upload(1, { hr: 114, powerW: 250, durationSec: 360 });
  expect(await athlete.read('volume?weeks=2')).toEqual({
    mondays: [daysAgo(9), daysAgo(2)],
    totals: [
      { monday: daysAgo(9), sport: 'run', durationSec: 3600, distanceM: 10_000, tss: 100, zoneSec: [0, 0, 0, 0, 0] },
      { monday: daysAgo(2), sport: 'bike', durationSec: 360, distanceM: 2880, tss: 10, zoneSec: [0, 360, 0, 0, 0] },
      { monday: daysAgo(2), sport: 'run', durationSec: 7200, distanceM: 20_000, tss: 200, zoneSec: [0, 0, 0, 0, 0] },
    ],
  });
});
