import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const onPath = (name) =>
  process.env.PATH.split(delimiter)
    .map((folder) => join(folder, name))
    .find(existsSync);

/** The system's Chromium, or the one that CHROMIUM names. */
export const BROWSER = {
  executablePath: process.env.CHROMIUM ?? onPath('chromium') ?? onPath('chromium-browser') ?? onPath('google-chrome'),
  args: [
    '--disable-gpu',
    '--disable-quic',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
  ],
};

export const PHONE = { width: 390, height: 844 };
export const WIDE = { width: 1280, height: 860 };

/** Opens the app at a path below /app/ in a browser of its own, signed in as the user if there is one. */
export async function openApp(browser, url, user, path = '', options = {}) {
  const value = user && JSON.stringify({ serverUrl: url, userId: user.id, token: user.token });
  const origins = user ? [{ origin: url, localStorage: [{ name: 'club-training-sign-in', value }] }] : [];
  const context = await browser.newContext({
    viewport: PHONE,
    timezoneId: 'UTC',
    serviceWorkers: 'block',
    storageState: { cookies: [], origins },
    ...options,
  });
  const page = await context.newPage();
  page.setDefaultTimeout(20_000);
  const errors = [];
  page.on('pageerror', (error) => errors.push(error.message));
  // The browser logs every refused or failed request, and tests cause those on purpose.
  page.on(
    'console',
    (message) =>
      message.type() === 'error' &&
      !/Failed to load resource|WebSocket connection/.test(message.text()) &&
      errors.push(message.text()),
  );
  await page.goto(`${url}/app/${path}`);
  return Object.assign(page, { errors });
}

/** Waits until a screen has its title and all of its data. */
export async function untilSettled(page) {
  await page.getByRole('heading').first().waitFor();
  await page.waitForLoadState('networkidle');
  await page.getByRole('progressbar', { name: 'Loading', exact: true }).first().waitFor({ state: 'hidden' });
}
