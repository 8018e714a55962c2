import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { startTestServer } from '../../../test/server';

const server = await startTestServer();
const RUN = { sport: 'run', startAt: '2026-05-03T20:00:00Z', durationSec: 3600, distanceM: 10_000 };

test('a hand entry is scored, dated in the athlete’s zone and listed', async () => {
  const club = await server.newClub({ timeZone: 'Australia/Brisbane' });
  const athlete = await club.join();
  const body = { ...RUN, id: randomUUID(), clubId: club.id, avgHr: 120 };
  const session = await athlete.post('/sessions', body);
  expect(session).toMatchObject({ tss: 50, date: '2026-05-04', title: 'Morning run', source: 'manual' });
  expect(await athlete.post('/sessions', body)).toEqual(session);
  expect(await club.admin.status('POST', '/sessions', body)).toBe(409);
  expect(await club.admin.list(`/athletes/${athlete.id}/sessions?from=2026-05-04&to=2026-05-04`)).toEqual([session]);
  expect(await (await club.join()).status('GET', `/athletes/${athlete.id}/sessions`)).toBe(403);
  expect(await (await server.newUser()).status('POST', '/sessions', { ...RUN, clubId: club.id })).toBe(403);
});
