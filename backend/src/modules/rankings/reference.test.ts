import { randomUUID } from 'node:crypto';
import { urlOf } from '@club/core/contract/endpoint';
import { SPORTS, TRAINING_SPORTS } from '@club/core/training/sports';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/server';

const server = await startTestServer();
const { db } = server;
const [viewer, otherClub] = [await server.newUser(), await server.newClub()];

const dayAt = (offset) => new Date(Date.UTC(2026, 0, 1 + offset)).toISOString().slice(0, 10);
const days = fc.integer({ min: -12, max: 12 }).map(dayAt);
const seldom = fc.nat(4).map((number) => number === 2);
const sometimes = (arbitrary) => fc.tuple(seldom, arbitrary).map(([given, value]) => (given ? value : undefined));
/** Often close to a rounding edge of a common value, so that ties and near ties happen. */
const amount = (common, edge) => fc.oneof(fc.integer({ min: common - edge, max: common + edge }), fc.nat(common * 4));

const sessions = fc.record({
  sport: fc.constantFrom(...SPORTS),
  date: days,
  durationSec: amount(3600, 31).map((seconds) => seconds + 1),
  distanceM: amount(10_000, 6),
  elevGainM: amount(500, 1),
  elevLossM: amount(500, 1),
  tss: amount(5000, 51).map((hundredths) => hundredths / 100),
  source: fc.constantFrom('file', 'manual'),
  ebike: seldom,
  liftServed: seldom,
  fate: fc.constantFrom('shared', 'shared', 'shared', 'both', 'edited', 'elsewhere', 'excluded', 'deleted'),
});
const members = fc.record({
  sex: fc.constantFrom('f', 'm', 'x'),
  birthYear: fc.constantFrom(1986, 1987, 1995, 1996, 1997),
  inGroup: fc.boolean(),
  state: fc.constantFrom('active', 'active', 'active', 'active', 'active', 'removed', 'pending', 'out', 'deleting'),
  sessions: fc.array(sessions, { maxLength: 25, size: 'max' }),
});
const choices = fc.record({
  period: fc.constantFrom('week', 'month', 'year'),
  metric: fc.constantFrom('hours', 'distance', 'load', 'climb', 'descent', 'days'),
  date: days,
  inGroup: seldom,
  sport: sometimes(fc.constantFrom(...TRAINING_SPORTS)),
  sex: sometimes(fc.constantFrom('f', 'm')),
  ageGroup: sometimes(fc.constant('30-39')),
  recordedOnly: seldom,
});

async function storeSession(clubId, userId, { fate, ...facts }) {
  const [id, now] = [randomUUID(), new Date()];
  const stale = fate === 'edited' && {
    date: dayAt(0),
    sport: 'run',
    durationSec: 5,
    distanceM: 5,
    tss: 5,
    ebike: true,
  };
  const rest = { title: 'Session', startAt: now, createdAt: now, elapsedSec: 1, loadFormula: 'none', loadVersion: 1 };
  await db
    .insertInto('sessions')
    .values({ id, userId, ...rest, ...facts, ...stale })
    .execute();
  const clubIds = { both: [clubId, otherClub.id], elsewhere: [otherClub.id] }[fate] ?? [clubId];
  await db
    .insertInto('sessionShares')
    .values(clubIds.map((each) => ({ sessionId: id, clubId: each })))
    .execute();
  if (fate === 'edited') await db.updateTable('sessions').set(facts).where('id', '=', id).execute();
  if (fate === 'deleted') await db.deleteFrom('sessions').where('id', '=', id).execute();
  if (fate === 'excluded' || fate === 'both') {
    const from = fate === 'both' ? otherClub.id : clubId;
    await db
      .insertInto('rankingExclusions')
      .values({ clubId: from, sessionId: id, reason: 'No', createdAt: now })
      .execute();
  }
}

async function storeMember(clubId, groupId, member) {
  const [userId, now, { sex, birthYear, state }] = [randomUUID(), new Date(), member];
  const deletionRequestedAt = state === 'deleting' ? now : null;
  await db
    .insertInto('users')
    .values({ id: userId, email: userId, sex, birthYear, deletionRequestedAt, createdAt: now })
    .execute();
  const status = ['removed', 'pending'].includes(state) ? state : 'active';
  await db.insertInto('memberships').values({ clubId, userId, role: 'athlete', status, joinedAt: now }).execute();
  if (state === 'out') await db.insertInto('rankingOptOuts').values({ clubId, userId }).execute();
  if (member.inGroup) await db.insertInto('groupMembers').values({ groupId, userId, joinedOn: '2020-01-01' }).execute();
  for (const session of member.sessions) await storeSession(clubId, userId, session);
  return { ...member, userId };
}

/** Counts weeks from Monday 5 January 1970, and months and years from year 0. */
function periodNumber(period, day) {
  const [year, month] = day.split('-').map(Number);
  return { week: Math.floor((Date.parse(day) / 86_400_000 - 4) / 7), month: year * 12 + month, year }[period];
}

/** The rules written out plainly, in whole seconds, metres and hundredths, with none of the product's code. */
function reference(club, choice, periodsBack = 0) {
  const wanted = periodNumber(choice.period, choice.date) - periodsBack;
  const lastDay = Array.from({ length: 800 }, (_, index) => dayAt(400 - index)).find(
    (day) => periodNumber(choice.period, day) === wanted,
  );
  const ageOf = (member) => Number(lastDay.slice(0, 4)) - member.birthYear;
  const [perUnit, step] = { hours: [3600, 60], distance: [1, 10], load: [100, 100] }[choice.metric] ?? [1, 1];
  const rows = club
    .filter((member) => member.state === 'active' && (member.inGroup || !choice.inGroup))
    .filter((member) => (choice.sex ?? member.sex) === member.sex)
    .filter((member) => !choice.ageGroup || (ageOf(member) >= 30 && ageOf(member) <= 39))
    .map((member) => {
      const counted = member.sessions
        .filter((each) => ['shared', 'both', 'edited'].includes(each.fate) && each.sport !== 'transition')
        .filter((each) => periodNumber(choice.period, each.date) === wanted)
        .filter(
          (each) => (choice.sport ?? each.sport) === each.sport && (each.source === 'file' || !choice.recordedOnly),
        );
      const sum = (of) => counted.reduce((total, each) => total + of(each), 0);
      const helped = (each) => each.ebike || each.liftServed || each.sport === 'alpine';
      const total = {
        hours: sum((each) => each.durationSec),
        distance: sum((each) => (helped(each) && !choice.sport ? 0 : each.distanceM)),
        load: sum((each) => Math.round(each.tss * 100)),
        climb: sum((each) => (helped(each) ? 0 : each.elevGainM)),
        descent: sum((each) => each.elevLossM),
        days: new Set(counted.map((each) => each.date)).size,
      }[choice.metric];
      return {
        userId: member.userId,
        value: total / perUnit,
        shown: Math.round(total / step),
        sessions: counted.length,
      };
    });
  return rows.map((row) => ({ ...row, place: 1 + rows.filter((other) => other.shown > row.shown).length }));
}

const sumOf = (rows) => rows.reduce((sum, row) => sum + row.value, 0);

async function checkTable(clubId, groupId, club, choice) {
  const at = (path) =>
    urlOf(
      { path: `/clubs/${clubId}/rankings${path}` },
      { query: { ...choice, groupId: choice.inGroup ? groupId : null } },
    );
  const [rows, expected, before] = [await viewer.list(at('')), reference(club, choice), reference(club, choice, 1)];
  expect(rows).toHaveLength(expected.length);
  expect(rows.map((row) => row.place)).toEqual(expected.map((row) => row.place).sort((a, b) => a - b));
  for (const { userId, place, value, sessions } of expected) {
    const row = rows.find((each) => each.userId === userId);
    const previousPlace = before.find((each) => each.userId === userId && each.shown > 0)?.place ?? null;
    expect(row).toMatchObject({ place, value, sessions, previousPlace });
    expect(sumOf(row.bySport)).toBeCloseTo(value, 6);
  }
  if (rows[0]) expect(sumOf(await viewer.list(at(`/members/${rows[0].userId}`)))).toBeCloseTo(rows[0].value, 6);
  const winners = (await viewer.get(at('/history'))).periods.at(-2).winners.map((row) => row.userId);
  expect(winners.sort()).toEqual(
    before
      .filter((row) => row.place === 1 && row.shown > 0)
      .map((row) => row.userId)
      .sort(),
  );
}

test('the tables of random clubs match a plain reference', { timeout: 240_000 }, async () => {
  const clubs = fc.array(members, { minLength: 3, maxLength: 9 });
  await fc.assert(
    fc.asyncProperty(clubs, fc.array(choices, { minLength: 14, maxLength: 14 }), async (people, tables) => {
      const { id } = await viewer.post('/clubs', { name: 'Random', sports: ['swim'] });
      await viewer.put(`/clubs/${id}/rankings/me`, { stayingOut: true });
      const group = await viewer.post(`/clubs/${id}/groups`, { name: 'Squad' });
      const club = [];
      for (const member of people) club.push(await storeMember(id, group.id, member));
      for (const choice of tables) await checkTable(id, group.id, club, choice);
    }),
    { seed: 6, numRuns: 12, endOnFailure: true },
  );
});
