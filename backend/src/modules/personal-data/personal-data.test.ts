import { readdirSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { fromBuffer } from 'yauzl';
import { fileForm } from '../../../test/client';
import { uploadPhoto } from '../../../test/photo';
import { startTestServer } from '../../../test/server';

const server = await startTestServer();
beforeEach(() => server.clock.moveTo('2027-03-10T12:00:00Z'));

const TODAY = '2027-03-10';
const purge = () => server.runJob('purge-deleted-accounts');
const rowsOf = async (query) => (await query.execute(server.db)).rows;
const gpxOf = (mark) => {
  const point = (_, minute) =>
    `<trkpt lat="${47 + minute / 500}" lon="11"><time>${TODAY}T06:${10 + minute}:00Z</time></trkpt>`;
  return `<gpx><trk><name>${mark}</name><type>running</type><trkseg>${Array.from({ length: 40 }, point).join('')}</trkseg></trk></gpx>`;
};

/** A coach who has used every part of the app. All that is theirs alone carries `mark`, as their name does. */
async function busyMember(mark) {
  const club = await server.newClub();
  const at = (path) => `/clubs/${club.id}/${path}`;
  const [user, mate] = [await club.join({ role: 'coach', name: `Robin ${mark}` }), await club.join()];
  await club.admin.patch(at(`members/${user.id}`), { groupIds: [(await club.newGroup()).id] });

  const workout = await user.post(
    '/media',
    fileForm({ kind: 'workout', clubId: club.id }, `${mark} run.gpx`, gpxOf(mark)),
  );
  const [postPhoto, foodPhoto] = [await uploadPhoto(user), await uploadPhoto(user)];
  const post = await user.post(at('posts'), { type: 'question', text: mark, photoKeys: [postPhoto] });
  await mate.post(`/posts/${post.id}/replies`, { text: 'A reply that stays' });
  const matesPost = await mate.post(at('posts'), { type: 'post', text: 'A post that stays' });
  await user.post(`/posts/${matesPost.id}/replies`, { text: mark });
  await user.put(`/posts/${matesPost.id}/kudos`);

  const plan = { date: TODAY, sport: 'swim', durationMin: 60, targetType: 'none', targetValue: '', notes: '' };
  await user.post(at('planned-sessions'), { ...plan, athleteId: mate.id, title: 'A plan that stays' });
  const ownPlan = await club.admin.post(at('planned-sessions'), { ...plan, athleteId: user.id, title: 'Drills' });
  await user.put(`/planned-sessions/${ownPlan.id}/skip`, { reason: mark });
  await user.post('/absences', { kind: 'ill', from: TODAY, to: TODAY, note: mark });

  const event = await club.admin.post(at('events'), {
    type: 'camp',
    title: 'Camp',
    place: 'Lake',
    startAt: '2027-06-01T08:00:00Z',
    endAt: '2027-06-02T08:00:00Z',
  });
  await user.put(`/events/${event.id}/rsvp`, { status: 'yes' });
  const race = (date) =>
    club.admin.post(at('competitions'), {
      name: 'Race',
      date,
      registrationCloses: date,
      place: 'Lake',
      sport: 'swim',
      distances: ['3 km'],
    });
  const [past, coming] = [await race('2027-03-07T08:00:00Z'), await race('2027-07-01T08:00:00Z')];
  await club.admin.put(`/competitions/${past.id}/results/${user.id}`, {
    distance: '3 km',
    status: 'finished',
    finishSec: 3000,
    place: 1,
  });
  await user.post(`/competitions/${coming.id}/registrations`, { distance: '3 km' });

  const food = { date: TODAY, meal: 'snack', name: mark, grams: 50, kcalPer100: 400, carbsPer100: 60 };
  await user.post('/food-entries', { ...food, source: 'photo', photoKey: foodPhoto });
  await user.put(`/nutrition-targets/${TODAY}`, { kcal: 2500, carbsG: 300 });
  await user.put(`/health-entries/${TODAY}`, { sleepH: 8 });
  await user.put('/me/push-token', { token: mark, platform: 'android' });
  return {
    club,
    at,
    user,
    mate,
    post,
    coming,
    sessionId: workout.sessions[0].id,
    keys: [workout.key, postPhoto, foodPhoto],
  };
}

async function tablesMentioning(...words) {
  const mentioning = [];
  for (const { name } of await rowsOf(sql`select tablename as name from pg_tables where schemaname = 'public'`)) {
    const rows = await rowsOf(
      sql`select from ${sql.id(name)} t where t::text ilike any(${words.map((word) => `%${word}%`)})`,
    );
    if (rows.length > 0) mentioning.push(name);
  }
  return mentioning;
}

const filesOf = (keys) =>
  readdirSync(server.services.files.folder, { recursive: true }).filter((path) =>
    keys.some((key) => path.includes(key)),
  );

async function unzip(bytes) {
  const [zip, entries] = [await promisify(fromBuffer)(bytes), []];
  await new Promise((done) => zip.on('entry', (entry) => entries.push(entry)).on('end', done));
  const read = async (entry) => [
    entry.fileName,
    String(await buffer(await promisify(zip.openReadStream).call(zip, entry))),
  ];
  return Object.fromEntries(await Promise.all(entries.map(read)));
}

test('the download holds the own records and original files, and no secret or word of anyone else', async () => {
  const { user, mate, keys } = await busyMember('Quillfeather');
  const files = await unzip((await user.send('GET', '/me/data')).bytes);
  expect(files[`workouts/${keys[0]}-Quillfeather_run.gpx`]).toBe(gpxOf('Quillfeather'));
  expect(Object.keys(files).filter((name) => name.startsWith('photos/'))).toHaveLength(2);
  for (const table of [
    'users',
    'sessions',
    'posts',
    'replies',
    'food_entries',
    'health_entries',
    'results',
    'rsvps',
    'planned_sessions',
  ])
    expect(JSON.parse(files[`records/${table}.json`]), table).not.toEqual([]);
  // The user's inbox quotes what others wrote to them.
  const { 'records/notices.json': _inbox, ...rest } = files;
  const all = Object.values(rest).join();
  expect(all).toContain(user.email);
  for (const absent of [mate.email, mate.id, 'that stays', '"hash"', 'routeSecret']) expect(all).not.toContain(absent);
});

test('asking signs out everywhere and hides the account at once, and signing in can undo it', async () => {
  const { at, club, user, mate, post, coming, sessionId, keys } = await busyMember('Larkspur');
  const elsewhere = await server.signIn(user.email);
  const seen = async () => {
    const lists = [
      at('feed'),
      at('members'),
      at('rankings?period=week&metric=distance'),
      `/competitions/${coming.id}/registrations`,
    ];
    return Promise.all(lists.map(async (path) => JSON.stringify(await mate.list(path)).includes('Robin Larkspur')));
  };
  expect(await seen()).toEqual([true, true, true, true]);

  expect((await user.delete('/me')).deletionRequestedAt).toEqual(expect.any(String));
  expect([await user.status('GET', '/me'), await elsewhere.status('GET', '/me')]).toEqual([401, 401]);
  expect(await seen()).toEqual([false, false, false, false]);
  expect((await mate.list(at('feed'))).find(({ id }) => id === post.id).authorName).toBe('deleted user');
  for (const viewer of [mate, club.admin]) expect(await viewer.status('GET', `/sessions/${sessionId}`)).toBe(403);

  server.clock.moveTo('2027-03-24T11:00:00Z');
  await purge();
  const back = await server.signIn(user.email);
  expect(await back.status('GET', '/food-entries')).toBe(403);
  expect(await back.delete('/me/deletion')).toMatchObject({ id: user.id, deletionRequestedAt: null });
  expect(await mate.status('GET', `/sessions/${sessionId}`)).toBe(200);
  expect(await back.status('GET', `/media/${keys[0]}`)).toBe(200);
});

test('after 14 days no row and no file is left, and what is other people’s stays', async () => {
  const { at, user, mate, post, sessionId, keys } = await busyMember('Zanzibar');
  const matesPhoto = await uploadPhoto(mate);
  const traces = [user.id, user.email, 'Zanzibar', sessionId, ...keys];
  await user.delete('/me');
  server.clock.moveTo('2027-03-24T12:05:00Z');
  expect(await (await server.signIn(user.email)).status('DELETE', '/me/deletion')).toBe(409);
  await server.anonymous.post('/auth/link', { email: user.email });
  expect((await tablesMentioning(...traces)).length).toBeGreaterThan(20);
  // As if an earlier run had been cut short.
  await server.services.files.remove(keys[0]);
  expect(filesOf(keys)).not.toEqual([]);

  await purge();
  await purge();
  expect(await tablesMentioning(...traces)).toEqual([]);
  expect(filesOf(keys)).toEqual([]);
  expect(filesOf([matesPhoto])).toHaveLength(2);
  expect(await mate.list(`/posts/${post.id}/replies`)).toMatchObject([{ text: 'A reply that stays' }]);
  expect(await mate.list(at(`planned-sessions?from=${TODAY}&to=${TODAY}`))).toMatchObject([
    { title: 'A plan that stays' },
  ]);
});

test('every table goes with its user, or is known to hold nothing that the purge would miss', async () => {
  const belongToTheClub = ['announcements', 'clubs', 'competitions', 'events', 'groups', 'ranking_podiums', 'workouts'];
  const emptiedByHand = ['posts', 'replies', 'sign_in_links'];
  const nameNobody = ['attempts', 'job_leases', 'migrations'];
  const known = [...belongToTheClub, ...emptiedByHand, ...nameNobody];
  const unreached = await rowsOf(sql`
    with recursive reached (id) as (
      select 'users'::regclass::oid
      union select conrelid from pg_constraint join reached on confrelid = reached.id
      where confdeltype = 'c' and conrelid::regclass::text != all(${known}))
    select relname as name from pg_class
    where relkind = 'r' and relnamespace = 'public'::regnamespace and oid not in (select id from reached)`);
  expect(unreached.map(({ name }) => name).sort()).toEqual(known.sort());
  expect(
    await rowsOf(
      sql`select conname from pg_constraint where confrelid = 'users'::regclass and confdeltype not in ('c', 'n')`,
    ),
  ).toEqual([]);
});

test('a sole admin names a successor first, and a club goes with its last member', async () => {
  const club = await server.newClub();
  const heir = await club.join();
  expect(await club.admin.send('DELETE', '/me')).toMatchObject({
    status: 409,
    body: { error: { code: 'last_admin' } },
  });
  expect((await club.admin.get('/me')).deletionRequestedAt).toBeNull();
  await club.admin.patch(`/clubs/${club.id}/members/${heir.id}`, { role: 'admin' });
  await club.admin.delete('/me');
  await heir.delete('/me');
  server.clock.moveTo('2027-03-25T12:00:00Z');
  await purge();
  expect(await tablesMentioning(club.id)).toEqual([]);
});

test('whoever comes back to a club whose admin has gone becomes its admin', async () => {
  const club = await server.newClub();
  const member = await club.join();
  await member.delete('/me');
  await club.admin.delete('/me');
  expect((await (await server.signIn(member.email)).delete('/me/deletion')).clubs).toMatchObject([{ role: 'admin' }]);
});
