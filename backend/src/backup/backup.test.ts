import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { openPromise } from 'yauzl';
import { client } from '../../test/client';
import { command, emptyHost, serveOn } from '../../test/hosts';
import { buildWorld } from '../../test/world';
import { packagePath } from '../paths';

/** A backup's entries, each as its sorted lines. Rows are parsed, since each PostgreSQL spells its JSON its own way. */
async function contentsOf(path) {
  const contents = {};
  const zip = await openPromise(path);
  for await (const entry of zip.eachEntry()) {
    const content = await text(await zip.openReadStreamPromise(entry));
    contents[entry.fileName] = entry.fileName.endsWith('.ndjson')
      ? content
          .split('\n')
          .filter(Boolean)
          .sort()
          .map((line) => JSON.parse(line))
      : content;
  }
  return contents;
}

async function backUp(env) {
  const path = join(env.DATA_DIR, 'club.zip');
  expect(await command(['backup', path], env)).toMatchObject({ code: 0 });
  return path;
}

// With TEST_DATABASE_URL set, this goes from the embedded database to PostgreSQL and back.
test('a backup taken while serving restores whole into either kind of database', { timeout: 240_000 }, async () => {
  const [first, second, third] = [await emptyHost(false), await emptyHost(), await emptyHost(false)];
  const world = await buildWorld(await serveOn(first));
  const { owner } = world.people;
  const original = await backUp(first);

  expect(await command(['restore', original], second)).toMatchObject({ code: 0 });
  expect(await command(['restore', await backUp(second)], third)).toMatchObject({ code: 0 });
  expect(await contentsOf(await backUp(third))).toEqual(await contentsOf(original));

  const moved = client((await serveOn(second)).url, owner.token);
  const paths = [
    '/me',
    '/sessions/:id',
    '/sessions/:id/samples',
    '/athletes/:id/power-curve?period=all',
    '/clubs/:id/feed',
    '/clubs/:id/rankings?period=month&metric=load',
    '/media/:key',
    `/media/${world.photoKey}`,
  ];
  for (const path of paths.map(world.pathOf)) expect(await moved.get(path)).toEqual(await owner.get(path));
});

const RELEASES = packagePath('backend/test/releases');

test.each(readdirSync(RELEASES).filter((name) => name.endsWith('.zip')))(
  'the data of release %s opens whole',
  { timeout: 240_000 },
  async (name) => {
    const [env, released] = [await emptyHost(), join(RELEASES, name)];
    expect(await command(['restore', released], env)).toMatchObject({ code: 0 });
    const { 'manifest.json': _manifest, ...stored } = await contentsOf(released);
    expect(await contentsOf(await backUp(env))).toMatchObject(stored);
    expect(await command(['restore', released], env)).toMatchObject({
      code: 1,
      output: expect.stringContaining('in use'),
    });

    const session = stored['tables/sessions.ndjson'][0];
    const { email } = stored['tables/users.ndjson'].find((user) => user.id === session.user_id);
    const owner = await (await serveOn(env)).signIn(email);
    expect(await owner.get(`/sessions/${session.id}`)).toMatchObject({ avgPowerW: 210, tss: session.tss });
    expect((await owner.get(`/sessions/${session.id}/samples`)).hr).toContain(140);
  },
);

test('a file that is no backup is refused with the reason', async () => {
  const env = await emptyHost();
  writeFileSync(join(env.DATA_DIR, 'notes.zip'), 'not a zip');
  expect(await command(['restore', join(env.DATA_DIR, 'notes.zip')], env)).toMatchObject({
    code: 1,
    output: expect.stringContaining('cannot be read as a backup'),
  });
});
