// Generates the native projects in a temporary copy. This needs no platform SDK.
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';

import { runExpo } from './runExpo';

const projectDirectory = mkdtempSync(path.join(tmpdir(), 'loafwright-prebuild-'));

function readProjectFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

before(() => {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpo(['prebuild', '--no-install'], projectDirectory);
});

after(() => rmSync(projectDirectory, { recursive: true }));

describe('Android', () => {
  const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');

  function listPermissions({ isRemoved }) {
    return [...readManifest().matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"([^>]*)>/g)]
      .filter(([, , attributes]) => attributes.includes('tools:node="remove"') === isRemoved)
      .map(([, name]) => name)
      .sort();
  }

  it('has the application id', () => {
    assert.match(
      readProjectFile('android/app/build.gradle'),
      /applicationId 'com\.loafwright\.app'/,
    );
  });

  it('does not mirror the English layout on a right-to-left device', () => {
    assert.match(
      readProjectFile('android/app/src/main/res/values/strings.xml'),
      /"ExpoLocalization_supportsRTL"[^>]*>false</,
    );
  });

  it('requests only the permissions in use', () => {
    assert.deepEqual(listPermissions({ isRemoved: false }), [
      'BILLING',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  it('removes the unused permissions that libraries declare', () => {
    assert.deepEqual(listPermissions({ isRemoved: true }), [
      'ACCESS_NOTIFICATION_POLICY',
      'FOREGROUND_SERVICE',
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  for (const [attribute, fileName] of [
    ['fullBackupContent', 'backup_rules'],
    ['dataExtractionRules', 'data_extraction_rules'],
  ]) {
    it(`backs up the database through ${attribute}`, () => {
      assert.ok(readManifest().includes(`android:${attribute}="@xml/${fileName}"`));
      assert.match(
        readProjectFile(`android/app/src/main/res/xml/${fileName}.xml`),
        /<include domain="file" path="SQLite\/"/,
      );
    });
  }

  it('has a notification icon', () => {
    assert.ok(
      existsSync(
        path.join(
          projectDirectory,
          'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png',
        ),
      ),
    );
  });

  it('has an adaptive icon with a monochrome layer', () => {
    assert.match(
      readProjectFile('android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml'),
      /<monochrome/,
    );
  });

  it("can resolve Notifee's library", () => {
    assert.match(
      readProjectFile('android/gradle.properties'),
      /@notifee\/react-native\/android\/libs/,
    );
  });
});

describe('iOS', () => {
  it('has the bundle identifier', () => {
    assert.match(
      readProjectFile('ios/Loafwright.xcodeproj/project.pbxproj'),
      /PRODUCT_BUNDLE_IDENTIFIER = "?com\.loafwright\.app/,
    );
  });

  it('is named Loafwright', () => {
    assert.match(
      readProjectFile('ios/Loafwright/Info.plist'),
      /CFBundleDisplayName<\/key>\s*<string>Loafwright</,
    );
  });

  it('has a splash screen', () => {
    assert.match(
      readProjectFile('ios/Loafwright/Info.plist'),
      /UILaunchStoryboardName<\/key>\s*<string>SplashScreen</,
    );
  });

  it('asks for no sensor, personal data or background mode', () => {
    assert.doesNotMatch(
      readProjectFile('ios/Loafwright/Info.plist'),
      /NS(?!LocalNetwork)\w+UsageDescription|UIBackgroundModes/,
    );
  });

  it('is entitled to time-sensitive notifications', () => {
    assert.match(
      readProjectFile('ios/Loafwright/Loafwright.entitlements'),
      /usernotifications\.time-sensitive<\/key>\s*<true\/>/,
    );
  });

  it('declares the required-reason APIs', () => {
    assert.deepEqual(
      readProjectFile('ios/Loafwright/PrivacyInfo.xcprivacy').match(/\b\w{4}\.1\b/g),
      ['CA92.1', 'C617.1', '35F9.1'],
    );
  });
});
