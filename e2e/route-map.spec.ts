import { test, expect } from '@playwright/test';
import sharp from 'sharp';
import { fileForm } from '../backend/test/client';
import { startProcess } from '../backend/test/process';
import { scratchFolder } from '../backend/test/scratch';
import { fitFile } from '../backend/test/workouts';
import { BROWSER, openApp } from './support/browser';

// The map draws in software here, and the browser can resolve no name, so only the stand-in below ever answers.
const SEALED = [
  '--enable-unsafe-swiftshader',
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
];
test.use({ launchOptions: { ...BROWSER, args: [...BROWSER.args, ...SEALED] } });

const TOKEN = `pk.${Buffer.from('{"u":"sample","a":"sample"}').toString('base64url')}.sample`;
const RIDE_VIOLET = 0x8b5cf6;
const folder = scratchFolder();
let server, athlete, session;

test.beforeAll(async () => {
  server = await startProcess({ DATA_DIR: folder.path, MAPBOX_TOKEN: TOKEN });
  const club = await server.newClub();
  athlete = club.admin;
  const ride = fitFile({ durationSec: 900, lon: (second) => 8 + Math.sin(second / 150) / 100 });
  [session] = (await athlete.post('/media', fileForm({ kind: 'workout', clubId: club.id }, 'ride.fit', ride))).sessions;
});

test.afterAll(async () => {
  await server.stop();
  folder.remove();
});

/** Opens the session with a stand-in for Mapbox, whose tiles are empty and come with that status. */
async function openSession(browser, tileStatus) {
  const page = await openApp(browser, server.url, athlete, 'sessions');
  const [outside, scripts] = [[], []];
  page.on('request', (request) => request.resourceType() === 'script' && scripts.push(request.url()));
  await page.context().route(/^https:/, (route) => {
    const url = new URL(route.request().url());
    outside.push(url);
    const headers = { 'access-control-allow-origin': '*' };
    if (url.pathname.endsWith('.json')) {
      return route.fulfill({
        headers,
        json: { tiles: ['https://api.mapbox.com/v4/sample/{z}/{x}/{y}.vector.pbf'], attribution: '© Mapbox' },
      });
    }
    return route.fulfill({ headers, status: url.pathname.endsWith('.pbf') ? tileStatus : 200, body: '' });
  });
  const row = page.getByRole('button', { name: session.title });
  await expect(row).toBeVisible();
  expect(await page.locator('script[src*=mapbox]').count()).toBe(0);
  await row.click();
  return { page, outside, scripts };
}

const isTile = (url) => url.pathname.endsWith('.vector.pbf');

test('with a token the library loads on demand and draws the route, asking Mapbox for no style and sending no events', async ({
  browser,
}) => {
  const { page, outside, scripts } = await openSession(browser, 200);
  const map = page.getByRole('group', { name: 'The route on a map' });
  await map.scrollIntoViewIfNeeded();
  await expect.poll(() => outside.some(isTile)).toBe(true);
  const routePixels = async () => {
    const pixels = await sharp(await map.screenshot())
      .removeAlpha()
      .raw()
      .toBuffer();
    return pixels.filter((_, at) => at % 3 === 0 && pixels.readUIntBE(at, 3) === RIDE_VIOLET).length;
  };
  await expect.poll(routePixels).toBeGreaterThan(200);
  expect(scripts.join()).toContain('mapbox');
  expect(new Set(outside.map((url) => url.host))).toEqual(new Set(['api.mapbox.com']));
  expect(outside.filter((url) => !/^\/(v4|map-sessions)\//.test(url.pathname))).toEqual([]);
  expect(outside[0].searchParams.get('access_token')).toBe(TOKEN);
  await page.context().close();
});

test('when tiles fail, the route is a plain line', async ({ browser }) => {
  const { page, outside } = await openSession(browser, 500);
  await expect(page.getByText('The map could not be loaded.')).toBeVisible();
  await expect(page.getByRole('img', { name: 'The route as a line' })).toBeVisible();
  expect(outside.some(isTile)).toBe(true);
  await page.context().close();
});
