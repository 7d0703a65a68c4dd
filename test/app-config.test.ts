import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import withOfflineRelease from '@/plugins/with-offline-release';

let config;
let manifest;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  config = JSON.parse(output);
  manifest = config._internal.modResults.android.manifest.manifest;
});

test('the main Android manifest requests only the expected permissions', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']);

  expect(permissions.sort()).toEqual([
    'android.permission.INTERNET',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.VIBRATE',
  ]);
});

test('the Android release manifest removes INTERNET', async () => {
  const platformProjectRoot = mkdtempSync(path.join(tmpdir(), 'noonmark-'));

  await withOfflineRelease({}).mods.android.dangerous({ modRequest: { platformProjectRoot } });

  const releaseManifest = readFileSync(
    path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
    'utf8',
  );
  rmSync(platformProjectRoot, { recursive: true });
  expect(config.plugins).toContain('./plugins/with-offline-release.js');
  expect(releaseManifest).toContain(
    'android:name="android.permission.INTERNET" tools:node="remove"',
  );
});

test('Android cloud backup is disabled', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS has no push entitlement', () => {
  expect(config._internal.modResults.ios.entitlements).not.toHaveProperty('aps-environment');
});
