import { randomUUID } from 'node:crypto';
import { addDays } from '@club/core/calendar/days';
import sharp from 'sharp';
import { fileForm } from './client';
import { until } from './process';
import { fitFile, zipFile } from './workouts';

const ride = (start) =>
  fitFile({ sport: 'bike', start, durationSec: 1500, powerW: 210, hr: 140, speedMps: 8, altM: 400, gps: true });

/** A small club that holds one of every kind of record, made through the API, and a person of every standing. */
export async function buildWorld(server) {
  const club = await server.newClub();
  const founder = club.admin;
  const at = `/clubs/${club.id}`;
  const group = await club.newGroup();
  const owner = await club.join({ groupIds: [group.id], ftpW: 250 });
  const [mate, coach, admin, removed] = [
    await club.join(),
    await club.join({ role: 'coach' }),
    await club.join({ role: 'admin' }),
    await club.join({ role: 'coach' }),
  ];
  await founder.delete(`${at}/members/${removed.id}`);
  const outsider = (await server.newClub()).admin;

  const today = new Date().toISOString().slice(0, 10);
  const on = (days, time = '09:00') => `${addDays(today, days)}T${time}:00Z`;
  const workout = { sport: 'bike', title: 'Endurance', durationMin: 60, targetType: 'hrZone', targetValue: 'Z2' };
  const race = { name: 'Lake race', place: 'The lake', sport: 'triathlon', distances: ['Sprint'] };

  const plan = await coach.post(`${at}/planned-sessions`, { ...workout, groupId: group.id, date: today });
  const upload = await owner.post('/media', fileForm({ kind: 'workout', clubId: club.id }, 'ride.fit', ride(on(-1))));
  const [session] = upload.sessions;
  const archive = await owner.post(
    '/imports',
    fileForm({ clubId: club.id }, 'history.zip', await zipFile({ 'old.fit': ride(on(-40)) })),
  );
  await until('finished import', async () => (await owner.get(`/imports/${archive.id}`)).status === 'done');

  const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'blue' } })
    .jpeg()
    .toBuffer();
  const photo = await owner.post('/media', fileForm({ kind: 'photo' }, 'photo.jpg', picture));
  const post = await owner.post(`${at}/posts`, {
    type: 'question',
    text: 'Wetsuit? "Yes" \\ 🏊\nor not',
    photoKeys: [photo.key],
  });
  const reply = await owner.post(`/posts/${post.id}/replies`, { text: 'The water is 19°' });
  await coach.post(`/posts/${post.id}/replies`, { text: 'Wear it' });
  await mate.put(`/posts/${post.id}/kudos`);
  await mate.post(`/replies/${reply.id}/reports`, { reason: 'Off topic' });

  const event = await coach.post(`${at}/events`, {
    type: 'meeting',
    title: 'Meeting',
    startAt: on(3),
    endAt: on(3, '11:00'),
    place: 'Club house',
  });
  await owner.put(`/events/${event.id}/rsvp`, { status: 'yes' });
  const competition = await admin.post(`${at}/competitions`, { ...race, date: on(20), registrationCloses: on(10) });
  await owner.post(`/competitions/${competition.id}/registrations`, { distance: 'Sprint' });
  const pastRace = await admin.post(`${at}/competitions`, { ...race, date: on(-20), registrationCloses: on(-30) });
  await admin.put(`/competitions/${pastRace.id}/results/${owner.id}`, {
    distance: 'Sprint',
    status: 'finished',
    finishSec: 4321.5,
    place: 7,
  });
  await owner.put(`/health-entries/${today}`, { weightKg: 70.4, sleepH: 7.5 });
  const food = await owner.post('/food-entries', {
    date: today,
    meal: 'lunch',
    name: 'Rice',
    grams: 200,
    kcalPer100: 130,
    carbsPer100: 28,
  });

  /** The record that `:id` means, by the first part of a route's path. */
  const ids = {
    clubs: club.id,
    groups: group.id,
    athletes: owner.id,
    sessions: session.id,
    imports: archive.id,
    'planned-sessions': plan.id,
    posts: post.id,
    replies: reply.id,
    events: event.id,
    competitions: competition.id,
    'food-entries': food.id,
    workouts: (await coach.post(`${at}/workouts`, workout)).id,
    feedback: (await coach.post(`/sessions/${session.id}/feedback`, { text: 'Well paced' })).id,
    absences: (await owner.post('/absences', { kind: 'away', from: addDays(today, 5), to: addDays(today, 6) })).id,
    notices: (await owner.list('/notices'))[0].id,
  };
  const params = {
    userId: owner.id,
    sessionId: session.id,
    key: upload.key,
    date: today,
    batchId: randomUUID(),
    distanceM: 1000,
    kind: 'ftpW',
    effectiveFrom: today,
  };

  /** A route's path, filled with the owner's records. */
  const pathOf = (route) =>
    route.replace(/:(\w+)/g, (_, name) => (name === 'id' ? ids[route.split('/')[1]] : params[name]));

  return {
    today,
    ids,
    pathOf,
    founder,
    photoKey: photo.key,
    fileKey: upload.key,
    people: { anonymous: server.anonymous, outsider, removed, mate, owner, coach, admin },
  };
}
