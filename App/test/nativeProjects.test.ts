// No SDK builds the native projects in CI, so this checks what can be checked by reading them.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { appLink } from '@app/features/auth/appLink';

const APP = path.join(__dirname, '..');
const read = file => readFileSync(path.join(APP, file), 'utf8');
const matches = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);
const missing = (folder, files) =>
  files.filter(file => !existsSync(path.join(APP, folder, file)));

const MANIFEST = read('android/app/src/main/AndroidManifest.xml');
const INFO = read('ios/HomeEquipment/Info.plist');

test.each([
  'android/settings.gradle',
  'android/build.gradle',
  'android/app/build.gradle',
])('the paths in %s exist', file => {
  const script = read(file).replace('%OS-BIN%', 'linux64-bin');
  const relative = matches(script, /["'](\.\.\/[^"']+)/g);
  const rooted = matches(script, /"\$rootDir\/([^"]+)/g);
  expect([...relative, ...rooted]).not.toEqual([]);
  expect(missing(path.dirname(file), relative)).toEqual([]);
  expect(missing('android', rooted)).toEqual([]);
});

test('the files in the Xcode project exist', () => {
  const files = matches(
    read('ios/HomeEquipment.xcodeproj/project.pbxproj'),
    /path = "?((?:HomeEquipment|\.\.)\/[^";]+)/g,
  );
  expect(files).toContain('HomeEquipment/HomeEquipment.entitlements');
  expect(missing('ios', files)).toEqual([]);
});

test('the resources that the Android manifest and the notifications name exist', () => {
  const resources = readdirSync(path.join(APP, 'android/app/src/main/res'), {
    recursive: true,
  }).map(file => file.replace(/^(\w+)[^/]*\/(\w+)\..*/, '$1/$2'));
  const [icon] = matches(
    read('app/modules/notifications.ts'),
    /smallIcon: '(\w+)'/g,
  );
  const named = [
    ...matches(MANIFEST, /"@((?:xml|mipmap)\/\w+)"/g),
    `drawable/${icon}`,
  ];
  expect(resources).toEqual(expect.arrayContaining(named));
});

test('both projects start the registered component and take the deep link', () => {
  const { name } = JSON.parse(read('app.json'));
  expect(read('ios/HomeEquipment/AppDelegate.swift')).toContain(
    `withModuleName: "${name}"`,
  );
  expect(
    read('android/app/src/main/java/com/homeequipment/app/MainActivity.kt'),
  ).toContain(`= "${name}"`);
  expect(INFO).toContain('<string>homeequipment</string>');
  expect(MANIFEST).toContain('android:scheme="homeequipment"');
});

test('iOS has a reason for each permission that the Podfile sets up', () => {
  const permissions = matches(
    /setup_permissions\((.*)\)/.exec(read('ios/Podfile'))[1],
    /'(\w+)'/g,
  );
  const explained = matches(
    INFO,
    /<key>NS(\w+)UsageDescription<\/key>\s*<string>\w/g,
  );
  expect(explained).toEqual(
    expect.arrayContaining([...permissions, 'PhotoLibrary']),
  );
});

test('autolinking finds the hoisted native libraries', () => {
  const { dependencies, project } = JSON.parse(
    execFileSync(
      process.execPath,
      ['../node_modules/react-native/cli.js', 'config'],
      { cwd: APP, encoding: 'utf8' },
    ),
  );
  expect(project.android.applicationId).toBe('com.homeequipment.app');
  // What Jest has to replace is what has a native half.
  for (const library of matches(
    read('test/setUp.ts'),
    /jest\.mock\(\s*'([^']+)',\s*\(\) =>\s*require\('\.\/mocks/g,
  )) {
    expect(dependencies).toHaveProperty([
      library,
      'platforms',
      'ios',
      'podspecPath',
    ]);
    expect(dependencies).toHaveProperty([
      library,
      'platforms',
      'android',
      'sourceDir',
    ]);
  }
});

test('the scene delegate that iOS is told of exists', () => {
  const [name] = matches(INFO, /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g);
  expect(read('ios/HomeEquipment/AppDelegate.swift')).toContain(
    `class ${name}: UIResponder, UIWindowSceneDelegate`,
  );
});

test("the browser's hand-over names this Android app", () => {
  const [id] = matches(
    read('android/app/build.gradle'),
    /applicationId "(.*)"/g,
  );
  expect(appLink({ server: 'https://a.test' }, 'android')).toContain(
    `;package=${id};`,
  );
});

test("the phone's SQLite is built with the full-text search that the device database needs", () => {
  expect(read('app/db/migrations.ts')).toContain('USING fts5');
  expect(JSON.parse(read('package.json'))['op-sqlite'].fts5).toBe(true);
});
