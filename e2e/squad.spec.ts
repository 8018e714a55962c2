import { button, expect, shown, test } from './support/fixtures';

test('the board names a silent athlete, and opens shared health, analytics and the calendar', async ({
  server,
  open,
}) => {
  const club = await server.newClub();
  const group = await club.newGroup('Juniors');
  const silent = await club.join({ name: 'Sam Silent', shareHealthWithCoaches: true });
  await club.join({ name: 'Nora New', groupIds: [group.id] });
  const startAt = new Date(Date.now() - 9 * 86_400_000).toISOString();
  await silent.post('/sessions', { clubId: club.id, sport: 'run', startAt, durationSec: 3600, distanceM: 10_000 });
  await silent.put(`/health-entries/${startAt.slice(0, 10)}`, { sleepH: 5.5 });

  const page = await open(club.admin, 'squad');
  await expect(shown(page, 'No session for 9 days')).toBeVisible();
  await expect(button(page, 'Health of Nora New')).toHaveCount(0);
  await button(page, 'Health of Sam Silent').click();
  await expect(page.getByRole('img', { name: /^Sleep.*last 5.5/ })).toBeVisible();
  await expect(button(page, 'Check in')).toHaveCount(0);
  await button(page, 'Back').click();
  await button(page, 'Analytics of Sam Silent').click();
  await expect(page).toHaveURL(/\/analytics/);
  await expect(page.getByRole('heading', { name: 'Sam Silent' })).toBeVisible();

  await page.goto(`${server.url}/app/squad`);
  await page.getByRole('radio', { name: 'Juniors' }).click();
  await expect(button(page, 'Analytics of Sam Silent')).toHaveCount(0);
  await button(page, /^Nora New/).click();
  await expect(page).toHaveURL(/\/training/);
  await expect(page.getByRole('heading', { name: 'Nora New' })).toBeVisible();
});
