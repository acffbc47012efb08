import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';

/** The native files that a build would get, after every config plugin. */
async function introspect(serverUrl: string) {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_SERVER_URL: serverUrl,
    IOS_APP_ID: 'ABCDE12345.com.example.fleet',
    ANDROID_PACKAGE: 'com.example.fleet',
  };
  const command = ['expo', 'config', '--type', 'introspect', '--json'];
  const { stdout } = await promisify(execFile)('npx', command, { cwd: import.meta.dirname, env });
  return JSON.parse(stdout);
}

const config = await introspect('https://fleet.example.com');
const { ios, android } = config._internal.modResults;

test('iOS gets its ids, the passkey domain, HTTPS only, and our own texts', () => {
  expect(config.ios).toMatchObject({
    appleTeamId: 'ABCDE12345',
    bundleIdentifier: 'com.example.fleet',
  });
  expect(ios.entitlements).toEqual({
    'com.apple.developer.associated-domains': ['webcredentials:fleet.example.com'],
  });
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  expect(ios.infoPlist.UIBackgroundModes).toContain('location');

  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(texts.map(([key]) => key.replace(/^NS|UsageDescription/g, '')).sort()).toEqual([
    'Camera',
    'FaceID',
    'LocalNetwork',
    'LocationAlwaysAndWhenInUse',
    'LocationWhenInUse',
    'Motion',
  ]);
  expect(texts.join()).not.toContain('$(PRODUCT_NAME)');
});

test('Android gets only the permissions that we use, and no backup', () => {
  const { 'uses-permission': listed, application } = android.manifest.manifest;
  const permissions = (action?: string) =>
    listed
      .filter(({ $ }) => $['tools:node'] === action)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();

  expect(permissions()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
  expect(permissions('remove')).toEqual([
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(application[0].$['android:allowBackup']).toBe('false');
  expect(application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
});

test('an address that passkeys cannot use stops the build', async () => {
  await expect(introspect('http://fleet.example.com')).rejects.toThrow(
    /such as https:.*EXPO_PUBLIC_SERVER_URL/s,
  );
});
