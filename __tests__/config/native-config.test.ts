import { execSync } from 'node:child_process';

import packageJson from '@/package.json';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', {
    env: { ...process.env, EXPO_OFFLINE: '1' },
  }).toString(),
);
const { android, ios } = config._internal.modResults;

it('declares only the Android permissions that the app uses', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissions.sort()).toEqual([
    'INTERNET',
    'READ_CALENDAR',
    'READ_CONTACTS',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
});

it('asks for no iOS entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

it('rotates on an iPhone', () => {
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toContain(
    'UIInterfaceOrientationLandscapeLeft',
  );
});

it('has the same version as package.json', () => {
  expect(config.version).toBe(packageJson.version);
});
