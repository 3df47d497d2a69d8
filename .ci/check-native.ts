import { execa } from 'execa';
import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

// Generates the release's iOS and Android projects, which needs no SDK, and checks what they declare.

const SETTINGS = {
  APP_IDENTIFIER: 'example.statistics.app',
  APP_BUILD_NUMBER: '7',
  EXPO_PUBLIC_API_URL: 'https://statistics.example/api',
};

// A copy beside mobile/ finds the same packages, and leaves a developer's own projects alone.
const project = await mkdtemp('.native-check-');
const run = execa({
  cwd: project,
  preferLocal: true,
  env: { ...SETTINGS, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
});

async function find(file: string, pattern: RegExp): Promise<string[]> {
  const text = await readFile(join(project, file), 'utf8');
  return [...text.matchAll(pattern)].map(([, found = '']) => found);
}

async function expectIn(file: string, pattern: RegExp, expected: string[]): Promise<void> {
  assert.deepEqual({ [file]: await find(file, pattern) }, { [file]: expected });
}

function expectFile(...path: string[]): void {
  assert.ok(existsSync(join(project, ...path)), `${join(...path)} is missing.`);
}

async function checkAndroid(): Promise<void> {
  const manifest = 'android/app/src/main/AndroidManifest.xml';
  const gradle = 'android/app/build.gradle';
  await expectIn(gradle, /applicationId '(.+)'/g, [SETTINGS.APP_IDENTIFIER]);
  await expectIn(gradle, /versionCode (\d+)/g, [SETTINGS.APP_BUILD_NUMBER]);
  await expectIn(manifest, /permission\.(\w+)"\/>/g, ['INTERNET', 'POST_NOTIFICATIONS', 'VIBRATE']);
  await expectIn(manifest, /scheme="((?!https).+?)"/g, ['miradouro']);
  await expectIn(manifest, /host="statistics.example" android:pathPrefix="(.+?)"/g, [
    '/i/',
    '/indicator/',
  ]);
  expectFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml');
  const [notifee = ''] = await find('android/gradle.properties', /extraMavenRepos.*"url":"(.+?)"/g);
  expectFile('android/app', notifee, 'app/notifee/core');
}

async function checkIos(): Promise<void> {
  const plist = 'ios/Miradouro/Info.plist';
  await expectIn('ios/Miradouro.xcodeproj/project.pbxproj', /BUNDLE_IDENTIFIER = "?([\w.]+)/g, [
    SETTINGS.APP_IDENTIFIER,
    SETTINGS.APP_IDENTIFIER,
  ]);
  await expectIn(plist, /CFBundleVersion<\/key>\s*<string>(\d+)/g, [SETTINGS.APP_BUILD_NUMBER]);
  await expectIn(plist, /(\w+UsageDescription|NSBonjourServices|exp\+\w+)/g, []);
  await expectIn(plist, /UIBackgroundModes(?:(?!<key>).)*(processing)/gs, ['processing']);
  await expectIn('ios/Miradouro/Miradouro.entitlements', /<string>(.+)</g, [
    'applinks:statistics.example',
  ]);
  expectFile('ios/Miradouro/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png');
}

try {
  for (const name of ['package.json', 'app.config.ts', 'plugins', 'generated', 'node_modules']) {
    const source = join('mobile', name);
    if (existsSync(source)) await cp(source, join(project, name), { recursive: true });
  }
  await run`expo prebuild --no-install`;
  await checkAndroid();
  await checkIos();
  await assert.rejects(
    run({
      env: { EXPO_PUBLIC_API_URL: '' },
    })`expo export:embed --platform android --dev false --entry-file index.ts --bundle-output bundle.js`,
    /A store build needs its server/,
  );
  console.log('The iOS and Android projects declare what they should.');
} finally {
  await rm(project, { recursive: true });
}
