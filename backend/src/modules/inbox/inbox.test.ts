import { expect, test, vi } from 'vitest';
import { startTestServer } from '../../../test/server';
import { notify } from './notify';

const { db, services, mails, runJob, newClub } = await startTestServer();
const titles = async (user) => (await user.list('/notices')).map(({ title }) => title);
const tell = (club, users, notice = {}) =>
  notify(db, new Date(), {
    clubId: club.id,
    userIds: users.map(({ id }) => id),
    actorId: null,
    kind: 'event',
    title: 'Camp cancelled',
    body: 'No snow',
    path: '/events/1',
    ...notice,
  });
const mailsTo = ({ email }) => mails.filter(({ to, subject }) => to === email && subject.includes('Camp'));

test('replies and opinions reach those whom they concern, and never the one who acted', async () => {
  const club = await newClub();
  const [asker, mate, coach] = [
    await club.join(),
    await club.join({ name: 'Mia' }),
    await club.join({ role: 'coach', name: 'Cem' }),
  ];
  const question = await asker.post(`/clubs/${club.id}/posts`, { type: 'question', text: 'Why?' });
  const reply = await mate.post(`/posts/${question.id}/replies`, { text: 'Because' });
  await coach.post(`/posts/${question.id}/replies`, { text: 'Quite' });
  await coach.patch(`/replies/${reply.id}`, { isExpertOpinion: true });
  expect(await titles(asker)).toEqual([
    'Expert opinion from Mia',
    'Cem answered your question',
    'Mia answered your question',
  ]);
  expect(await titles(mate)).toEqual(['Your reply is now an expert opinion', 'Cem also replied']);
  expect(await titles(coach)).toEqual([]);

  await mate.patch(`/replies/${reply.id}`, { text: 'Second thoughts' });
  expect((await asker.list('/notices')).map(({ body }) => body)).toEqual(['Quite', 'Second thoughts']);
  await club.admin.patch(`/replies/${reply.id}`, { hidden: true });
  expect(await titles(asker)).toEqual(['Cem answered your question']);
  await coach.delete('/me');
  expect(await titles(asker)).toEqual([]);
});

test('the unread count follows reading, and a notice is its owner’s alone', async () => {
  const [club, other] = [await newClub(), await newClub()];
  const athlete = await club.join();
  for (let count = 0; count < 3; count++) await tell(club, [athlete]);
  const page = await athlete.get('/notices?limit=2');
  expect((await athlete.get(`/notices?cursor=${page.nextCursor}`)).items).toHaveLength(1);
  for (const user of [club.admin, other.admin])
    expect(await user.status('POST', `/notices/${page.items[0].id}/read`)).toBe(403);
  await athlete.post(`/notices/${page.items[0].id}/read`);
  expect(await athlete.get('/notices/unread')).toEqual({ count: 2 });
  await athlete.post('/notices/read');
  expect(await athlete.get('/notices/unread')).toEqual({ count: 0 });
});

test('urgent notices are mailed once, unless the member turned that off or is out of the club', async () => {
  const club = await newClub();
  const [keen, quiet, removed] = [await club.join(), await club.join({ urgentMail: false }), await club.join()];
  await tell(club, [keen, quiet, removed], { urgent: true });
  await tell(club, [club.admin]);
  await club.admin.delete(`/clubs/${club.id}/members/${removed.id}`);
  await runJob('mail-notices');
  await quiet.patch('/me', { urgentMail: true });
  await runJob('mail-notices');
  expect([keen, quiet, removed, club.admin].map((user) => mailsTo(user).length)).toEqual([1, 0, 0, 0]);
  expect(mailsTo(keen)[0].text).toContain('/app/events/1');
  expect(await titles(removed)).not.toContain('Camp cancelled');
});

test('a mail that fails is sent on the next run, and holds up no other', async () => {
  const club = await newClub();
  const users = [await club.join(), await club.join()];
  await tell(club, users, { urgent: true });
  vi.spyOn(services.mailer, 'send').mockRejectedValueOnce(new Error('Mailbox full'));
  await runJob('mail-notices');
  expect(users.flatMap(mailsTo)).toHaveLength(1);
  await runJob('mail-notices');
  expect(users.map((user) => mailsTo(user).length)).toEqual([1, 1]);
});
