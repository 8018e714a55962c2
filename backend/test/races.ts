export const NOW = '2027-03-01T12:00:00.000Z';

export const RACE = {
  name: 'Lake Triathlon',
  date: '2027-06-13T07:00:00.000Z',
  place: 'Lido',
  sport: 'triathlon',
  distances: ['Sprint', 'Olympic'],
  registrationCloses: '2027-03-20T12:00:00.000Z',
};

/** The club's admin adds a race. Its `path` comes with it. */
export async function addRace(club, fields = {}) {
  const race = await club.admin.post(`/clubs/${club.id}/competitions`, { ...RACE, ...fields });
  return { ...race, path: `/competitions/${race.id}` };
}

export const addPastRace = (club, day, fields = {}) =>
  addRace(club, { date: `${day}T09:00:00Z`, registrationCloses: `${day}T08:00:00Z`, ...fields });

export async function addEvent(club, fields = {}) {
  const event = await club.admin.post(`/clubs/${club.id}/events`, {
    type: 'meeting',
    title: 'Club swim',
    place: 'Pool',
    startAt: '2027-03-16T18:00:00.000Z',
    endAt: '2027-03-16T19:30:00.000Z',
    ...fields,
  });
  return { ...event, path: `/events/${event.id}` };
}

/** The titles in a user's inbox, oldest first. */
export const noticesOf = async (user) => (await user.list('/notices')).map((notice) => notice.title).reverse();
