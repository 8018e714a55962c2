import { z } from 'zod';
import { endpoint } from './endpoint';
import { byId, clientMadeId, day, id, listOf, paging, queryFlag, requiredText, text, whole } from './fields';
import { moment } from './moments';

const eventType = z.enum(['meeting', 'camp'], 'Choose a meeting or a camp');
const rsvpStatus = z.enum(['yes', 'no', 'maybe'], 'Answer yes, no or maybe');
export type RsvpStatus = z.infer<typeof rsvpStatus>;

const rsvp = z.object({
  status: rsvpStatus,
  waitlisted: z.boolean(),
  /** 1 is next to move up. */
  waitlistPlace: z.number().nullable(),
});
export type Rsvp = z.infer<typeof rsvp>;

const memberRsvp = rsvp.extend({ eventId: id, userId: id, name: z.string() });
export type MemberRsvp = z.infer<typeof memberRsvp>;

const clubEvent = z.object({
  id,
  clubId: id,
  /** Shared by the weeks of a repeating event. */
  seriesId: id.nullable(),
  groupId: id.nullable(),
  /** Null when the event is for the whole club. */
  groupName: z.string().nullable(),
  type: eventType,
  title: z.string(),
  startAt: z.string(),
  endAt: z.string(),
  /** The club's zone, which the wall times and days are in. */
  timeZone: z.string(),
  startWallTime: z.string(),
  endWallTime: z.string(),
  firstDay: z.string(),
  lastDay: z.string(),
  place: z.string(),
  notes: z.string(),
  capacity: z.number().nullable(),
  cancelled: z.boolean(),
  goingCount: z.number(),
  waitlistCount: z.number(),
  /** The caller's answer, or in an athlete's list that athlete's. */
  rsvp: rsvp.nullable(),
});
export type ClubEvent = z.infer<typeof clubEvent>;

const eventFields = z.object({
  type: eventType,
  title: requiredText(120),
  startAt: moment,
  endAt: moment,
  place: text(160),
  notes: text(2000).optional(),
  capacity: whole(1, 10_000).nullish(),
  groupId: id.nullish(),
});

export const newEvent = eventFields.extend({ ...clientMadeId, repeatWeeklyUntil: day.nullish() });
export type NewEvent = z.infer<typeof newEvent>;

const scope = z.enum(['one', 'following']);
export type EventScope = z.infer<typeof scope>;

const eventChanges = eventFields.extend({ cancelled: z.boolean(), scope }).partial();
export type EventChanges = z.infer<typeof eventChanges>;

const eventRange = z.object({ ...paging, from: day.optional(), to: day.optional() });
const eventFilter = eventRange.extend({ upcoming: queryFlag.optional() });
export type EventFilter = z.infer<typeof eventFilter>;

export const eventsApi = {
  create: endpoint('POST /clubs/:id/events', 'Add a meeting or a camp, once or weekly', {
    params: byId,
    body: newEvent,
    response: clubEvent,
  }),
  list: endpoint('GET /clubs/:id/events', 'The events that are meant for you, by start', {
    params: byId,
    query: eventFilter,
    response: listOf(clubEvent),
  }),
  get: endpoint('GET /events/:id', 'An event', { params: byId, response: clubEvent }),
  update: endpoint('PATCH /events/:id', 'Change, cancel or restore an event, or it and the following weeks', {
    params: byId,
    body: eventChanges,
    response: clubEvent,
  }),
  remove: endpoint('DELETE /events/:id', 'Delete a cancelled event, or it and the following cancelled weeks', {
    params: byId,
    query: z.object({ scope: scope.optional() }),
  }),
  answer: endpoint('PUT /events/:id/rsvp', 'Say whether you are coming', {
    params: byId,
    body: z.object({ status: rsvpStatus }),
    response: rsvp,
  }),
  rsvps: endpoint('GET /events/:id/rsvps', 'The answers, in the order given', {
    params: byId,
    query: z.object(paging),
    response: listOf(memberRsvp),
  }),
  ics: endpoint('GET /events/:id/calendar.ics', 'The event, or it and the following weeks, for a calendar app', {
    params: byId,
    query: z.object({ scope: scope.optional() }),
  }),
  attended: endpoint('GET /athletes/:id/events', 'The events at which an athlete has a place, by start', {
    params: byId,
    query: eventRange,
    response: listOf(clubEvent),
  }),
};
