import { beforeEach, expect, test } from 'vitest';
import { addEvent, noticesOf, NOW } from '../../../test/races';
import { startTestServer } from '../../../test/server';

const server = await startTestServer();
beforeEach(() => server.clock.moveTo(NOW));

async function setUp(capacity, size) {
  const club = await server.newClub();
  const { path } = await addEvent(club, { capacity });
  const users = await Promise.all(Array.from({ length: size }, () => club.join()));
  const say = (index, status = 'yes') => users[index].put(`${path}/rsvp`, { status });
  async function standing() {
    const coming = (await club.admin.list(`${path}/rsvps`)).filter((rsvp) => rsvp.status === 'yes');
    const indexes = (waitlisted) =>
      coming
        .filter((rsvp) => rsvp.waitlisted === waitlisted)
        .map((rsvp) => users.findIndex((user) => user.id === rsvp.userId));
    return { going: indexes(false), waiting: indexes(true) };
  }
  return { club, path, users, say, standing };
}

test('the waitlist keeps its order and moves up by itself', async () => {
  const { club, path, users, say, standing } = await setUp(1, 4);
  for (const index of [0, 1, 2, 3]) await say(index);
  expect(await say(1)).toEqual({ status: 'yes', waitlisted: true, waitlistPlace: 1 });
  expect((await users[3].get(path)).rsvp.waitlistPlace).toBe(3);
  await say(0, 'maybe');
  await say(0);
  expect(await standing()).toEqual({ going: [1], waiting: [2, 3, 0] });
  expect([await noticesOf(users[1]), await noticesOf(users[0])]).toEqual([['You have a place: Club swim'], []]);
  await club.admin.patch(path, { capacity: 3 });
  await club.admin.patch(path, { capacity: 2 });
  await say(1, 'no');
  expect(await standing()).toEqual({ going: [2, 3], waiting: [0] });
  await club.admin.patch(path, { capacity: null });
  expect((await standing()).waiting).toEqual([]);
  server.clock.moveTo('2027-03-17T00:00:00Z');
  await expect(say(1)).rejects.toThrow('409');
});

// The taps truly overlap only with TEST_DATABASE_URL: the embedded database has one connection.
test('simultaneous taps never overfill an event or skip anyone', async () => {
  const { users, say, standing } = await setUp(5, 20);
  const answers = await Promise.all([...users, ...users].map((_, tap) => say(tap % 20)));
  expect(answers.filter((answer) => !answer.waitlisted)).toHaveLength(10);
  const { going, waiting } = await standing();
  expect([going.length, waiting.length]).toEqual([5, 15]);
  await Promise.all(going.map((index) => say(index, 'no')));
  expect(await standing()).toEqual({ going: waiting.slice(0, 5), waiting: waiting.slice(5) });
});

test('leaving or asking to be deleted frees a place, and coming back joins the back', async () => {
  const { club, users, say, standing } = await setUp(2, 5);
  for (const index of users.keys()) await say(index);
  await users[0].delete(`/clubs/${club.id}/members/${users[0].id}`);
  expect(await standing()).toEqual({ going: [1, 2], waiting: [3, 4] });
  await users[1].delete('/me');
  await expect.poll(() => noticesOf(users[3]), { timeout: 20_000 }).toEqual(['You have a place: Club swim']);
  await users[0].post('/clubs/join', { inviteCode: club.inviteCode });
  expect(await standing()).toEqual({ going: [2, 3], waiting: [4, 0] });
});
