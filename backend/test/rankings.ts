/** Enters a session by hand: an hour's 10 km run unless `more` says otherwise. */
export const train = (athlete, club, startAt, more = {}) =>
  athlete.post('/sessions', { clubId: club.id, sport: 'run', startAt, durationSec: 3600, distanceM: 10_000, ...more });

export const boardOf = (viewer, club, query = '') => viewer.get(`/clubs/${club.id}/rankings?${query}`);

/** The viewer's own value in a table. */
export const ownValue = async (viewer, club, query = '') => (await boardOf(viewer, club, query)).me.value;
