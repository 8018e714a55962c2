import { fileForm } from '../backend/test/client';
import { startProcess } from '../backend/test/process';
import { scratchSettings } from '../backend/test/scratch';
import { fitFile } from '../backend/test/workouts';
import { openApp } from './support/browser';
import { button, expect, field, shown, test } from './support/fixtures';

const INSTALLED = { serviceWorkers: 'allow' };
const diaryOf = async (user) => (await user.get('/food-entries')).items.map((entry) => entry.name);
const pending = (page) => page.getByText('Pending', { exact: true }).filter({ visible: true });
const onPosts = (page, handle) =>
  page.route('**/food-entries', (route) => (route.request().method() === 'POST' ? handle(route) : route.continue()));

async function addFood(page, name) {
  await button(page, 'Add food').click();
  for (const [label, value] of Object.entries({
    Name: name,
    Grams: '200',
    'kcal per 100 g': '130',
    'Carbs per 100 g': '28',
  }))
    await field(page, label).fill(value);
  await button(page, 'Save').click();
  await expect(button(page, new RegExp(`^${name} 200 g`))).toBeVisible();
}

async function openDiary(server, open, options = {}) {
  const { admin: user } = await server.newClub();
  const page = await open(user, 'nutrition', options);
  await expect(shown(page, 'Breakfast')).toBeVisible();
  return { user, page };
}

const storedKeys = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const db = await done(indexedDB.open('club-training'));
    return JSON.stringify([await done(db.transaction('entries').objectStore('entries').getAllKeys()), localStorage]);
  });

const untilInstalled = (page) => page.waitForFunction(() => navigator.serviceWorker.controller !== null);

async function signIn(server, page, { email }) {
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send link').click();
  const [, code] = (await server.mailTo(email)).match(/code (\w+)/);
  await field(page, 'Code').fill(code);
  await button(page, 'Sign in').click();
  await page.getByRole('tab', { name: 'Nutrition' }).click();
  await expect(shown(page, 'Breakfast')).toBeVisible();
}

test('acceptance 11: a food entry added offline shows "pending", survives a reload, then syncs', async ({
  server,
  open,
}) => {
  const { user, page } = await openDiary(server, open, INSTALLED);
  await untilInstalled(page);
  await page.context().setOffline(true);
  await addFood(page, 'Rice');
  await page.reload();
  await expect(pending(page)).toHaveCount(1);
  await expect(shown(page, /Offline · updated \d\d:\d\d · 1 waiting/)).toBeVisible();
  await expect(page.getByRole('group', { name: 'Day totals' })).toContainText('260 kcal');
  expect(await diaryOf(user)).toEqual([]);

  await page.context().setOffline(false);
  await expect(pending(page)).toHaveCount(0);
  await expect(button(page, /^Rice 200 g/)).toBeVisible();
  expect(await diaryOf(user)).toEqual(['Rice']);
});

test('with the server down, a reload shows the calendar and a session that was never opened, and writes wait for it', async ({
  browser,
}) => {
  const { env, remove } = await scratchSettings(false);
  let server = await startProcess(env);
  try {
    const club = await server.newClub();
    const [user, date] = [club.admin, new Date().toISOString().slice(0, 10)];
    await user.post(`/clubs/${club.id}/planned-sessions`, {
      athleteId: user.id,
      date,
      sport: 'swim',
      title: 'Pool intervals',
      durationMin: 45,
    });
    const ride = fitFile({ sport: 'bike', start: `${date}T00:00:00Z`, durationSec: 900, powerW: 200, hr: 140 });
    const { sessions } = await user.post('/media', fileForm({ kind: 'workout', clubId: club.id }, 'ride.fit', ride));
    const page = await openApp(browser, server.url, user, 'starts', INSTALLED);
    await untilInstalled(page);
    await expect.poll(() => storedKeys(page)).toContain('/sessions/:id/laps');
    await server.stop();

    await page.goto(`${server.url}/app/training`);
    await expect(shown(page, 'Pool intervals')).toBeVisible();
    await expect(shown(page, 'Offline')).toBeVisible();
    await page.goto(`${server.url}/app/sessions/${sessions[0].id}`);
    await expect(page.getByRole('img', { name: /^Power/ }).first()).toBeVisible();
    await page.goto(`${server.url}/app/nutrition`);
    await addFood(page, 'Soup');

    server = await startProcess({ ...env, PORT: server.port });
    await expect.poll(() => diaryOf(user), { timeout: 30_000 }).toEqual(['Soup']);
    await page.context().close();
  } finally {
    await server.stop();
    await remove();
  }
});

test('an answer that is dropped after the server saved gives one entry', async ({ server, open }) => {
  const { user, page } = await openDiary(server, open);
  let sent = 0;
  await onPosts(page, (route) => (++sent === 1 ? route.fetch().then(() => route.abort()) : route.continue()));
  await addFood(page, 'Rice');
  await expect.poll(() => sent).toBeGreaterThan(1);
  await expect(pending(page)).toHaveCount(0);
  expect(await diaryOf(user)).toEqual(['Rice']);
});

test('a 500 in the middle of ten queued writes delays them, in order, and a refusal blocks nothing', async ({
  server,
  open,
}) => {
  const { user, page } = await openDiary(server, open);
  const names = Array.from({ length: 10 }, (_, index) => `Food${index}`);
  await page.context().setOffline(true);
  for (const name of ['Odd', ...names]) await addFood(page, name);
  const faults = { Odd: 400, Food5: 500 };
  await onPosts(page, (route) => {
    const { name } = route.request().postDataJSON();
    const status = faults[name];
    delete faults[name];
    return status
      ? route.fulfill({ status, json: { error: { code: 'trial', message: 'Not this time' } } })
      : route.continue();
  });
  await page.context().setOffline(false);
  await expect.poll(() => diaryOf(user), { timeout: 60_000 }).toEqual(names);

  await button(page, /1 item could not be saved/).click();
  await expect(page.getByRole('dialog')).toContainText('Not this time');
  await button(page, 'Try again: Food: Odd').click();
  await expect.poll(() => diaryOf(user)).toEqual([...names, 'Odd']);
});

test('a 401 keeps the queue for that account, and another account never sees it', async ({ server, open }) => {
  const { user, page } = await openDiary(server, open);
  const { admin: other } = await server.newClub();
  await onPosts(page, (route) => route.abort());
  await addFood(page, 'Rice');
  await user.post('/me/sign-out', { everywhere: true });
  await page.unrouteAll();
  await page.reload();

  await signIn(server, page, other);
  await expect(page.getByText('Rice')).toHaveCount(0);
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await signIn(server, page, user);
  await expect(button(page, /^Rice 200 g/)).toBeVisible();
  await expect(pending(page)).toHaveCount(0);
  expect([await diaryOf(await server.signIn(user.email)), await diaryOf(other)]).toEqual([['Rice'], []]);
});

test('signing out warns of what waits, and then wipes the device', async ({ server, open }) => {
  const { user, page } = await openDiary(server, open);
  await page.context().setOffline(true);
  await addFood(page, 'Rice');
  await button(page, 'Profile').click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 item has not reached the server');
  await button(page, 'Sign out anyway').click();
  await expect(field(page, 'E-mail address')).toBeVisible();
  expect(await storedKeys(page)).not.toContain(user.id);
});

test('two tabs share one queue, and each write is sent once', async ({ server, open }) => {
  const { user, page } = await openDiary(server, open);
  const second = await page.context().newPage();
  await second.goto(page.url());
  await expect(shown(second, 'Breakfast')).toBeVisible();
  await page.context().setOffline(true);
  await addFood(page, 'Rice');
  await addFood(second, 'Beans');
  await expect(pending(page)).toHaveCount(2);

  const answered = [];
  page.context().on('response', (response) => response.request().method() === 'POST' && answered.push(response.url()));
  await page.context().setOffline(false);
  for (const tab of [page, second]) {
    await expect(pending(tab)).toHaveCount(0);
    await expect(button(tab, /^(Rice|Beans) 200 g/)).toHaveCount(2);
  }
  expect([await diaryOf(user), answered.length]).toEqual([['Rice', 'Beans'], 2]);
});

test('a slow server leaves the cached view, with a spinner', async ({ server, open }) => {
  const { page } = await openDiary(server, open);
  await addFood(page, 'Rice');
  await expect(pending(page)).toHaveCount(0);
  await page.route('**/food-entries?*', () => {});
  await page.reload();
  await expect(button(page, /^Rice 200 g/)).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Updating' })).toBeVisible();
});
