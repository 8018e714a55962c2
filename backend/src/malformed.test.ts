import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ADMITTED } from '../test/access-table';
import { fileForm } from '../test/client';
import { exampleOf, shapeOf } from '../test/examples';
import { startTestServer } from '../test/server';
import { buildWorld } from '../test/world';
import { MODULES } from './modules';

const server = await startTestServer();
const world = await buildWorld(server);

const BAD_TEXT = [
  '',
  'a\0b',
  '\ud800',
  "%_\\'",
  '2027-02-30',
  '0000-01-01',
  '1900-01-01',
  '2199-12-31',
  '2199-12-31T23:59:59Z',
  'Mars/Olympus',
  randomUUID(),
];
const BAD_VALUES = [...BAD_TEXT, null, true, -1, 0.5, 2 ** 31, 1e308, {}, [], [null], [randomUUID()]];
const BAD_CURSORS = [
  -1,
  1e30,
  [],
  ['0000-01-01T00:00:00Z', randomUUID()],
  ['2027-02-30', 'x'],
  ['a\0', randomUUID()],
].map((position) => Buffer.from(JSON.stringify(position)).toString('base64url'));

const withEachBad = (schema, valuesFor) =>
  Object.keys(shapeOf(schema).properties ?? {}).flatMap((name) =>
    valuesFor(name).map((value) => ({ ...exampleOf(schema, world), [name]: value })),
  );

function* requestsFor({ path, query, body, form }) {
  const url = (values) => `${world.pathOf(path)}?${new URLSearchParams(values)}`;
  const goodUrl = url(query ? exampleOf(query, world) : {});
  for (const [name] of path.matchAll(/:\w+/g)) {
    for (const bad of ['x', '%00', '%E0%A4%A', randomUUID(), '2027-02-30'])
      yield [world.pathOf(path.replace(name, bad)), body && exampleOf(body, world)];
  }
  for (const values of query
    ? withEachBad(query, (name) => (name === 'cursor' ? [...BAD_CURSORS, 'x'] : [...BAD_TEXT, -1, 1e30]))
    : [])
    yield [url(values)];
  for (const values of body ? [null, [], 'text', ...withEachBad(body, () => BAD_VALUES)] : []) yield [goodUrl, values];
  if (!form) return;
  yield* [
    [goodUrl, {}],
    [goodUrl, new FormData()],
  ];
  for (const kind of ['workout', 'photo']) {
    for (const bad of BAD_TEXT)
      yield [
        goodUrl,
        fileForm({ kind, clubId: world.ids.clubs, athleteId: world.people.owner.id }, bad || 'empty', bad),
      ];
  }
}

/** What ends a record, a membership or a sign-in comes last, so that the other routes still have something to work on. */
const lateness = ({ method, path }) => (method === 'DELETE' ? 200 - path.length : path === '/me/sign-out' ? 300 : 0);
const ENDPOINTS = MODULES.flatMap((module) => module.routes.map((route) => route.endpoint)).sort(
  (a, b) => lateness(a) - lateness(b),
);

test.each(ENDPOINTS)('$method $path answers malformed input without a 500', async (endpoint) => {
  const [admitted] = Object.entries(ADMITTED).find(([, routes]) =>
    routes.includes(`${endpoint.method} ${endpoint.path}`),
  );
  const caller = admitted.includes('owner') ? world.people.owner : world.founder;
  const failures = [];
  for (const [url, body] of requestsFor(endpoint)) {
    const answer = await caller.send(endpoint.method, url, body);
    if (answer.status >= 500 || (answer.status >= 400 && !answer.body.error?.code))
      failures.push({ url, body, status: answer.status });
  }
  expect(failures).toEqual([]);
});
