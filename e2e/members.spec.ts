import { button, expect, field, shown, test } from './support/fixtures';

const membersOf = (club) => club.admin.list(`/clubs/${club.id}/members`);

test('an admin fills a new group from a search, renames it and deletes it', async ({ server, open }) => {
  const club = await server.newClub();
  for (const name of ['Zoë Berg', 'Tom Berg', 'Ida Moss']) await club.join({ name });
  const page = await open(club.admin, 'club/members');
  await field(page, 'Search members').fill('ZOE');
  await expect(shown(page, 'Zoë Berg')).toBeVisible();
  await expect(shown(page, 'Tom Berg')).toBeHidden();

  await button(page, 'Groups').click();
  await button(page, 'New group').click();
  await field(page, 'Name').fill('Bergs');
  await field(page, 'Search members').fill('berg');
  await button(page, 'Choose all 2').click();
  await button(page, 'Save').click();
  await button(page, /^Bergs 2 members/).click();
  await field(page, 'Name').fill('Juniors');
  await page.getByRole('checkbox', { name: 'Tom Berg' }).click();
  await button(page, 'Save').click();
  await button(page, /^Juniors 1 member/).click();
  await button(page, 'Delete group').click();
  await button(page, 'Delete').click();
  await expect(shown(page, 'No groups yet')).toBeVisible();
});

test('with approval on, a newcomer who follows the new link waits until the admin lets them in', async ({
  server,
  open,
}) => {
  const club = await server.newClub();
  const page = await open(club.admin, 'club/members', { permissions: ['clipboard-read', 'clipboard-write'] });
  await button(page, 'Club settings').click();
  await page.getByRole('switch', { name: 'Approve new members' }).click();
  await button(page, 'Save').click();
  await button(page, 'Invite').click();
  await expect(page.getByRole('img', { name: /^QR code/ })).toBeVisible();
  await button(page, 'Replace the code').click();
  await button(page, 'Replace').click();
  await expect(shown(page, club.inviteCode)).toBeHidden();
  await button(page, 'Copy link').click();
  const link = await page.evaluate(() => navigator.clipboard.readText());
  await button(page, 'Back').click();

  const newcomer = await open(await server.newUser({ name: 'Ida Moss' }), link.split('/app/')[1]);
  await button(newcomer, /^Join/).last().click();
  await expect(shown(newcomer, /You asked to join/)).toBeVisible();
  await button(page, 'Approve Ida Moss').click();
  await expect(shown(page, '2 members')).toBeVisible();
  await expect(shown(newcomer, /You asked to join/)).toBeHidden({ timeout: 20_000 });
});

test('an admin changes a role, removes the member and allows them back', async ({ server, open }) => {
  const club = await server.newClub();
  const ida = await club.join({ name: 'Ida Moss' });
  const page = await open(club.admin, 'club/members');
  await button(page, /^Ida Moss/).click();
  await page.getByRole('radio', { name: 'Admin', exact: true }).click();
  await page.getByRole('switch', { name: 'Also coaches' }).click();
  await button(page, 'Save').click();
  await button(page, /^Ida Moss Admin Coach/).click();
  await button(page, 'Remove from club').click();
  await button(page, 'Remove').click();
  await page.getByRole('radio', { name: 'Removed' }).click();
  await button(page, 'Allow back: Ida Moss').click();
  await expect(shown(page, 'Ida Moss can join again')).toBeVisible();
  expect(await ida.post('/clubs/join', { inviteCode: club.inviteCode })).toMatchObject({ role: 'athlete' });
});

test('an athlete leaves, and the last admin names a successor to step down or leave', async ({ server, open }) => {
  const club = await server.newClub();
  const [tom, ida, zoe] = [
    await club.join({ name: 'Tom' }),
    await club.join({ name: 'Ida' }),
    await club.join({ name: 'Zoe' }),
  ];
  const athlete = await open(tom, 'club/members');
  await button(athlete, 'Leave club').click();
  await button(athlete, 'Leave').click();
  await expect(shown(athlete, 'Find your club')).toBeVisible();

  const founder = await open(club.admin, `members/${club.admin.id}`);
  await founder.waitForLoadState('networkidle');
  await founder.getByRole('radio', { name: 'Coach', exact: true }).click();
  await button(founder, 'Save').click();
  await button(founder, /^Ida/).click();
  await button(founder, 'Hand over').click();
  await expect(founder).not.toHaveURL(/members\//);

  const heir = await open(ida, 'club-settings');
  await button(heir, 'Leave club').click();
  await button(heir, /^Zoe/).click();
  await button(heir, 'Hand over and leave').click();
  await expect(shown(heir, 'Find your club')).toBeVisible();
  expect(await membersOf(club)).toMatchObject([
    { userId: club.admin.id, role: 'coach' },
    { userId: zoe.id, role: 'admin' },
  ]);
});
