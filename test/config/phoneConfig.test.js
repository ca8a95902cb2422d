import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from '../../dev/runExpo';
import packageJson from '../../package.json';
import withOfflineRelease from '../../plugins/withOfflineRelease';

const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

function listPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].split('.').at(-1))
    .sort();
}

test('has the version of package.json', () => {
  expect(config.version).toBe(packageJson.version);
});

describe('Android', () => {
  test('declares only exact alarms, vibration and the network access of debug builds', () => {
    expect(listPermissions({ isRemoved: false })).toEqual([
      'INTERNET',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
    ]);
  });

  test('removes the storage, overlay, push and referrer permissions that libraries add', () => {
    expect(listPermissions({ isRemoved: true })).toEqual(
      expect.arrayContaining([
        'BIND_GET_INSTALL_REFERRER_SERVICE',
        'READ_EXTERNAL_STORAGE',
        'RECEIVE',
        'SYSTEM_ALERT_WINDOW',
        'WRITE_EXTERNAL_STORAGE',
      ]),
    );
  });

  test('removes the launcher badge permissions', () => {
    expect(listPermissions({ isRemoved: true })).toEqual(
      expect.arrayContaining(['READ_APP_BADGE', 'BROADCAST_BADGE', 'CHANGE_BADGE']),
    );
  });

  test.each(['POST_NOTIFICATIONS', 'RECEIVE_BOOT_COMPLETED'])(
    'does not remove %s',
    (permission) => {
      expect(listPermissions({ isRemoved: true })).not.toContain(permission);
    },
  );

  test('removes INTERNET in the manifest of release builds', async () => {
    const platformProjectRoot = await mkdtemp(path.join(tmpdir(), 'setlight-android-'));
    const manifestPath = path.join(platformProjectRoot, 'app/src/release/AndroidManifest.xml');

    await withOfflineRelease({}).mods.android.dangerous({ modRequest: { platformProjectRoot } });
    const releaseManifest = await readFile(manifestPath, 'utf8');
    await rm(platformProjectRoot, { recursive: true });

    expect(config.plugins).toContain('./plugins/withOfflineRelease');
    expect(releaseManifest).toContain('"android.permission.INTERNET" tools:node="remove"');
  });

  test('turns cloud backup off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('raises the database limit to 200 MB', () => {
    const properties = android.gradleProperties.filter(
      ({ key }) => key === 'AsyncStorage_db_size_in_MB',
    );

    expect(properties.map(({ value }) => value)).toEqual(['200']);
  });

  test('stays in portrait', () => {
    expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('portrait');
  });
});

describe('iOS', () => {
  test('has the time-sensitive entitlement and no push entitlement', () => {
    expect(ios.entitlements).toEqual({
      'com.apple.developer.usernotifications.time-sensitive': true,
    });
  });

  test('excludes the stored data from iCloud backup', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test('asks for no protected resource and no background mode', () => {
    const keys = Object.keys(ios.infoPlist);

    expect(keys.filter((key) => /UsageDescription|BackgroundModes/.test(key))).toEqual([]);
  });

  test('declares English and Spanish', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(['en', 'es']);
  });

  test('follows the system appearance', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});
