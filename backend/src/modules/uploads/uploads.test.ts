import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { client, fileForm } from '../../../test/client';
import { storedFiles } from '../../../test/stored-files';
import { startTestServer } from '../../../test/server';
import { encodeFit, fit, fitFile, gpxFile, pointsOf, zipFile } from '../../../test/workouts';

const server = await startTestServer({ STORAGE_PER_USER_GB: '0.002' });
const club = await server.newClub();

const form = (bytes, fields = {}) => fileForm({ kind: 'workout', clubId: club.id, ...fields }, 'workout', bytes);
const upload = (athlete, bytes, fields = {}) => athlete.post('/media', form(bytes, fields));

async function sessionOf(bytes, profile = {}) {
  const athlete = await club.join({ ftpW: 250, ...profile });
  return athlete.get(`/sessions/${(await upload(athlete, bytes)).sessions[0].id}`);
}

describe('faults that other trackers have', () => {
  it('2 h at 200 W with a 1 h stop and FTP 250 is load 128', async () => {
    const ride = { durationSec: 7200, powerW: 200, stop: [3600, 7200] };
    for (const bytes of [fitFile(ride), gpxFile({ ...ride, type: 'cycling' })]) {
      expect(await sessionOf(bytes)).toMatchObject({ tss: 128, durationSec: 7200, elapsedSec: 10_800 });
    }
  });

  it('one second of 30,000 W in an hour at 200 W leaves load at 64', async () => {
    const session = await sessionOf(fitFile({ powerW: (s) => (s === 1800 ? 30_000 : 200) }));
    expect(session).toMatchObject({ tss: 64, avgPowerW: 200 });
    expect(JSON.stringify(session)).toContain('Dropped 1 power reading');
  });

  it('speed 0 on a trainer is no pause', async () => {
    const session = await sessionOf(fitFile({ sport: 'trainer', gps: false, speedMps: 0, powerW: 250, hr: 150 }));
    expect(session).toMatchObject({ tss: 100, durationSec: 3600, hasRoute: false, zoneSec: [0, 0, 3600, 0, 0] });
  });

  it.each([
    ['stays', (s) => (s >= 900 ? 900 : 0)],
    ['returns', (s) => (s === 900 ? 900 : 0)],
  ])('a 900 m GPS jump that %s sets no record', async (_, offRouteM) => {
    const { distanceM, distanceBests } = await sessionOf(gpxFile({ durationSec: 1800, offRouteM }));
    expect(distanceM).toBeCloseTo(5400, -2);
    expect(distanceBests).toMatchObject([
      { distanceM: 400, bestSec: 133.3 },
      { distanceM: 1000, bestSec: 333.3 },
    ]);
  });

  it('06:00 on Monday in Brisbane is Monday', async () => {
    const early = { start: '2026-03-01T20:00:00Z', durationSec: 600 };
    expect((await sessionOf(gpxFile(early), { timeZone: 'Australia/Brisbane' })).date).toBe('2026-03-02');
    expect((await sessionOf(fitFile({ ...early, utcOffsetMin: 600 }))).date).toBe('2026-03-02');
  });

  it('repeated GPX segments do not double the distance', async () => {
    expect(await sessionOf(gpxFile({ durationSec: 1000, repeats: 2 }))).toMatchObject({
      distanceM: 3000,
      durationSec: 1000,
    });
  });

  it('a GPX with a byte-order mark and one point a minute reads like any other', async () => {
    const bytes = Buffer.from(`\ufeff${gpxFile({ stepSec: 60, hr: 120 })}`);
    expect(await sessionOf(bytes)).toMatchObject({
      tss: 50,
      durationSec: 3600,
      distanceM: 10_800,
      zoneSec: [0, 3600, 0, 0, 0],
    });
  });

  it('the same ride sent twice at once, or as FIT and GPX, is one session', async () => {
    const [athlete, before] = [await club.join(), storedFiles(server).length];
    const ride = { durationSec: 600, speedMps: 8 };
    const twice = await Promise.all([upload(athlete, fitFile(ride)), upload(athlete, fitFile(ride))]);
    const answers = [...twice, await upload(athlete, gpxFile({ ...ride, type: 'cycling' }))];
    const [{ id, fileKey }, ...others] = answers.flatMap((answer) => answer.sessions);
    expect(others).toEqual([]);
    expect(answers.flatMap((answer) => answer.duplicates)).toEqual([id, id]);
    expect(answers.map((answer) => answer.key)).toEqual([fileKey, fileKey, fileKey]);
    expect(storedFiles(server)).toHaveLength(before + 1);
  });
});

describe('an upload', () => {
  const short = fitFile({ durationSec: 60 });

  it('sent again under its id is the same record, and under someone else’s a 409', async () => {
    const [athlete, id] = [await club.join(), randomUUID()];
    const { sessions } = await upload(athlete, short, { id });
    expect(await upload(athlete, short, { id })).toMatchObject({ key: id, sessions, duplicates: [] });
    expect(await club.admin.status('POST', '/media', form(short, { id }))).toBe(409);
    expect((await athlete.send('GET', `/media/${id}`)).bytes).toEqual(short);
    expect(await club.admin.status('GET', `/media/${id}`)).toBe(403);
  });

  it('of the same zip brings back only what was deleted', async () => {
    const athlete = await club.join();
    const zip = await zipFile({ 'a.fit': short, 'b.gpx': gpxFile({ start: '2026-03-05T08:00:00Z', durationSec: 60 }) });
    const [ride, run] = (await upload(athlete, zip)).sessions;
    await athlete.delete(`/sessions/${run.id}`);
    expect(await upload(athlete, zip)).toMatchObject({ sessions: [{ sport: 'run' }], duplicates: [ride.id] });
  });

  it('without a date is known again by its bytes, and not mistaken for another', async () => {
    const athlete = await club.join();
    const undated = (hr) =>
      encodeFit([fit.fileId(), ...pointsOf({ start: '1990-01-05T00:00:00Z', durationSec: 600, hr }).map(fit.record)]);
    const [{ id }] = (await upload(athlete, undated(130))).sessions;
    expect(await upload(athlete, undated(130))).toMatchObject({ sessions: [], duplicates: [id] });
    expect((await upload(athlete, undated(150))).sessions).toHaveLength(1);
  });

  it('without a sport takes the plan’s before the athlete’s choice', async () => {
    const athlete = await club.join();
    const plan = await club.admin.post(`/clubs/${club.id}/planned-sessions`, {
      ...{ athleteId: athlete.id, date: '2026-03-02', sport: 'ski', title: 'Easy', durationMin: 60 },
      ...{ targetType: 'none', targetValue: '', notes: '' },
    });
    const nameless = (start) => gpxFile({ type: '', durationSec: 60, start });
    const planned = await upload(athlete, nameless('2026-03-02T08:00:00Z'), {
      sport: 'run',
      plannedSessionId: plan.id,
    });
    const chosen = await upload(athlete, nameless('2026-03-03T08:00:00Z'), { sport: 'mtb' });
    expect([...planned.sessions, ...chosen.sessions]).toMatchObject([
      { sport: 'ski' },
      { sport: 'mtb', sportGuessed: false },
    ]);
  });

  it('that is refused says why and saves nothing', async () => {
    const [athlete, stranger, before] = [await club.join(), await server.newUser(), storedFiles(server)];
    const spaces = Buffer.concat(Array(200).fill(gzipSync(Buffer.alloc(1024 ** 2, ' '))));
    const refusals = [
      [athlete, 'hello', 422, 'Could not read this file: it is not a FIT, GPX or TCX file'],
      [athlete, '', 422, 'it is empty'],
      [athlete, encodeFit([fit.fileId(6)]), 422, 'a course'],
      [athlete, spaces, 413, '64 MB'],
      [athlete, await zipFile({ 'a.gpx.gz': spaces }), 413, '64 MB'],
      [athlete, gpxFile({ durationSec: 25_000 }), 413, 'GB per person'],
      [stranger, short, 403, 'your own clubs'],
    ];
    for (const [user, bytes, status, message] of refusals) {
      const answer = await user.send('POST', '/media', form(bytes));
      expect([answer.status, answer.body.error.message]).toEqual([status, expect.stringContaining(message)]);
    }
    expect(storedFiles(server)).toEqual(before);
    expect(
      await server.db.selectFrom('media').select('id').where('userId', 'in', [athlete.id, stranger.id]).execute(),
    ).toEqual([]);
  });
});

it('an upload key uploads workouts and does nothing else, until it is replaced or revoked', async () => {
  const athlete = await club.join();
  const script = client(server.url, (await athlete.post('/me/upload-key')).token);
  const { key, sessions } = await upload(script, fitFile({ durationSec: 60 }));
  expect(sessions).toMatchObject([{ userId: athlete.id }]);
  const attempts = [
    ['GET', '/me'],
    ['GET', `/media/${key}`],
    ['DELETE', `/sessions/${sessions[0].id}`],
    ['POST', '/me/upload-key'],
    ['POST', '/imports', fileForm({}, 'a.zip', 'x')],
    ['POST', '/media', fileForm({ kind: 'photo' }, 'a.jpg', 'x')],
  ];
  for (const attempt of attempts) expect(await script.status(...attempt)).toBe(403);

  const successor = client(server.url, (await athlete.post('/me/upload-key')).token);
  expect(await script.status('POST', '/media', form('x'))).toBe(401);
  expect((await athlete.get('/me/upload-key')).key).not.toBeNull();
  await athlete.delete('/me/upload-key');
  expect(await successor.status('POST', '/media', form('x'))).toBe(401);
  expect(await athlete.get('/me/upload-key')).toEqual({ key: null });
});
