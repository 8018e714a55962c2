import { addDays } from '@club/core/calendar/days';
import { fileForm } from './client';
import { fitFile } from './workouts';

/** A Wednesday. */
export const TODAY = '2027-03-03';
export const NOON = `${TODAY}T12:00:00Z`;
export const daysAgo = (days) => addDays(TODAY, -days);

/** A new member with shortcuts for training so many days before `TODAY`, and for reading their own analytics. */
export async function trainee(club, profile = {}) {
  const member = await club.join({ ftpW: 250, ...profile });
  return {
    ...member,
    read: (what) => member.get(`/athletes/${member.id}/${what}`),
    async upload(ago, options) {
      const file = fitFile({ start: `${daysAgo(ago)}T06:00:00Z`, ...options });
      return (await member.post('/media', fileForm({ kind: 'workout', clubId: club.id }, 'a.fit', file))).sessions[0];
    },
    /** An hour with a load of 100, unless the fields say otherwise. */
    byHand: (ago, fields = {}) =>
      member.post('/sessions', {
        sport: 'run',
        startAt: `${daysAgo(ago)}T03:00:00Z`,
        durationSec: 3600,
        effort: 10,
        ...fields,
      }),
  };
}
