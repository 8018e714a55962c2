import { execSync } from 'node:child_process';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import { startProcess } from '../backend/test/process';
import { scratchFolder } from '../backend/test/scratch';
import { gpxFile } from '../backend/test/workouts';
import { fileForm } from '../backend/test/client';
import { openApp } from './support/browser';
import { button } from './support/fixtures';

test('the packed package, installed elsewhere, serves the API and the app through its command', async ({ browser }) => {
  test.setTimeout(600_000);
  const { path, remove } = scratchFolder();
  execSync(`npm pack --ignore-scripts --pack-destination "${path}"`, { stdio: 'pipe' });
  execSync('npm install --global --prefix . --prefer-offline --no-audit --no-fund ./*.tgz', {
    cwd: path,
    stdio: 'pipe',
  });
  const server = await startProcess({ DATA_DIR: join(path, 'data') }, join(path, 'bin/club-training'));
  try {
    const club = await server.newClub();
    const { sessions } = await club.admin.post(
      '/media',
      fileForm({ kind: 'workout', clubId: club.id }, 'run.gpx', gpxFile({})),
    );
    expect(sessions).toHaveLength(1);
    await expect(button(await openApp(browser, server.url, club.admin), 'Profile')).toBeVisible();
  } finally {
    await server.stop();
    remove();
  }
});
