import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { addEvent, noticesOf, NOW } from '../../../test/races';
import { startTestServer } from '../../../test/server';

const server = await startTestServer();
beforeEach(() => server.clock.moveTo(NOW));

const WEEKLY = { startAt: '2027-03-16T19:00', endAt: '2027-03-16T20:30', repeatWeeklyUntil: '2027-04-06' };

async function weekly() {
  const club = await server.newClub({ timeZone: 'Europe/Vienna' });
  const id = randomUUID();
  await addEvent(club, { ...WEEKLY, id });
  await addEvent(club, { ...WEEKLY, id });
  const read = () => club.admin.list(`/clubs/${club.id}/events`);
  const paths = (await read()).map((event) => `/events/${event.id}`);
  return { club, paths, column: async (name) => (await read()).map((event) => event[name]) };
}

test('weekly repeats keep their local time across a clock change, and are made once', async () => {
  const { column } = await weekly();
  expect(await column('startAt')).toEqual(
    ['03-16T18', '03-23T18', '03-30T17', '04-06T17'].map((at) => `2027-${at}:00:00.000Z`),
  );
  expect((await column('endWallTime')).map((time) => time.slice(11))).toEqual(Array(4).fill('20:30'));
});

test('one week or the rest can be edited, and a week’s own edit stays', async () => {
  const { club, paths, column } = await weekly();
  await club.admin.patch(paths[2], { place: 'Lake' });
  await club.admin.patch(paths[1], {
    scope: 'following',
    place: 'Pool',
    startAt: '2027-03-24T06:00',
    endAt: '2027-03-24T07:00',
  });
  expect(await column('startWallTime')).toEqual(
    ['03-16T19', '03-24T06', '03-31T06', '04-07T06'].map((at) => `2027-${at}:00`),
  );
  expect(await column('place')).toEqual(['Pool', 'Pool', 'Lake', 'Pool']);
});

test('one week or the rest can be cancelled, with one notice that is mailed to those expected', async () => {
  const { club, paths, column } = await weekly();
  const [coming, silent] = [await club.join(), await club.join()];
  await club.admin.patch(paths[0], { cancelled: true });
  for (const path of paths.slice(2)) await coming.put(`${path}/rsvp`, { status: 'yes' });
  await club.admin.patch(paths[2], { cancelled: true, scope: 'following' });
  expect(await column('cancelled')).toEqual([true, false, true, true]);
  expect(await noticesOf(coming)).toEqual(['Club swim is cancelled', 'Club swim is cancelled']);
  await server.runJob('mail-notices');
  const mailed = server.mails.filter((mail) => mail.subject.includes('cancelled')).map((mail) => mail.to);
  expect([mailed, await noticesOf(silent)]).toEqual([[coming.email], await noticesOf(coming)]);
  expect(await coming.status('PUT', `${paths[0]}/rsvp`, { status: 'yes' })).toBe(409);
  expect(await club.admin.status('DELETE', paths[1])).toBe(409);
  await club.admin.delete(`${paths[0]}?scope=following`);
  expect(await column('cancelled')).toEqual([false]);
});

test('a camp is on each of its local days, and in the calendar of those with a place', async () => {
  const club = await server.newClub({ timeZone: 'Pacific/Auckland' });
  const camp = await addEvent(club, {
    type: 'camp',
    startAt: '2027-03-12T06:00',
    endAt: '2027-03-15T00:00',
    capacity: 1,
  });
  const [placed, waiting] = [await club.join(), await club.join()];
  for (const user of [placed, waiting]) await user.put(`${camp.path}/rsvp`, { status: 'yes' });
  const countOn = async (day) =>
    (await placed.list(`/clubs/${club.id}/events?from=2027-03-${day}&to=2027-03-${day}`)).length;
  expect(await Promise.all([11, 12, 13, 14, 15].map(countOn))).toEqual([0, 1, 1, 1, 0]);
  expect(await club.admin.list(`/athletes/${placed.id}/events`)).toMatchObject([
    { firstDay: '2027-03-12', lastDay: '2027-03-14' },
  ]);
  expect(await waiting.list(`/athletes/${waiting.id}/events`)).toEqual([]);
});

test('a group’s event is for that group, and stays with those who answered when the group goes', async () => {
  const club = await server.newClub();
  const group = await club.newGroup();
  const [inside, outside] = [await club.join({ groupIds: [group.id] }), await club.join()];
  const { path } = await addEvent(club, { groupId: group.id });
  expect([await noticesOf(inside), await noticesOf(outside)]).toEqual([['New meeting: Club swim'], []]);
  await inside.put(`${path}/rsvp`, { status: 'yes' });
  await club.admin.delete(`/groups/${group.id}`);
  expect(await inside.get(path)).toMatchObject({ goingCount: 1 });
  expect(await outside.list(`/clubs/${club.id}/events`)).toEqual([]);
  expect(await outside.status('PUT', `${path}/rsvp`, { status: 'yes' })).toBe(403);
});

test('the calendar file has each week in UTC, and text stays text', async () => {
  const { club, paths } = await weekly();
  await club.admin.patch(paths[1], { title: 'Swim; easy,\rEND:VEVENT' });
  const lines = (await club.admin.get(`${paths[1]}/calendar.ics?scope=following`)).split(/\r\n?/);
  expect(lines.filter((line) => line.startsWith('DTSTART'))).toEqual(
    ['0323T18', '0330T17', '0406T17'].map((at) => `DTSTART:2027${at}0000Z`),
  );
  expect(lines).toEqual(expect.arrayContaining(['SUMMARY:Swim\\; easy\\,\\nEND:VEVENT', 'SEQUENCE:1']));
  expect(lines.filter((line) => line === 'END:VEVENT')).toHaveLength(3);
});

test.each([
  ['endAt', { endAt: '2027-03-16T17:00:00Z' }],
  ['capacity', { capacity: 0 }],
  ['repeatWeeklyUntil', { repeatWeeklyUntil: '2027-03-20' }],
  ['repeatWeeklyUntil', { repeatWeeklyUntil: '2040-01-01' }],
])('a bad %s is refused by name', async (field, fields) => {
  await expect(addEvent(await server.newClub(), fields)).rejects.toThrow(new RegExp(`400 .*"field":"${field}"`));
});

test('only coaches and admins run events, and another club reaches nothing', async () => {
  const [club, other] = [await server.newClub(), await server.newClub()];
  const [athlete, coach, event] = [await club.join(), await club.join({ role: 'coach' }), await addEvent(club)];
  const forStaff = [
    ['POST', `/clubs/${club.id}/events`, event],
    ['PATCH', event.path, { cancelled: true }],
    ['DELETE', event.path],
    ['GET', `/athletes/${coach.id}/events`],
  ];
  const forMembers = [
    ...['', '/rsvps', '/calendar.ics'].map((tail) => ['GET', event.path + tail]),
    ['GET', `/clubs/${club.id}/events`],
    ['PUT', `${event.path}/rsvp`, { status: 'yes' }],
  ];
  for (const call of forStaff) expect(await athlete.status(...call)).toBe(403);
  for (const call of [...forStaff, ...forMembers]) expect(await other.admin.status(...call)).toBe(403);
  expect(await coach.status('PATCH', event.path, { groupId: (await other.newGroup()).id })).toBe(403);
  expect(await coach.patch(event.path, { title: 'Long swim' })).toMatchObject({ title: 'Long swim', place: 'Pool' });
});
