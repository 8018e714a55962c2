import { addDays } from '@club/core/calendar/days';
import type { PushToken, Reminder } from '@club/core/contract/account';
import type { Start } from '@club/core/contract/competitions';
import type { Caller } from '../../http/caller';
import { dayIn, instantIn } from '../../infra/clock';
import type { Db } from '../../infra/database/database';
import { sha256 } from '../../infra/secrets';
import type { Services } from '../../services';
import { startsOf } from '../competitions';
import { plansOf, type AthletePlan } from '../plans';

const PLANNED_DAYS_AHEAD = 28;
const TWO_HOURS_MS = 2 * 3_600_000;

export async function registerDevice(db: Db, caller: Caller, device: PushToken): Promise<void> {
  await db
    .insertInto('pushTokens')
    .values({ ...device, tokenId: caller.tokenId, userId: caller.id })
    .onConflict((clash) => clash.column('tokenId').doUpdateSet(device))
    .execute();
}

function reminder(instant: Date, title: string, body: string): Reminder {
  const at = instant.toISOString();
  return { id: sha256(JSON.stringify([at, title, body])), at, title, body };
}

/** One for each morning, naming all of that day's sessions. */
function planReminders(plans: AthletePlan[], timeZone: string): Reminder[] {
  const open = plans.filter((plan) => plan.status === 'planned' && plan.absence === null);
  return [...new Set(open.map((plan) => plan.date))].map((date) => {
    const lines = open
      .filter((plan) => plan.date === date)
      .map((plan) => `${plan.title} (${Math.round(plan.durationMin)} min)`);
    return reminder(instantIn(timeZone, `${date}T07:00`), 'Training today', lines.join(', '));
  });
}

function raceReminders({ name, place, date, day, startWallTime }: Start, timeZone: string): Reminder[] {
  const body = `${place}, start at ${startWallTime.slice(11)} local time`;
  const evening = (daysBefore: number): Date => instantIn(timeZone, `${addDays(day, -daysBefore)}T18:00`);
  return [
    reminder(evening(7), `One week to ${name}`, body),
    reminder(evening(1), `${name} is tomorrow`, body),
    reminder(new Date(Date.parse(date) - TWO_HOURS_MS), `Two hours to ${name}`, body),
  ].filter(({ at }) => at < date);
}

/** Worked out here, and not on the device, because only the server knows when a zone's clocks change. */
export async function comingReminders({ db, clock }: Services, { id, timeZone }: Caller): Promise<Reminder[]> {
  const now = clock.now();
  const today = dayIn(timeZone, now);
  const [plans, starts] = await Promise.all([
    plansOf(db, { userIds: [id], from: today, to: addDays(today, PLANNED_DAYS_AHEAD), now }),
    startsOf(db, [id], { from: addDays(today, -1) }),
  ]);
  return [...planReminders(plans, timeZone), ...starts.flatMap((start) => raceReminders(start, timeZone))]
    .filter(({ at }) => at > now.toISOString())
    .sort((a, b) => a.at.localeCompare(b.at));
}
