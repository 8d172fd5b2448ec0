import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parseEnv } from 'node:util';
import { DEMO_ENVIRONMENT, runExpo } from './runExpo.js';

const config = JSON.parse(await runExpo(['config', '--type', 'introspect', '--json']));
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

const IOS_PERMISSION_KEYS = ['NSCameraUsageDescription', 'NSLocationWhenInUseUsageDescription'];

function getAndroidPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();
}

test('Android requests only the permissions that the app uses', () => {
  assert.deepEqual(getAndroidPermissions({ isRemoved: false }), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
  ]);
});

test('Android removes the unused permissions that libraries declare', () => {
  assert.deepEqual(getAndroidPermissions({ isRemoved: true }), [
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS asks only for the camera and for location while in use', () => {
  const permissionKeys = Object.keys(infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    // expo-dev-client adds this key and strips it from release builds.
    .filter((key) => key !== 'NSLocalNetworkUsageDescription');

  assert.deepEqual(permissionKeys.sort(), IOS_PERMISSION_KEYS);
});

for (const language of ['es', 'en']) {
  test(`iOS explains each permission in the language ${language}`, () => {
    assert.deepEqual(Object.keys(config.locales[language].ios), IOS_PERMISSION_KEYS);
  });
}

test('Android opens ride links on the web host', () => {
  const filters = manifest.application[0].activity[0]['intent-filter'];

  const verifiedFilter = filters.find(({ $ }) => $?.['android:autoVerify'] === 'true');
  assert.deepEqual(verifiedFilter.data[0].$, {
    'android:scheme': 'https',
    'android:host': 'rafaga.example',
    'android:pathPrefix': '/ride/',
  });
});

test('iOS opens links on the web host', () => {
  assert.deepEqual(entitlements['com.apple.developer.associated-domains'], [
    'applinks:rafaga.example',
  ]);
});

test('the development project has the slug that the development client expects', () => {
  assert.equal(JSON.parse(readFileSync('dev/phone/app.json', 'utf8')).expo.slug, config.slug);
});

test('.env.example lists every required variable', () => {
  const example = parseEnv(readFileSync('.env.example', 'utf8'));

  assert.deepEqual(
    Object.keys(DEMO_ENVIRONMENT).filter((name) => !(name in example)),
    [],
  );
});

test('a build fails with the name of each missing variable', async () => {
  await assert.rejects(
    runExpo(['export'], { FIREBASE_API_KEY: '', OPERATOR_NAME: ' ' }),
    /Missing environment variables: FIREBASE_API_KEY, OPERATOR_NAME\./,
  );
});

test('a build fails when WEB_BASE_URL is not an https origin', async () => {
  await assert.rejects(
    runExpo(['export'], { WEB_BASE_URL: 'https://rafaga.example/' }),
    /WEB_BASE_URL=\S+ must be https/,
  );
});
