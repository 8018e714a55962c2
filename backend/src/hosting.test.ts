import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';
import pg from 'pg';
import { SMTPServer } from 'smtp-server';
import { describe, expect, test } from 'vitest';
import { client } from '../test/client';
import { command, emptyHost, serveOn } from '../test/hosts';
import { freePort } from '../test/process';
import { startTestServer } from '../test/server';
import { buildApp } from './app';
import { startEmbedded } from './infra/database/embedded';

const server = await startTestServer({ CLUB_FOUNDERS: 'Chair@example.org', TRUSTED_PROXIES: '' });

test.each([
  [{ PORT: 'eighty' }, 'PORT:'],
  [{ PUBLIC_URL: 'https://club.example.org' }, 'SMTP_URL:'],
  [{ PUBLIC_URL: 'http://localhost/club' }, 'PUBLIC_URL:'],
  [{ MAPBOX_TOKEN: 'sk.secret' }, 'MAPBOX_TOKEN:'],
  [{ TRUSTED_PROXIES: 'yes' }, 'TRUSTED_PROXIES:'],
])('the bad setting %o stops the server with a message that names it', async (env, name) => {
  const { code, output } = await command([], env);
  expect([code, output.startsWith(name), output.includes('    at ')]).toEqual([1, true, false]);
});

test('--help lists the commands, and an unknown one fails', async () => {
  expect(await command(['--help'])).toEqual({ code: 0, output: expect.stringMatching(/backup.*restore.*test-mail/s) });
  expect((await command(['backups'])).code).toBe(1);
});

test('a route that does not say who may call it cannot be added', async () => {
  const careless = { routes: [], setUp: (app) => void app.get('/secrets', () => 'all of them') };
  await expect(buildApp(server.services, [careless])).rejects.toThrow('does not declare who may call it');
});

test('only the listed founders create clubs', async () => {
  const club = { name: 'Club', sports: ['swim'] };
  expect(await (await server.newUser()).status('POST', '/clubs', club)).toBe(403);
  expect(await (await server.signIn('chair@example.org')).status('POST', '/clubs', club)).toBe(200);
});

test('answers carry security headers, and a JSON body over 1 MB is refused', async () => {
  const { headers } = await server.anonymous.send('GET', '/health');
  expect(headers.get('content-security-policy')).toMatch(/default-src 'none';script-src 'self';/);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  const answer = await server.anonymous.send('POST', '/auth/link', { email: 'a'.repeat(1_100_000) });
  expect([answer.status, answer.body.error.message]).toEqual([413, expect.stringContaining('1 MB')]);
});

test('without a trusted proxy, a forwarded address does not get round the limit per network', async () => {
  server.clock.moveTo(new Date(Date.now() + 3_600_000));
  const statuses = [];
  for (let index = 0; index <= 200; index++) {
    const claiming = client(server.url, null, { 'x-forwarded-for': `192.0.2.${index}` });
    statuses.push(await claiming.status('POST', '/auth/link', { email: `member${index}@example.org` }));
  }
  expect(statuses.slice(-2)).toEqual([200, 429]);
});

test('mail goes through SMTP; when that fails, both the person and the log are told, without the address', async () => {
  const received = [];
  const onData = (stream, _session, done) => text(stream).then((mail) => done(null, received.push(mail)));
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData,
  });
  const port = await freePort();
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  const env = {
    ...(await emptyHost()),
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    MAIL_FROM: 'club@example.org',
    LOG_LEVEL: 'info',
  };
  const mailing = await serveOn(env);

  expect((await command(['test-mail', 'chair@example.org'], env)).code).toBe(0);
  await mailing.anonymous.post('/auth/link', { email: 'robin@example.org' });
  const [, token] = received[1].replaceAll('=\r\n', '').match(/\/app\/verify#token=3D([\w-]+)/);
  const signedIn = await mailing.anonymous.post('/auth/verify', { token });
  await client(mailing.url, signedIn.token).get('/me');

  await promisify(smtp.close).call(smtp);
  const answer = await mailing.anonymous.send('POST', '/auth/link', { email: 'robin@example.org' });
  expect(answer.body.error.code).toBe('mail_failed');
  await mailing.printed('could not be sent');
  for (const secret of ['robin@', token, signedIn.token]) expect(mailing.output()).not.toContain(secret);
  expect(await command(['test-mail', 'chair@example.org'], env)).toMatchObject({
    code: 1,
    output: expect.stringContaining('SMTP_URL'),
  });
});

describe('the embedded database', () => {
  test('syncs each commit to disk', async () => {
    const embedded = await startEmbedded((await emptyHost(false)).DATA_DIR);
    const pool = new pg.Pool(embedded.poolConfig);
    await pool.query('create table trial (n int)');
    const before = embedded.syncCount();
    await pool.query('insert into trial values (1)');
    expect(embedded.syncCount()).toBeGreaterThan(before);
    await pool.end();
    await embedded.stop();
  });

  test('refuses a second server, stops cleanly, and has its data after a restart', async () => {
    const env = await emptyHost(false);
    const first = await serveOn(env);
    const club = await first.newClub({ name: 'Kept' });
    expect(await command([], env)).toMatchObject({ code: 1, output: expect.stringContaining('another server') });
    expect(await first.stop()).toBe(0);
    const second = await serveOn(env);
    expect(await client(second.url, club.admin.token).get(`/clubs/${club.id}`)).toMatchObject({ name: 'Kept' });
  });
});
