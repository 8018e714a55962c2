import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { expect, it, onTestFinished } from 'vitest';
import { client, fileForm } from '../../../test/client';
import { startProcess, until } from '../../../test/process';
import { scratchFolder } from '../../../test/scratch';
import { storedFiles } from '../../../test/stored-files';
import { startTestServer } from '../../../test/server';
import { encodeFit, fit, fitFile, gpxFile, tcxFile, zipFile } from '../../../test/workouts';

const server = await startTestServer();
const club = await server.newClub();

const onDay = (day) => ({ start: new Date(Date.UTC(2025, 0, 1 + day, 8)).toISOString(), durationSec: 300, hr: 140 });
const rides = (count) =>
  Object.fromEntries(Array.from({ length: count }, (_, day) => [`${day}.fit`, fitFile(onDay(day))]));
const form = (archive, fields = {}) => fileForm({ clubId: club.id, ...fields }, 'export.zip', archive);
const reaching = (athlete, id, isThere = (record) => record.status === 'done') =>
  until('import', async () => [await athlete.get(`/imports/${id}`)].find(isThere));
const postsBy = async (athlete) =>
  (await athlete.list(`/clubs/${club.id}/feed`)).filter((post) => post.authorName === athlete.name);

it('imports an account export, reports each file, keeps only the workouts and shares none', async () => {
  const [athlete, before] = [await club.join(), storedFiles(server).length];
  const archive = await zipFile({
    'profile.json': '{}',
    'media/photo.jpg': 'x',
    '__MACOSX/._1.fit': 'x',
    'activities/1.fit.gz': gzipSync(fitFile(onDay(1))),
    'activities/1.gpx': gpxFile({ ...onDay(1), type: 'cycling' }),
    'activities/2.tcx.gz': gzipSync(`    ${tcxFile(onDay(2))}`),
    'activities/3.fit': 'not a FIT file',
    'routes/4.gpx': gpxFile(onDay(4))
      .toString()
      .replace(/<time>.*?<\/time>/g, ''),
    'uploads/part1.zip': await zipFile({
      'sleep.fit': encodeFit([fit.fileId(32)]),
      'inner.zip': await zipFile({ '5.FIT': fitFile(onDay(5)) }),
    }),
    'uploads/part2.zip': 'not a zip',
  });
  const { id } = await athlete.post('/imports', form(archive));
  expect(await reaching(athlete, id)).toMatchObject({ total: 6, imported: 3, duplicates: 1, failed: 2, skipped: 2 });
  expect(await athlete.list(`/imports/${id}/files?outcome=failed`)).toMatchObject([
    { name: 'activities/3.fit', reason: 'It is not a FIT, GPX or TCX file' },
    { name: 'uploads/part2.zip', reason: expect.stringContaining('not a whole zip') },
  ]);
  const imported = await athlete.list(`/imports/${id}/files?outcome=imported`);
  expect(await athlete.get(`/sessions/${imported[2].sessionId}`)).toMatchObject({ date: '2025-01-06', avgHr: 140 });
  expect(await postsBy(athlete)).toEqual([]);
  await until('the archive to go', () => storedFiles(server).length === before + 3);

  const outsider = (await server.newClub()).admin;
  for (const other of [club.admin, outsider]) {
    expect([await other.status('GET', `/imports/${id}`), await other.status('GET', `/imports/${id}/files`)]).toEqual([
      403, 403,
    ]);
  }
  expect(await outsider.status('POST', '/imports', form(archive))).toBe(403);
});

it('shares when asked, runs one at a time, and takes a repeat of its id as the same import', async () => {
  const [athlete, id, archive] = [await club.join(), randomUUID(), await zipFile(rides(25))];
  const answers = await Promise.all(
    [id, randomUUID()].map((each) => athlete.send('POST', '/imports', form(archive, { id: each, share: 'true' }))),
  );
  expect(answers.map((answer) => answer.status).sort()).toEqual([200, 409]);
  const started = answers.find((answer) => answer.status === 200).body.id;
  await reaching(athlete, started);
  expect(await athlete.post('/imports', form(archive, { id: started }))).toMatchObject({
    status: 'done',
    imported: 25,
  });
  expect(await club.admin.status('POST', '/imports', form(archive, { id: started }))).toBe(409);
  expect(await postsBy(athlete)).toHaveLength(25);
});

it('refuses what is no archive or past a limit, and saves nothing', async () => {
  const athlete = await club.join();
  const nested = async (depth) => zipFile(depth ? { 'inner.zip': await nested(depth - 1) } : rides(1));
  /** Changes what the directory at the zip's end says, which is all that a limit may look at. */
  const claiming = async (change) => [await zipFile(rides(3))].map((zip) => (change(zip), zip))[0];
  const huge = await claiming((zip) => {
    for (let at = 0; (at = zip.indexOf('PK\x01\x02', at + 1)) > 0;) zip.writeUInt32LE(4e9, at + 24);
  });
  const refusals = [
    ['hello', 422, 'not a whole zip'],
    [await zipFile({ 'profile.json': '{}' }), 422, 'no FIT, GPX or TCX'],
    [await nested(3), 413, 'two deep'],
    [await claiming((zip) => zip.writeUInt16LE(20_001, zip.length - 12)), 413, '20,000 entries'],
    [huge, 413, '10 GB'],
  ];
  const before = storedFiles(server);
  for (const [archive, status, message] of refusals) {
    const answer = await athlete.send('POST', '/imports', form(archive));
    expect([answer.status, answer.body.error.message]).toEqual([status, expect.stringContaining(message)]);
  }
  expect(before).toEqual(expect.arrayContaining(storedFiles(server)));
  expect(await athlete.list('/imports')).toEqual([]);
});

it('goes on after a restart, and counts no file twice', { timeout: 180_000 }, async () => {
  const folder = scratchFolder();
  let running = await startProcess({ DATA_DIR: folder.path });
  onTestFinished(() => running.stop().then(folder.remove));
  const athlete = await running.newUser();
  const { id } = await athlete.post('/imports', fileForm({}, 'export.zip', await zipFile(rides(80))));
  expect(await reaching(athlete, id, (record) => record.imported > 3)).toMatchObject({ status: 'running' });
  await running.stop('SIGKILL');
  running = await startProcess({ DATA_DIR: folder.path });
  const record = await reaching(client(running.url, athlete.token), id);
  expect(record).toMatchObject({ total: 80, imported: 80, duplicates: 0, failed: 0 });
});
