import { describe, expect, test } from 'vitest';
import { startTestServer } from '../../../test/server';
import { daysAgo, NOON, trainee } from '../../../test/training';

const server = await startTestServer();
server.clock.moveTo(NOON);
const club = await server.newClub();

const steady = (powerW, more = {}) => ({ powerW, durationSec: 300, ...more });
/** Ten easy minutes on either side of the effort. */
const effort = (watts, seconds) => ({
  durationSec: seconds + 1200,
  powerW: (second) => (second >= 600 && second < 600 + seconds ? watts : 120),
});
const fiveMinutes = async (athlete, query = '') =>
  (await athlete.read(`power-curve?${query}`)).items.find((best) => best.durationSec === 300);

describe('the power curve', () => {
  test('critical power needs a short and a long effort, and its FTP is offered but not applied', async () => {
    const athlete = await trainee(club);
    await athlete.upload(3, effort(330, 300));
    expect(await athlete.read('power-curve')).toMatchObject({ criticalPower: null });
    expect(await athlete.read('ftp-advice')).toEqual({ ftpW: 250, offer: null });

    await athlete.upload(2, effort(280, 1200));
    expect(await athlete.read('power-curve')).toMatchObject({ criticalPower: { cpW: 263.3, wPrimeKj: 20 } });
    expect(await athlete.read('ftp-advice')).toEqual({ ftpW: 250, offer: { ftpW: 266, basis: 'twentyMinutes' } });
    await athlete.patch('/me', { ftpW: 266 });
    expect(await athlete.read('ftp-advice')).toEqual({ ftpW: 266, offer: null });
  });

  test('periods and filters pick the rides; running and e-bikes stay apart', async () => {
    const athlete = await trainee(club);
    const rides = [
      [365, 'bike', 340],
      [42, 'bike', 320],
      [41, 'mtb', 300],
      [3, 'trainer', 280],
      [2, 'run', 400],
      [1, 'ebike', 500],
    ];
    for (const [ago, sport, watts] of rides) await athlete.upload(ago, steady(watts, { sport }));
    const expected = {
      'period=all': 340,
      'period=1y': 320,
      'period=42d': 300,
      'period=42d&kind=road': 280,
      'kind=offroad': 300,
      'place=indoor': 280,
      'period=42d&kind=road&place=outdoor': undefined,
      'kind=run': 400,
      [`from=${daysAgo(41)}&to=${daysAgo(41)}`]: 300,
    };
    for (const [query, watts] of Object.entries(expected))
      expect((await fiveMinutes(athlete, query))?.watts, query).toBe(watts);
    expect((await athlete.read('power-curve')).items.at(-1).durationSec).toBe(300);
    const { months } = await athlete.read('power-months');
    expect(months.map(({ watts }) => watts[2])).toEqual([340, ...Array(9).fill(null), 320, 280, null]);
  });

  test('W/kg and VO2max use the weight on the day', async () => {
    const athlete = await trainee(club, { weightKg: 80, ftpW: null });
    await athlete.post(`/athletes/${athlete.id}/thresholds`, { weightKg: 60, effectiveFrom: daysAgo(10) });
    expect(await athlete.read('analytics')).toMatchObject({ vo2max: null, vo2maxSource: null });
    await athlete.upload(90, steady(360));
    const [heavy, light] = [await athlete.upload(89, steady(320)), await athlete.upload(5, steady(300))];
    expect(await fiveMinutes(athlete)).toMatchObject({ watts: 360, wattsPerKg: 4.5 });
    expect(await fiveMinutes(athlete, 'perKg=true')).toMatchObject({ wattsPerKg: 5, sessionId: light.id });
    expect(await athlete.read('analytics')).toMatchObject({ vo2max: 50.2, vo2maxSource: { sessionId: heavy.id } });
  });

  test('excluded power leaves curve and load, and comes back', async () => {
    const athlete = await trainee(club);
    const [sound, faulty] = [await athlete.upload(2, steady(250)), await athlete.upload(1, steady(500, { hr: 120 }))];
    const path = `/sessions/${faulty.id}`;
    await athlete.put(`${path}/power`, { excluded: true });
    expect(await fiveMinutes(athlete)).toMatchObject({ watts: 250, sessionId: sound.id });
    expect(await athlete.get(path)).toMatchObject({ loadFormula: 'heartRate', tss: 4.17 });
    expect(await athlete.get(`${path}/bests`)).toMatchObject({ powerExcluded: true, newPowerBests: [] });
    await athlete.put(`${path}/power`, { excluded: false });
    expect(await fiveMinutes(athlete)).toMatchObject({ watts: 500, sessionId: faulty.id });
    expect(await athlete.get(path)).toMatchObject({ loadFormula: 'power', tss: 33.33 });
  });

  test('a session says which bests it beat, of 42 days or of all time', async () => {
    const athlete = await trainee(club);
    const first = await athlete.upload(100, steady(300));
    expect(await athlete.get(`/sessions/${first.id}/bests`)).toMatchObject({ newPowerBests: [], newRecords: [] });
    await athlete.upload(10, steady(200));
    const { id } = await athlete.upload(
      0,
      steady((second) => (second < 5 ? 700 : 190)),
    );
    const { curves, newPowerBests } = await athlete.get(`/sessions/${id}/bests`);
    expect([curves.own[0], curves.recent[0], curves.allTime[0]]).toEqual([700, 200, 300]);
    expect(newPowerBests).toEqual([
      { durationSec: 5, watts: 700, ofAllTime: true },
      { durationSec: 60, watts: 232.5, ofAllTime: false },
    ]);
  });

  test('an effort is found on the elapsed clock, and lies inside its session', async () => {
    const athlete = await trainee(club);
    const locate = ({ id }, seconds) => athlete.send('GET', `/sessions/${id}/effort?durationSec=${seconds}`);
    const ride = await athlete.upload(2, { ...effort(330, 300), stop: [100, 200] });
    expect((await locate(ride, 300)).body).toEqual({ from: 600, to: 900 });
    expect((await locate(ride, 3600)).status).toBe(404);
    const late = await athlete.upload(1, { durationSec: 200, stop: [100, 1000], powerW: (t) => (t < 500 ? 100 : 400) });
    expect((await locate(late, 300)).body).toEqual({ from: 800, to: 1100 });
  });

  test('only coaches get the table of a group’s bests', async () => {
    const group = await club.newGroup();
    const ann = await trainee(club, { name: 'Ann', groupIds: [group.id] });
    await trainee(club, { name: 'Bo', groupIds: [group.id] });
    await ann.upload(1, steady(280));
    const path = `/clubs/${club.id}/power-table?groupId=${group.id}`;
    expect(await club.admin.list(path)).toMatchObject([
      { name: 'Ann', watts: [280, 280, 280, null, null], wattsPerKg: [4, 4, 4, null, null] },
      { name: 'Bo', watts: Array(5).fill(null) },
    ]);
    expect(await ann.status('GET', path)).toBe(403);
  });
});

test('records keep their top three and progression, and a false one gives way to the runner-up', async () => {
  const athlete = await trainee(club);
  const runs = [];
  for (const [index, speedMps] of [4, 2.5, 5, 8].entries())
    runs.push(await athlete.upload(9 - index, { sport: 'run', speedMps, durationSec: 420 }));
  const kilometre = async () => (await athlete.read('records?sport=run')).items.find((each) => each.distanceM === 1000);
  const times = (efforts) => efforts.map(({ bestSec }) => bestSec);
  const { top, progression } = await kilometre();
  expect([times(top), times(progression)]).toEqual([
    [125, 200, 250],
    [250, 200, 125],
  ]);
  expect((await athlete.get(`/sessions/${runs[3].id}/bests`)).newRecords).toContainEqual({
    distanceM: 1000,
    bestSec: 125,
  });
  expect((await athlete.read('records?sport=bike')).items).toEqual([]);

  const path = `/sessions/${runs[3].id}/records/1000`;
  await athlete.put(path, { excluded: true });
  expect(await kilometre()).toMatchObject({ bestSec: 200, sessionId: runs[2].id, date: daysAgo(7) });
  expect((await athlete.read('records?sport=run')).excluded).toMatchObject([{ bestSec: 125 }]);
  await athlete.put(path, { excluded: false });
  expect(await kilometre()).toMatchObject({ bestSec: 125 });
});
