import { existsSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { fileForm } from '../../../test/client';
import { startTestServer } from '../../../test/server';
import { fitFile, gpxFile } from '../../../test/workouts';

const server = await startTestServer();
const START = '2026-03-02T08:00:00Z';

async function newAthlete(profile = {}) {
  const club = await server.newClub();
  const athlete = await club.join({ ftpW: 250, ...profile });
  const upload = (bytes) => athlete.post('/media', fileForm({ kind: 'workout', clubId: club.id }, 'workout', bytes));
  return {
    ...athlete,
    upload,
    pathOf: async (bytes) => `/sessions/${(await upload(bytes)).sessions[0].id}`,
    byHand: (fields) =>
      athlete.post('/sessions', { clubId: club.id, sport: 'bike', startAt: START, durationSec: 3600, ...fields }),
    sessions: () => athlete.list(`/athletes/${athlete.id}/sessions`),
    feed: () => athlete.list(`/clubs/${club.id}/feed`),
  };
}

describe('duplicates', () => {
  test('each richer source takes over, and the session keeps its id, title and comments', async () => {
    const athlete = await newAthlete();
    const { id } = await athlete.byHand({ sport: 'mtb', title: 'With the gang', avgHr: 120 });
    const [post] = await athlete.feed();
    await athlete.post(`/posts/${post.id}/replies`, { text: 'Muddy' });
    const steps = [
      [gpxFile({ type: 'cycling', speedMps: 8 }), { source: 'file', avgHr: 120, tss: 50, hasRoute: true }],
      [fitFile({ hr: 155 }), { avgHr: 155, hrTyped: false, tss: 75 }],
      [fitFile({ powerW: 250, hr: 150 }), { avgHr: 150, tss: 100 }],
      [fitFile({ hr: 170 }), { avgHr: 150, tss: 100 }],
    ];
    for (const [bytes, figures] of steps) {
      expect(await athlete.upload(bytes)).toMatchObject({ sessions: [], duplicates: [id] });
      expect(await athlete.get(`/sessions/${id}`)).toMatchObject({ title: 'With the gang', sport: 'mtb', ...figures });
    }
    expect(await athlete.byHand()).toMatchObject({ id, duplicate: true });
    expect(await athlete.sessions()).toHaveLength(1);
    expect(await athlete.feed()).toMatchObject([{ id: post.id }]);
    expect(await athlete.list(`/posts/${post.id}/replies`)).toHaveLength(1);
  });

  test('a fragment never replaces the whole ride, and the whole ride replaces a file that was cut short', async () => {
    const athlete = await newAthlete();
    await athlete.upload(fitFile({ durationSec: 1500, hr: 120 }));
    await athlete.upload(fitFile({ hr: 120 }));
    await athlete.upload(fitFile({ durationSec: 600, powerW: 250 }));
    expect(await athlete.sessions()).toMatchObject([{ durationSec: 3600, tss: 50 }]);
  });

  test('two sources at once make one session', async () => {
    const athlete = await newAthlete();
    await Promise.all([
      athlete.upload(gpxFile({ type: 'cycling' })),
      athlete.upload(fitFile({ powerW: 250 })),
      athlete.byHand(),
    ]);
    expect(await athlete.sessions()).toMatchObject([{ tss: 100 }]);
  });

  test('another sport, half an overlap and a session inside a long pause are no duplicates', async () => {
    const athlete = await newAthlete();
    await athlete.upload(fitFile({ durationSec: 7200, stepSec: 5, stop: [3600, 14_400] }));
    await athlete.byHand({ sport: 'run' });
    await athlete.byHand({ startAt: '2026-03-02T07:30:00Z' });
    await athlete.byHand({ startAt: '2026-03-02T10:00:00Z' });
    expect(await athlete.sessions()).toHaveLength(4);
  });
});

describe('a multisport day', () => {
  const TRIATHLON = fitFile(
    { sport: 'swim', start: START, durationSec: 600, speedMps: 1 },
    { sport: 'transition', start: '2026-03-02T08:10:01Z', durationSec: 60, speedMps: 1 },
    { sport: 'bike', start: '2026-03-02T08:11:02Z', durationSec: 1800 },
    { sport: 'run', start: '2026-03-02T08:41:03Z', durationSec: 900 },
  );

  test('has one post, moves as one, and keeps the post when its first leg goes', async () => {
    const athlete = await newAthlete();
    const [swim, , ride] = (await athlete.upload(TRIATHLON)).sessions;
    const [post, ...more] = await athlete.feed();
    expect([post.sessionId, post.createdAt, more]).toEqual([swim.id, swim.startAt, []]);
    const { legs } = await athlete.patch(`/sessions/${ride.id}`, { date: '2026-03-01' });
    expect(legs.map((leg) => `${leg.sport} ${leg.date}`)).toEqual(
      ['swim', 'transition', 'bike', 'run'].map((sport) => `${sport} 2026-03-01`),
    );
    await athlete.delete(`/sessions/${swim.id}`);
    expect(await athlete.feed()).toMatchObject([{ id: post.id, sessionId: ride.id }]);
    expect(await athlete.status('GET', `/media/${ride.fileKey}`)).toBe(200);
    await athlete.delete(`/sessions/${ride.id}?allLegs=true`);
    expect([await athlete.sessions(), await athlete.feed()]).toEqual([[], []]);
    expect(existsSync(server.services.files.pathOf(ride.fileKey))).toBe(false);
  });

  test('takes in the ride that a bike computer delivered first', async () => {
    const athlete = await newAthlete();
    const path = await athlete.pathOf(fitFile({ start: '2026-03-02T08:11:30Z', durationSec: 1750, powerW: 240 }));
    expect((await athlete.upload(TRIATHLON)).sessions).toHaveLength(3);
    expect((await athlete.get(path)).legs.map((leg) => leg.avgPowerW)).toEqual([null, null, 240, null]);
    expect(await athlete.feed()).toHaveLength(1);
  });
});

describe('edits', () => {
  test('a new sport or flag reads the file again, and a made-up title follows', async () => {
    const athlete = await newAthlete();
    const path = await athlete.pathOf(fitFile({ powerW: 250, hr: 120 }));
    const distances = ({ distanceBests }) => distanceBests.map((best) => best.distanceM);
    expect(distances(await athlete.get(path))).toContain(20_000);
    const run = await athlete.patch(path, { sport: 'run' });
    expect(run).toMatchObject({ title: 'Morning run', tss: 50, loadFormula: 'heartRate' });
    expect(distances(run)).toEqual([400, 1000, 5000, 10_000, 21_098]);
    expect(await athlete.patch(path, { sport: 'bike', ebike: true, title: 'Easy' })).toMatchObject({
      tss: 50,
      distanceBests: [],
    });
    expect(await athlete.patch(path, { ebike: false })).toMatchObject({ tss: 100, title: 'Easy' });
  });

  test('a guessed sport sets records once it is confirmed', async () => {
    const athlete = await newAthlete();
    const path = await athlete.pathOf(gpxFile({ type: '', durationSec: 600 }));
    expect(await athlete.patch(path, { title: 'Jog' })).toMatchObject({
      sport: 'run',
      sportGuessed: true,
      distanceBests: [],
    });
    expect(await athlete.patch(path, { sport: 'run' })).toMatchObject({
      sportGuessed: false,
      distanceBests: [{ distanceM: 400 }, { distanceM: 1000 }],
    });
  });

  test('effort or a typed heart rate gives a load, and measured figures cannot be typed over', async () => {
    const athlete = await newAthlete();
    const path = await athlete.pathOf(fitFile({ sport: 'swim', speedMps: 1 }));
    expect(await athlete.patch(path, { effort: 4 })).toMatchObject({ tss: 40, loadFormula: 'effort' });
    expect(await athlete.patch(path, { avgHr: 155 })).toMatchObject({ tss: 75, hrTyped: true, zoneSec: null });
    expect(await athlete.patch(path, { avgHr: null, effort: null })).toMatchObject({ tss: 0, loadFormula: 'none' });
    const measured = await athlete.pathOf(fitFile({ hr: 140 }));
    for (const field of ['avgHr', 'distanceM'])
      expect((await athlete.send('PATCH', measured, { [field]: 99 })).body.error.field).toBe(field);
  });

  test('a moved session takes that day’s thresholds, keeps its own clock, and cannot land on another', async () => {
    const athlete = await newAthlete();
    await athlete.patch('/me', { ftpW: 500, effectiveFrom: '2026-04-01' });
    const path = await athlete.pathOf(fitFile({ powerW: 250, utcOffsetMin: 600 }));
    expect(await athlete.patch(path, { startAt: '2026-04-06T06:00' })).toMatchObject({
      date: '2026-04-06',
      startAt: '2026-04-05T20:00:00.000Z',
      tss: 25,
    });
    await athlete.byHand();
    expect(await athlete.status('PATCH', path, { startAt: START })).toBe(409);
  });

  test('a session in the future says so, and does not lead the feed until then', async () => {
    const athlete = await newAthlete();
    const { id } = await athlete.byHand({ startAt: '2150-01-01T10:00:00Z' });
    expect((await athlete.get(`/sessions/${id}`)).remarks.join()).toContain('future');
    expect(Date.parse((await athlete.feed())[0].createdAt)).toBeLessThanOrEqual(server.clock.now().getTime());
  });
});

test('samples are thinned with their peak, and a stretch is averaged from every second', async () => {
  const athlete = await newAthlete();
  const path = await athlete.pathOf(
    fitFile({ durationSec: 18_000, powerW: (second) => (second === 7001 ? 1200 : 200) }),
  );
  const { t, powerW, hr } = await athlete.get(`${path}/samples`);
  expect([t.length <= 1002, Math.max(...powerW), hr]).toEqual([true, 1200, null]);
  expect(await athlete.get(`${path}/stretch?from=7000&to=7010`)).toMatchObject({
    durationSec: 10,
    avgPowerW: 300,
    distanceM: 80,
    speedMps: 8,
  });
});
