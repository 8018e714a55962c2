import { z } from 'zod';
import { THRESHOLD_KINDS } from '../training/thresholds';
import { role } from './clubs';
import { endpoint } from './endpoint';
import { day, decimal, id, listOf, paging, requiredText, timeZone, whole } from './fields';

export const sex = z.enum(['f', 'm', 'x'], 'Choose one');
export type Sex = z.infer<typeof sex>;

export const thresholdValues = z.object({
  weightKg: decimal(15, 300),
  maxHr: whole(100, 240),
  restingHr: whole(25, 120),
  ftpW: whole(30, 700).nullable(),
  thresholdPaceSecPerKm: z
    .int('Enter a pace such as 4:45')
    .min(120, 'At least 2:00')
    .max(900, 'At most 15:00')
    .nullable(),
  swimThresholdSecPer100m: z
    .int('Enter a pace such as 1:45')
    .min(45, 'At least 0:45')
    .max(360, 'At most 6:00')
    .nullable(),
});

/** An athlete's thresholds on one day. */
export const thresholds = z.record(z.enum(THRESHOLD_KINDS), z.number().nullable());

export const profile = thresholdValues.extend({
  name: requiredText(80),
  birthYear: whole(1900, 2100),
  sex,
  timeZone,
});

const preferences = z.object({
  shareToAllClubs: z.boolean(),
  shareHealthWithCoaches: z.boolean(),
  urgentMail: z.boolean(),
});

export const myClub = z.object({
  id,
  name: z.string(),
  timeZone: z.string(),
  role,
  /** Whether this member sees athletes' training data: a coach, or an admin who also coaches. */
  coaches: z.boolean(),
  awaitingApproval: z.boolean(),
});
export type MyClub = z.infer<typeof myClub>;

export const user = preferences.extend({
  id,
  email: z.string(),
  name: z.string().nullable(),
  birthYear: z.number().nullable(),
  sex: sex.nullable(),
  weightKg: z.number().nullable(),
  maxHr: z.number().nullable(),
  restingHr: z.number().nullable(),
  ftpW: z.number().nullable(),
  thresholdPaceSecPerKm: z.number().nullable(),
  swimThresholdSecPer100m: z.number().nullable(),
  timeZone: z.string(),
  /** The zone's present offset, so that the app knows "today" without zone tables. */
  utcOffsetMin: z.number(),
  createdAt: z.string(),
  deletionRequestedAt: z.string().nullable(),
  clubs: z.array(myClub),
});
export type User = z.infer<typeof user>;

export const profileChanges = profile.extend(preferences.shape).extend({ effectiveFrom: day }).partial();
export type ProfileChanges = z.infer<typeof profileChanges>;

/** How long a deletion can be cancelled. */
export const DELETION_GRACE_DAYS = 14;

const pushToken = z.object({ token: requiredText(400), platform: z.enum(['ios', 'android']) });
export type PushToken = z.infer<typeof pushToken>;

/** The id changes with the time or the wording, so a device compares only ids with what it has scheduled. */
const reminder = z.object({ id: z.string(), at: z.string(), title: z.string(), body: z.string() });
export type Reminder = z.infer<typeof reminder>;

export const accountApi = {
  me: endpoint('GET /me', 'The signed-in user', { response: user }),
  update: endpoint('PATCH /me', 'Change the profile', { body: profileChanges, response: user }),
  requestDeletion: endpoint('DELETE /me', 'Ask for the account to be deleted, and sign out everywhere', {
    response: user,
  }),
  cancelDeletion: endpoint('DELETE /me/deletion', 'Keep the account after all', { response: user }),
  download: endpoint('GET /me/data', "A zip of all the user's records and original files", {}),
  registerDevice: endpoint('PUT /me/push-token', 'Name the device that schedules reminders', { body: pushToken }),
  reminders: endpoint('GET /me/reminders', 'The coming reminders for a device to schedule, soonest first', {
    query: z.object(paging),
    response: listOf(reminder),
  }),
  timeZones: endpoint('GET /time-zones', 'The names of all time zones', {
    response: z.object({ names: z.array(z.string()) }),
  }),
};
