import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import packageLock from '../../package-lock.json';

function runExpo(commandArguments: string[], settings = {}) {
  const env = {
    ...process.env,
    NODE_ENV: 'development',
    EXPO_NO_DOTENV: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...settings,
  };
  return execFileSync('npx', ['expo', ...commandArguments], { env, encoding: 'utf8', stdio: 'pipe' });
}

/** Gradle merges these manifests into the app's own. */
function listLibraryPermissions() {
  return Object.keys(packageLock.packages)
    .map((directory) => `${directory}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .flatMap((path) => [
      ...readFileSync(path, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

describe('the generated native configuration', () => {
  let modResults;
  beforeAll(() => {
    modResults = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))._internal.modResults;
  });

  it('adopts the iOS scene life cycle', () => {
    expect(modResults.ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  it('declares only the Android permissions in use', () => {
    const entries = modResults.android.manifest.manifest['uses-permission'].map((element) => element.$);
    const permissions = new Set([
      ...listLibraryPermissions(),
      ...entries.map((entry) => entry['android:name']),
    ]);
    entries
      .filter((entry) => entry['tools:node'] === 'remove')
      .forEach((entry) => permissions.delete(entry['android:name']));

    expect([...permissions].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.READ_CALENDAR',
      'android.permission.READ_CONTACTS',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
      'android.permission.WRITE_CALENDAR',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it("declares only the iOS permissions in use, each with the app's own purpose text", () => {
    const entries = Object.entries(modResults.ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );
    const purposeText = expect.stringMatching(/^Coincide /);

    expect(Object.fromEntries(entries)).toEqual({
      NSCalendarsFullAccessUsageDescription: purposeText,
      NSCalendarsUsageDescription: purposeText,
      NSCameraUsageDescription: purposeText,
      NSContactsUsageDescription: purposeText,
      NSPhotoLibraryUsageDescription: purposeText,
    });
  });
});

it.each(['', 'http://coincide.example'])('stops a release build with EXPO_PUBLIC_API_URL="%s"', (url) => {
  expect(() => runExpo(['config'], { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: url })).toThrow(
    'requires an https:// URL in EXPO_PUBLIC_API_URL',
  );
});
