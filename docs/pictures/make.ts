// Takes the manual's pictures from the demo: npm run build && npx tsx docs/pictures/make.ts
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { startDemoProcess } from '../../backend/test/process';
import { BROWSER, openApp, PHONE, untilSettled, WIDE } from '../../e2e/support/browser';
import { tour } from '../../e2e/support/tour';

const [demo, browser] = await Promise.all([startDemoProcess(), chromium.launch(BROWSER)]);
await demo.printed('complete', 600);

async function shoot(role, path, options, prepare = async (_page) => {}) {
  const page = await openApp(browser, demo.url, await demo.as(role), path, options);
  await prepare(page);
  await untilSettled(page);
  await page.waitForTimeout(1000);
  return page.screenshot();
}
const save = (picture, name) => picture.png({ palette: true }).toFile(`${import.meta.dirname}/${name}.png`);

const [, , ride] = (await tour(demo.as)).find(([, name]) => name === 'Session');
const GAP = 16;
const phones = [];
for (const [index, path] of ['training', ride, 'power-curve', 'club/rankings'].entries()) {
  const input = await shoot('athlete', path, { colorScheme: index % 2 ? 'dark' : 'light' });
  phones.push({ input, top: GAP, left: GAP + index * (PHONE.width + GAP) });
}
const ground = {
  width: GAP + phones.length * (PHONE.width + GAP),
  height: PHONE.height + 2 * GAP,
  channels: 3,
  background: '#94a3b8',
};
await save(sharp({ create: ground }).composite(phones), 'phone');
await save(
  sharp(
    await shoot('coach', 'training', { viewport: WIDE }, (page) =>
      page.getByRole('radio', { name: 'Long course' }).click(),
    ),
  ),
  'desk',
);
await Promise.all([browser.close(), demo.stop()]);
