import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { packages } from '../package-lock.json';

const EXPECTED_PERMISSIONS = [
  'CAMERA',
  // expo-screen-capture registers a callback at launch that requires it.
  'DETECT_SCREEN_CAPTURE',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'USE_BIOMETRIC',
  'USE_EXACT_ALARM',
  'USE_FINGERPRINT',
  'VIBRATE',
  // The camera requires it on Android 7 to 9.
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const introspectConfig = (variant) => {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, APP_VARIANT: variant, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  const { manifest } = android.manifest;
  const permissions = manifest['uses-permission'].map((entry) => entry.$);
  return {
    ...ios,
    application: manifest.application[0].$,
    permissions,
    blockedNames: permissions
      .filter((entry) => entry['tools:node'] === 'remove')
      .map((entry) => entry['android:name']),
  };
};

/** Gradle merges these manifests at build time, so introspection does not show them. */
const listLibraryPermissions = () =>
  Object.keys(packages)
    .filter(Boolean)
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .flatMap((manifestPath) => [
      ...fs
        .readFileSync(manifestPath, 'utf8')
        .matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map((match) => match[1]);

describe('the default configuration', () => {
  let config;

  beforeAll(() => {
    config = introspectConfig('');
  });

  test('blocks every Android permission that is not expected', () => {
    const names = new Set([
      ...config.permissions.map((entry) => entry['android:name']),
      ...listLibraryPermissions(),
    ]);

    expect([...names].filter((name) => !config.blockedNames.includes(name)).sort()).toEqual(
      EXPECTED_PERMISSIONS,
    );
  });

  test('declares SCHEDULE_EXACT_ALARM only up to API 32', () => {
    expect(config.permissions).toContainEqual({
      'android:name': 'android.permission.SCHEDULE_EXACT_ALARM',
      'android:maxSdkVersion': '32',
    });
  });

  test('disables Android cloud backup', () => {
    expect(config.application['android:allowBackup']).toBe('false');
  });

  test('has the time-sensitive entitlement and no push entitlement', () => {
    expect(config.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('has only the expected iOS permission prompts, in our own words', () => {
    const prompts = Object.entries(config.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(prompts.sort()).toEqual(
      ['CalendarsFullAccess', 'Calendars', 'Camera', 'FaceID', 'PhotoLibrary'].map((name) => [
        `NS${name}UsageDescription`,
        expect.stringMatching(/^Duly /),
      ]),
    );
  });
});

test('the development variant can reach Metro', () => {
  expect(introspectConfig('development').blockedNames).not.toContain('android.permission.INTERNET');
});
