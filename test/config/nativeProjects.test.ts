import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

// Generates the Android and iOS projects in a temporary copy, which needs neither platform's SDK.

const copy = mkdtempSync(join(tmpdir(), 'peritia-prebuild-'));
const generated = (path) => readFileSync(join(copy, path), 'utf8');
const expo = (args, APP_VARIANT = '') =>
  execFileSync(process.execPath, [resolve('node_modules/expo/bin/cli'), ...args], {
    cwd: copy,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, APP_VARIANT, EXPO_OFFLINE: '1', CI: '1' },
  });

beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts', 'assets'])
    cpSync(name, join(copy, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  expo(['prebuild', '--no-install']);
});
afterAll(() => rmSync(copy, { recursive: true }));

test('by default Android gets no internet, no microphone and no cloud backup', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  for (const permission of ['INTERNET', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']) {
    expect(manifest.match(new RegExp(`<uses-permission[^>]*${permission}[^>]*>`, 'g'))).toEqual([
      expect.stringContaining('tools:node="remove"'),
    ]);
  }
  expect(manifest).toContain('android:allowBackup="false"');
  expect(manifest).not.toMatch(/(CAMERA|WRITE_EXTERNAL_STORAGE)[^>]*remove/);
});

test('iOS asks for the camera and photos alone, in both languages', () => {
  const asked = (path) =>
    generated(path)
      .match(/NS\w+UsageDescription/g)
      .sort();
  const strings = (language) => `ios/Peritia/Supporting/${language}.lproj/InfoPlist.strings`;
  for (const path of ['ios/Peritia/Info.plist', strings('en'), strings('es')]) {
    expect(asked(path)).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  }
  expect(generated(strings('es'))).toContain('Peritia usa la cámara');
});

test('the development build installs beside the release, and can reach Metro', () => {
  expect(JSON.parse(expo(['config', '--json'], 'development'))).toMatchObject({
    name: 'Peritia Dev',
    ios: { bundleIdentifier: 'app.peritia.dev' },
    android: { package: 'app.peritia.dev', blockedPermissions: ['android.permission.RECORD_AUDIO'] },
  });
});

test('iOS starts through a scene, as an app built for iOS 27 must', () => {
  expect(generated('ios/Peritia/Info.plist')).toMatch(
    /UIApplicationSceneManifest.*<key>UISceneDelegateClassName<\/key>\s*<string>\w*SceneDelegate</s,
  );
  expect(generated('ios/Peritia/AppDelegate.swift')).not.toContain('UIWindow(frame');
});

test('on iOS, Settings go into the device backup with the valuations', () => {
  expect(generated('ios/Peritia/Info.plist')).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/);
});

test('both platforms offer the app for an export, and neither hands over a file that it could change', () => {
  const { ios, android } = JSON.parse(expo(['config', '--type', 'introspect', '--json']))._internal
    .modResults;
  expect(ios.infoPlist).toMatchObject({
    CFBundleDocumentTypes: [{ LSItemContentTypes: ['public.json'], LSHandlerRank: 'Alternate' }],
    LSSupportsOpeningDocumentsInPlace: false,
  });
  const [activity] = android.manifest.manifest.application[0].activity;
  expect(activity.$).toMatchObject({ 'android:launchMode': 'singleTask', 'android:exported': 'true' });
  expect(activity['intent-filter'][1]).toMatchObject({
    action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
    category: [{ $: { 'android:name': 'android.intent.category.DEFAULT' } }],
    data: ['application/json', 'application/octet-stream'].map((type) => ({
      $: { 'android:scheme': 'content', 'android:mimeType': type },
    })),
  });
});

test('Android forgets an opened file on a remount or from recents, and keeps one that comes during start-up', () => {
  const activity = generated('android/app/src/main/java/app/peritia/MainActivity.kt');
  expect(activity).toMatch(
    /fun onCreate.*LAUNCHED_FROM_HISTORY.*savedInstanceState != null.*setData\(null\).*super\.onCreate/s,
  );
  expect(activity).toMatch(
    /class MainActivity.*fun onNewIntent[^}]*setIntent\(intent\)[^}]*}.*fun onCreate/s,
  );
});

test('a scanner that connects or sleeps does not start the screens anew on Android', () => {
  const [, handled] = /configChanges="(.*?)"/.exec(generated('android/app/src/main/AndroidManifest.xml'));
  expect(handled.split('|')).toEqual(expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']));
});

test('Android’s own date picker and text handles are light, and the app’s blue', () => {
  const values = (name) => generated(`android/app/src/main/res/values/${name}.xml`);
  expect(/<style name="AppTheme".*?<\/style>/s.exec(values('styles'))[0]).toContain(
    '<item name="colorAccent">@color/colorPrimary</item>',
  );
  expect(values('colors')).toContain('<color name="colorPrimary">#206dc8</color>');
  expect(values('strings')).toMatch(/user_interface_style.*>light</);
});
