import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { expect, test } from '@playwright/test';
import { scratchFolder } from '../backend/test/scratch';

test('expo prebuild gives projects with the link scheme, the file types and only the permissions in use', () => {
  const { path, remove } = scratchFolder();
  for (const name of ['app.config.ts', 'package.json', 'assets'])
    cpSync(join('frontend', name), join(path, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(path, 'node_modules'));
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: path, env, stdio: 'pipe' });
  const [plist, entitlements, manifest] = [
    'ios/ClubTraining/Info.plist',
    'ios/ClubTraining/ClubTraining.entitlements',
    'android/app/src/main/AndroidManifest.xml',
  ].map((name) => readFileSync(join(path, name), 'utf8'));
  remove();

  for (const text of ['<string>clubtraining</string>', 'com.garmin.fit', 'com.topografix.gpx', 'com.garmin.tcx'])
    expect(plist).toContain(text);
  const purposes = [...plist.matchAll(/<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g)];
  expect(purposes.map(([, what]) => what).sort()).toEqual([
    'Camera',
    'Microphone',
    'PhotoLibrary',
    'SpeechRecognition',
  ]);
  for (const [, , text] of purposes) expect(text).toMatch(/^Club Training /);
  expect(plist).not.toContain('remote-notification');
  expect(entitlements).not.toContain('aps-environment');

  for (const text of ['android:scheme="clubtraining"', 'application/gpx+xml', 'android:allowBackup="false"'])
    expect(manifest).toContain(text);
  const permissions = [...manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"([^>]*)>/g)];
  const named = (removed) =>
    permissions
      .filter(([, , rest]) => rest.includes('tools:node="remove"') === removed)
      .map(([, name]) => name)
      .sort();
  expect(named(true)).toEqual(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'RECEIVE', 'SYSTEM_ALERT_WINDOW']);
  expect(named(false)).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});
