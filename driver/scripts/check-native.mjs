// Checks what can be checked of the phone builds with no platform SDK: that both Hermes bundles export, and that the
// generated plist and manifest ask for the right permissions and no others. The native projects are made in a copy.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { appDir, expo, exportBundles } from './expo.mjs';

const require = createRequire(import.meta.url);
const { AndroidConfig } = require('expo/config-plugins');
const plist = require('@expo/plist').default;

const HERMES_MAGIC = 'c61fbc03c103191f';
const modules = path.resolve(path.dirname(require.resolve('expo/package.json')), '..');
const work = fs.mkdtempSync(path.join(os.tmpdir(), 'route-manager-native-'));
after(() => fs.rmSync(work, { recursive: true, force: true }));

test('Both bundles export as Hermes bytecode, with four fonts and no browser-only file', () => {
  const exported = exportBundles(path.join(work, 'bundles'), ['android', 'ios']);
  for (const { bundle, assets } of Object.values(exported)) {
    assert.equal(fs.readFileSync(bundle).subarray(0, 8).toString('hex'), HERMES_MAGIC);
    assert.deepEqual(
      assets
        .map(({ ext }) => ext)
        .filter((ext) => ext !== 'png')
        .sort(),
      ['ttf', 'ttf', 'ttf', 'ttf', 'wav'],
    );
  }
});

describe('The generated native projects', () => {
  const app = path.join(work, 'app');
  const read = (file) => fs.readFileSync(path.join(app, file), 'utf8');
  const readPlist = (name) => plist.parse(read(`ios/RouteManager/${name}`));

  async function permissionsIn(file) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
    return (manifest['uses-permission'] ?? []).map(({ $ }) => ({
      name: $['android:name'].replace('android.permission.', ''),
      removed: $['tools:node'] === 'remove',
    }));
  }

  before(() => {
    for (const name of ['package.json', 'app.config.js', 'assets', 'plugins']) {
      fs.cpSync(path.join(appDir, name), path.join(app, name), { recursive: true });
    }
    fs.symlinkSync(modules, path.join(app, 'node_modules'), 'junction');
    const template = path.join(modules, 'expo/template.tgz');
    expo(['prebuild', '--no-install', '--template', template], {
      cwd: app,
      env: { EXPO_PUBLIC_API_URL: 'https://routes.example.com' },
    });
  });

  test('iOS explains the camera, the microphone, location and the linked motion API, each in our own words', () => {
    const info = readPlist('Info.plist');
    const reasons = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
    assert.deepEqual(reasons.map(([key]) => key).sort(), [
      'NSCameraUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSMotionUsageDescription',
    ]);
    for (const [, reason] of reasons) assert.doesNotMatch(reason, /PRODUCT_NAME/);
    assert.deepEqual(info.UIBackgroundModes, ['location']);
    assert.equal(info.UIUserInterfaceStyle, 'Light');
  });

  test('iOS starts through a scene, as Xcode 27 requires', () => {
    const [scene] =
      readPlist('Info.plist').UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
    assert.match(read('ios/RouteManager/AppDelegate.swift'), /ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
  });

  test("iOS may use passkeys of the server's domain, and has no other entitlement", () => {
    assert.deepEqual(
      { ...readPlist('RouteManager.entitlements') },
      { 'com.apple.developer.associated-domains': ['webcredentials:routes.example.com'] },
    );
  });

  test("Android asks for these permissions, counting those that the libraries' own manifests add", async () => {
    const libraries = Object.keys(require('../package.json').dependencies)
      .map((name) => path.join(modules, name, 'android/src/main/AndroidManifest.xml'))
      .filter(fs.existsSync);
    const manifests = [path.join(app, 'android/app/src/main/AndroidManifest.xml'), ...libraries];
    const listed = (await Promise.all(manifests.map(permissionsIn))).flat();
    const removed = listed.filter((each) => each.removed).map(({ name }) => name);
    const asked = new Set(listed.map(({ name }) => name).filter((name) => !removed.includes(name)));
    assert.deepEqual([...asked].sort(), [
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'VIBRATE',
    ]);
  });

  test('Both have the same build number, which is the minute that they were generated in', () => {
    const number = Number(read('android/app/build.gradle').match(/versionCode (\d+)/)[1]);
    assert.equal(readPlist('Info.plist').CFBundleVersion, String(number));
    assert.ok(Math.abs(Date.UTC(2025, 0) + number * 60_000 - Date.now()) < 10 * 60_000);
  });

  test('Android has room for a large outbox, and keeps it out of backups', () => {
    assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=200$/m);
    assert.match(read('android/app/src/main/AndroidManifest.xml'), /android:allowBackup="false"/);
  });
});
