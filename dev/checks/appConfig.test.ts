import { execFileSync } from 'node:child_process';
import { REPOSITORY_DIRECTORY } from '../stack/service';

type ManifestElement = { $: Record<string, string> };

interface NativeConfig {
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
  android: {
    manifest: { manifest: { 'uses-permission': ManifestElement[]; application: ManifestElement[] } };
    gradleProperties: object[];
  };
}

/** Runs the config plugins, and returns what they would write to the native projects. */
function introspectConfig(): NativeConfig {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: REPOSITORY_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
  });
  return JSON.parse(output)._internal.modResults;
}

const { ios, android } = introspectConfig();

it('declares only the Android permissions that the app uses', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name']?.replace('android.permission.', ''));

  // The camera needs WRITE_EXTERNAL_STORAGE before Android 10.
  expect(permissions.sort()).toEqual([
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

it('keeps the queue and the refresh token out of Android backups', () => {
  expect(android.manifest.manifest.application[0]?.$['android:allowBackup']).toBe('false');
});

it('raises the AsyncStorage limit on Android to 64 MB', () => {
  expect(android.gradleProperties).toContainEqual({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' });
});

it('has the time-sensitive notification entitlement', () => {
  expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
});

it('lets iOS wake the app for a silent push and for the background refresh', () => {
  expect(ios.infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['remote-notification', 'processing']));
});

it('does not ask for the microphone on iOS', () => {
  expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
});
