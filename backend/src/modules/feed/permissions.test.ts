import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/server';

const { newClub } = await startTestServer();
const club = await newClub();
const [author, mate, coach, removed] = [
  await club.join(),
  await club.join(),
  await club.join({ role: 'coach' }),
  await club.join(),
];
const { admin } = club;
const strangers = { 'another club’s admin': (await newClub()).admin, 'a removed member': removed };
await admin.delete(`/clubs/${club.id}/members/${removed.id}`);

async function newThread() {
  const post = await author.post(`/clubs/${club.id}/posts`, { type: 'question', text: 'Why?' });
  const reply = await author.post(`/posts/${post.id}/replies`, { text: 'Because' });
  return (path) => path.replace(':club', club.id).replace(':post', post.id).replace(':reply', reply.id);
}

const members = { author, mate, coach, admin };
const ALL = Object.keys(members);

test.each([
  ['GET /clubs/:club/feed', undefined, ALL],
  ['GET /clubs/:club/feed/session?sessionId=:post', undefined, ALL],
  ['GET /clubs/:club/feed/unanswered', undefined, ['coach', 'admin']],
  ['GET /clubs/:club/feed/reported', undefined, ['admin']],
  ['POST /clubs/:club/posts', { type: 'post', text: 'Hello' }, ALL],
  ['GET /posts/:post', undefined, ALL],
  ['PATCH /posts/:post', { text: 'Changed' }, ['author']],
  ['PATCH /posts/:post', { photoKeys: [] }, ['author']],
  ['PATCH /posts/:post', { pinned: true }, ['coach', 'admin']],
  ['PATCH /posts/:post', { hidden: true }, ['admin']],
  ['DELETE /posts/:post', undefined, ['author']],
  ['GET /posts/:post/kudos', undefined, ALL],
  ['PUT /posts/:post/kudos', undefined, ALL],
  ['DELETE /posts/:post/kudos', undefined, ALL],
  ['POST /posts/:post/reports', {}, ['mate', 'coach', 'admin']],
  ['DELETE /posts/:post/reports', undefined, ['admin']],
  ['GET /posts/:post/replies', undefined, ALL],
  ['POST /posts/:post/replies', { text: 'Hello' }, ALL],
  ['PATCH /replies/:reply', { text: 'Changed' }, ['author']],
  ['PATCH /replies/:reply', { isExpertOpinion: true }, ['coach', 'admin']],
  ['PATCH /replies/:reply', { isExpertOpinion: false }, ['coach', 'admin']],
  ['PATCH /replies/:reply', { hidden: true }, ['admin']],
  ['DELETE /replies/:reply', undefined, ['author']],
  ['POST /replies/:reply/reports', {}, ['mate', 'coach', 'admin']],
  ['DELETE /replies/:reply/reports', undefined, ['admin']],
])('%s with %j is for %j only', async (line, body, allowed) => {
  const [method, path] = line.split(' ');
  const fill = await newThread();
  for (const [name, user] of Object.entries({ ...strangers, ...members }))
    if (!allowed.includes(name)) expect(await user.status(method, fill(path), body), name).toBe(403);
  for (const name of allowed) expect(await members[name].status(method, fill(path), body), name).toBeLessThan(300);
});

test('a change with one field too many changes nothing', async () => {
  const fill = await newThread();
  expect(await author.status('PATCH', fill('/replies/:reply'), { text: 'Trust me', isExpertOpinion: true })).toBe(403);
  expect(await author.list(fill('/posts/:post/replies'))).toMatchObject([{ text: 'Because', isExpertOpinion: false }]);
});

test('a hidden post and its replies are for admins only, until it is restored', async () => {
  const fill = await newThread();
  await coach.patch(fill('/replies/:reply'), { isExpertOpinion: true });
  const { id } = await admin.patch(fill('/posts/:post'), { hidden: true });
  const listed = async (user, filter) =>
    (await user.list(`/clubs/${club.id}/feed?filter=${filter}`)).some((post) => post.id === id);
  for (const user of [author, mate, coach]) {
    for (const filter of ['all', 'questions', 'opinions']) expect(await listed(user, filter)).toBe(false);
    for (const line of [
      'GET /posts/:post',
      'GET /posts/:post/replies',
      'POST /posts/:post/replies',
      'PATCH /replies/:reply',
    ]) {
      const [method, path] = line.split(' ');
      expect(await user.status(method, fill(path), method === 'GET' ? undefined : { text: 'Hi' }), line).toBe(403);
    }
  }
  expect(await listed(admin, 'all')).toBe(true);
  await admin.patch(fill('/posts/:post'), { hidden: false });
  expect(await listed(mate, 'opinions')).toBe(true);
});

test('reports are seen by admins only, and end with hiding or dismissing', async () => {
  const { admin: moderator, id, join } = await newClub();
  const reporter = await join();
  const post = await moderator.post(`/clubs/${id}/posts`, { type: 'post', text: 'Hello' });
  const reply = await moderator.post(`/posts/${post.id}/replies`, { text: 'Buy this' });
  for (const path of [`/posts/${post.id}`, `/replies/${reply.id}`, `/replies/${reply.id}`])
    await reporter.post(`${path}/reports`, { reason: 'Spam' });
  expect(await moderator.list(`/clubs/${id}/feed/reported`)).toMatchObject([{ reports: ['Spam'], reportedReplies: 1 }]);
  expect((await moderator.list('/notices')).filter(({ kind }) => kind === 'report')).toHaveLength(2);
  expect(await reporter.get(`/posts/${post.id}`)).toMatchObject({ reports: null, reportedReplies: null });

  await moderator.patch(`/replies/${reply.id}`, { hidden: true });
  await moderator.delete(`/posts/${post.id}/reports`);
  expect(await moderator.list(`/clubs/${id}/feed/reported`)).toEqual([]);
  expect(await reporter.list(`/posts/${post.id}/replies`)).toEqual([]);
  expect((await reporter.get(`/posts/${post.id}`)).replyCount).toBe(0);
  expect(await moderator.list(`/posts/${post.id}/replies`)).toMatchObject([{ hidden: true }]);
});
