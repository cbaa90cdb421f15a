import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import withoutCloudBackup from '@/plugins/withoutCloudBackup';

const APP = join(__dirname, '..');

/** What `expo prebuild` would write into the native projects. */
function introspect(env = {}) {
  const command = [join(APP, '../scripts/expo.js'), 'config', '--type', 'introspect', '--json'];
  return JSON.parse(
    execFileSync(process.execPath, command, {
      encoding: 'utf8',
      env: { ...process.env, ...env },
      stdio: 'pipe',
    }),
  );
}

const config = introspect();
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const application = manifest.application[0].$;

test('both platforms have an identifier and their pictures', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual(
    Array(2).fill('app.lorito.translator'),
  );
  const pictures = new Set(JSON.stringify(config).match(/\.\/assets\/[\w-]+\.png/g));
  expect([...pictures].filter((picture) => existsSync(join(APP, picture)))).toHaveLength(5);
});

test.each(['Camera', 'Microphone', 'PhotoLibrary', 'SpeechRecognition'])(
  'iOS explains %s in our own words, in both languages',
  (permission) => {
    const key = `NS${permission}UsageDescription`;
    expect(infoPlist[key]).toMatch(/^Lorito .* translate/);
    expect(config.locales.en.ios[key]).toBe(infoPlist[key]);
    expect(config.locales.es.ios[key]).toMatch(/^Lorito .* traducir/);
  },
);

test('Android asks for no more than it needs, and can find a speech recogniser', () => {
  const permissions = manifest['uses-permission'].map(({ $ }) =>
    [$['android:name'].split('.').at(-1), $['tools:node'] ?? $['android:maxSdkVersion']].join(' ').trim(),
  );
  expect(permissions.sort()).toEqual([
    'ACCESS_WIFI_STATE remove',
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE remove',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW remove',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE 28',
  ]);
  expect(JSON.stringify(manifest.queries)).toContain('android.speech.RecognitionService');
});

describe('cloud backup', () => {
  async function appDelegateFrom(contents: string) {
    const { mods } = withoutCloudBackup({ name: 'Lorito', slug: 'lorito' });
    return (await mods.ios.appDelegate({ modRequest: {}, modResults: { contents } })).modResults.contents;
  }

  test('is off on Android', () => {
    expect(application['android:allowBackup']).toBe('false');
  });

  test('leaves out Documents on iOS from each launch, or the build stops', async () => {
    const launch = 'return super.application(application, didFinishLaunchingWithOptions: launchOptions)';
    expect(await appDelegateFrom(launch)).toMatch(/isExcludedFromBackup = true.*return super/s);
    await expect(appDelegateFrom('class AppDelegate {}')).rejects.toThrow(/Failed to match/);
  });
});

test('neither platform allows plain HTTP to the internet', () => {
  expect(infoPlist.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  expect(application['android:usesCleartextTraffic']).toBeUndefined();
});

test('a release build stops unless its backend is HTTPS', () => {
  const release = (address: string) =>
    introspect({ EAS_BUILD_PROFILE: 'production', EXPO_PUBLIC_BACKEND_URL: address });
  expect(() => release('http://backend.test')).toThrow(/needs EXPO_PUBLIC_BACKEND_URL/);
  expect(release('https://backend.test').name).toBe('Lorito');
});
