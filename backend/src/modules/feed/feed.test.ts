import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { fileForm } from '../../../test/client';
import { startTestServer } from '../../../test/server';
import { fitFile } from '../../../test/workouts';
import { postAnnouncement } from './announcements';
import { eraseAuthorship } from './erase';

const { db, newClub } = await startTestServer();

async function setUp() {
  const club = await newClub();
  const [athlete, coach] = [await club.join({ name: 'Ada' }), await club.join({ role: 'coach', name: 'Cem' })];
  return {
    club,
    athlete,
    coach,
    write: (text, type = 'post') => athlete.post(`/clubs/${club.id}/posts`, { type, text }),
    reply: (user, post, text) => user.post(`/posts/${post.id}/replies`, { text }),
    feed: (rest = '') => coach.list(`/clubs/${club.id}/feed${rest}`),
    train: (fields = {}) =>
      athlete.post('/sessions', {
        clubId: club.id,
        sport: 'run',
        startAt: '2026-05-01T08:00:00Z',
        durationSec: 1800,
        distanceM: 6000,
        avgHr: 150,
        ...fields,
      }),
  };
}
const texts = (posts) => posts.map(({ text }) => text);

test('each filter lists its own, newest first', async () => {
  const { athlete, coach, write, reply, feed, train } = await setUp();
  await train();
  const [news, open, answered] = [
    await write('News'),
    await write('Open', 'question'),
    await write('Answered', 'question'),
  ];
  await reply(athlete, open, 'Anyone?');
  await coach.patch(`/replies/${(await reply(coach, answered, 'Rest')).id}`, { isExpertOpinion: true });
  await coach.patch(`/posts/${news.id}`, { pinned: true });
  expect((await feed()).map(({ type }) => type)).toEqual(['question', 'question', 'post', 'sessionShare']);
  expect(texts(await feed('?filter=posts'))).toEqual(['News']);
  expect(texts(await feed('?filter=pinned'))).toEqual(['News']);
  expect(texts(await feed('?filter=questions'))).toEqual(['Answered', 'Open']);
  expect(texts(await feed('/unanswered'))).toEqual(['Open']);
  expect(await feed('?filter=opinions')).toMatchObject([
    { id: answered.id, authorName: 'Ada', replyCount: 1, opinion: { authorName: 'Cem', text: 'Rest' } },
  ]);
});

test('a question is unanswered again when its only answer is hidden, deleted or purged', async () => {
  const { club, coach, write, reply, feed } = await setUp();
  const question = await write('Why?', 'question');
  const mate = await club.join();
  const counts = async () => [(await feed('/unanswered')).length, (await feed('?filter=opinions')).length];
  for (const undo of [
    (path) => club.admin.patch(path, { hidden: true }),
    (path) => mate.delete(path),
    () => eraseAuthorship(db, mate.id),
  ]) {
    const path = `/replies/${(await reply(mate, question, 'Because')).id}`;
    await coach.patch(path, { isExpertOpinion: true });
    expect(await counts()).toEqual([0, 1]);
    await undo(path);
    expect(await counts()).toEqual([1, 0]);
  }
});

test('pages neither skip nor repeat, with posts of the same instant and new ones in between', async () => {
  const { club, coach, write } = await setUp();
  const rows = Array.from({ length: 7 }, () => ({
    id: randomUUID(),
    clubId: club.id,
    type: 'post',
    createdAt: '2026-01-01T00:00:00.123Z',
  }));
  await db.insertInto('posts').values(rows).execute();
  const seen = [];
  for (let cursor = ''; cursor !== null; await write('Meanwhile')) {
    const page = await coach.get(`/clubs/${club.id}/feed?limit=3&cursor=${cursor}`);
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  expect(seen).toEqual(
    rows
      .map(({ id }) => id)
      .sort()
      .reverse(),
  );
});

test('text is kept as typed, within its limits, and a replay adds nothing', async () => {
  const { club, athlete, coach, feed } = await setUp();
  const path = `/clubs/${club.id}/posts`;
  for (const body of [
    { text: '  ' },
    { text: 'x'.repeat(2001) },
    { type: 'sessionShare' },
    { photoKeys: Array.from({ length: 5 }, () => randomUUID()) },
  ])
    expect(await athlete.status('POST', path, { type: 'post', text: 'Hi', ...body })).toBe(400);
  const body = { id: randomUUID(), type: 'post', text: `<b>'); drop table posts; --\n🚴`.padEnd(2000, '.') };
  expect(await athlete.post(path, body)).toEqual(await athlete.post(path, body));
  expect(await coach.status('POST', path, body)).toBe(409);
  expect(await athlete.status('PATCH', `/posts/${body.id}`, { text: '' })).toBe(400);
  const reply = { id: randomUUID(), text: 'Once' };
  for (let time = 0; time < 2; time++) {
    await coach.post(`/posts/${body.id}/replies`, reply);
    await coach.put(`/posts/${body.id}/kudos`);
  }
  expect(await feed()).toMatchObject([{ text: body.text, replyCount: 1, kudosCount: 1, gaveKudos: true }]);
  expect(await athlete.list('/notices')).toHaveLength(1);
  await coach.delete(`/posts/${body.id}/kudos`);
  expect(await feed()).toMatchObject([{ kudosCount: 0, gaveKudos: false }]);
});

test('editing a marked reply clears the mark, and saving it unchanged does not', async () => {
  const { athlete, coach, write, reply, feed } = await setUp();
  const path = `/replies/${(await reply(athlete, await write('Why?', 'question'), 'Rest')).id}`;
  await coach.patch(path, { isExpertOpinion: true });
  expect(await athlete.patch(path, { text: 'Rest' })).toMatchObject({ isExpertOpinion: true, editedAt: null });
  expect(await athlete.patch(path, { text: 'Never rest' })).toMatchObject({
    isExpertOpinion: false,
    editedAt: expect.any(String),
  });
  expect(await feed('?filter=opinions')).toEqual([]);
});

test('a session’s card and thread are there only while a current member shares it', async () => {
  const { club, athlete, coach, reply, feed, train } = await setUp();
  const session = await train();
  const mate = await club.join();
  const thread = async () => (await mate.get(`/clubs/${club.id}/feed/session?sessionId=${session.id}`)).post;
  const [card] = await mate.list(`/clubs/${club.id}/feed`);
  expect(card).toMatchObject({ sessionId: session.id, session: { distanceM: 6000, avgHr: null, zoneSec: null } });
  await reply(coach, card, 'Good pace');
  expect(await athlete.list('/notices')).toMatchObject([{ kind: 'feedback', body: 'Good pace' }]);
  expect(await athlete.status('DELETE', `/posts/${card.id}`)).toBe(403);

  await athlete.patch(`/sessions/${session.id}`, { clubIds: [] });
  expect([await feed(), await thread(), await mate.status('GET', `/posts/${card.id}/replies`)]).toEqual([
    [],
    null,
    403,
  ]);
  await athlete.patch(`/sessions/${session.id}`, { clubIds: [club.id] });
  expect(await thread()).toMatchObject({ id: card.id, replyCount: 1 });
  await club.admin.delete(`/clubs/${club.id}/members/${athlete.id}`);
  expect([await feed(), await thread()]).toEqual([[], null]);
});

test('a triathlon is one card with a trimmed route, and each leg leads to its thread', async () => {
  const { club, athlete, coach, feed } = await setUp();
  const leg = (sport, hour, speedMps) => ({
    sport,
    start: `2026-05-01T${hour}:00:00Z`,
    durationSec: 1800,
    speedMps,
    gps: sport !== 'swim',
  });
  const file = fitFile(leg('swim', 10, 1), leg('bike', 11, 9), leg('run', 12, 3));
  const { sessions } = await athlete.post('/media', fileForm({ kind: 'workout', clubId: club.id }, 'race.fit', file));
  const [card, ...others] = await feed();
  expect([card.session.legs.map(({ sport }) => sport), others]).toEqual([['swim', 'bike', 'run'], []]);
  for (const { id } of sessions)
    expect((await coach.get(`/clubs/${club.id}/feed/session?sessionId=${id}`)).post.id).toBe(card.id);

  const { lat, lon } = await athlete.get(`/sessions/${sessions[1].id}/samples`);
  const metresFromStart = ([north, east]) =>
    111_200 * Math.hypot(north - lat[0], (east - lon[0]) * Math.cos((north * Math.PI) / 180));
  expect(card.session.route.flat().length).toBeGreaterThan(1);
  expect(Math.min(...card.session.route.flat().map(metresFromStart))).toBeGreaterThan(300);
});

test('a deleted user is not named, and others’ replies outlast the purge', async () => {
  const { club, athlete, coach, write, reply, feed, train } = await setUp();
  await train();
  await train({ startAt: '2026-04-01T08:00:00Z' }).then(async ({ id }) => {
    for (const card of await feed())
      await reply(coach, card, card.sessionId === id ? 'On a private one' : 'On a session');
    await athlete.patch(`/sessions/${id}`, { clubIds: [] });
  });
  await write('Alone');
  const question = await write('Why?', 'question');
  await reply(athlete, question, 'Mine');
  await reply(coach, question, 'Theirs');
  await athlete.delete('/me');
  const nameless = { authorId: null, authorName: 'deleted user' };
  expect(await feed()).toMatchObject([
    { ...nameless, text: 'Why?' },
    { ...nameless, text: 'Alone' },
  ]);
  expect(await coach.list(`/posts/${question.id}/replies`)).toMatchObject([nameless, { authorName: 'Cem' }]);

  await eraseAuthorship(db, athlete.id);
  await db.deleteFrom('users').where('id', '=', athlete.id).execute();
  const shells = await feed();
  expect(shells).toMatchObject(Array(2).fill({ ...nameless, text: '', session: null }));
  expect(await Promise.all(shells.map(async ({ id }) => texts(await club.admin.list(`/posts/${id}/replies`))))).toEqual(
    [['Theirs'], ['On a session']],
  );
});

test('an announcement is posted once per key, rewritten, and taken back', async () => {
  const { club, athlete, feed } = await setUp();
  const announce = (title, lines) =>
    postAnnouncement(db, new Date(), { clubId: club.id, key: 'race', kind: 'results', title, lines, path: '/starts' });
  await announce('First', [{ text: 'Sprint' }]);
  const [{ id }] = await feed();
  await announce('Second', [{ userId: athlete.id, place: 1, text: '1:02:03' }]);
  expect(await feed()).toMatchObject([
    { id, text: 'Second', authorName: club.name, announcement: { lines: [{ place: 1, name: 'Ada' }] } },
  ]);
  await athlete.delete('/me');
  expect(JSON.stringify(await feed())).not.toContain('Ada');
  await announce('Third', []);
  expect(await feed()).toEqual([]);
});
