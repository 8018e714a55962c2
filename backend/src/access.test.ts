import { expect, test } from 'vitest';
import { ADMITTED } from '../test/access-table';
import { client } from '../test/client';
import { startTestServer } from '../test/server';
import { buildWorld } from '../test/world';
import { MODULES } from './modules';

const server = await startTestServer();
const world = await buildWorld(server);
const ROUTES = MODULES.flatMap((module) => module.routes).map(({ endpoint }) => `${endpoint.method} ${endpoint.path}`);
const TABLE = Object.entries(ADMITTED).flatMap(([people, routes]) => routes.map((route) => [route, people]));

/** Access is checked before the body is read, so a body that is no JSON tries a write's access without changing anything. */
async function statusOf(route, token) {
  const [method, path] = route.split(' ');
  const headers = { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) };
  const response = await fetch(server.url + world.pathOf(path), {
    method,
    headers,
    body: method === 'GET' ? undefined : '{',
  });
  await response.arrayBuffer();
  return response.status;
}
const verdictOf = (status) => ([200, 400].includes(status) ? 'admitted' : status);

test('the table has every route', () => {
  expect(TABLE.map(([route]) => route).sort()).toEqual(ROUTES.toSorted());
});

test.each(TABLE)('%s admits %s', async (route, admitted) => {
  const [verdicts, expected] = [{}, {}];
  for (const [name, { token }] of Object.entries(world.people)) {
    verdicts[name] = verdictOf(await statusOf(route, token));
    expected[name] = admitted.split(' ').includes(name) ? 'admitted' : token ? 403 : 401;
  }
  expect(verdicts).toEqual(expected);
});

async function routesOpenTo(token) {
  const open = [];
  for (const [route, people] of TABLE) {
    if (!people.includes('anonymous') && verdictOf(await statusOf(route, token)) === 'admitted') open.push(route);
  }
  return open.sort();
}

test('an upload key opens the upload and nothing else', async () => {
  const { token } = await world.people.owner.post('/me/upload-key');
  expect(await routesOpenTo(token)).toEqual(['POST /media']);
});

test('an account that waits for its deletion can only see itself, take its data, cancel or sign out', async () => {
  await world.people.owner.delete('/me');
  const { token } = await server.signIn(world.people.owner.email);
  expect(await routesOpenTo(token)).toEqual(['DELETE /me/deletion', 'GET /me', 'GET /me/data', 'POST /me/sign-out']);
  expect(await client(server.url, world.people.coach.token).status('GET', `/sessions/${world.ids.sessions}`)).toBe(403);
});
