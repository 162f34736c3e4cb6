import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';

import { listCaptures, readText } from './projectFiles';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.INTERNET',
  'android.permission.NFC',
  'android.permission.RECORD_AUDIO',
];
const STORAGE_DOMAINS = ['database', 'external', 'file', 'root', 'sharedpref'];

/** Gradle merges these manifests into the app's. */
function readLibraryManifests(): string[] {
  return Object.keys(JSON.parse(readText('package-lock.json')).packages)
    .map((packagePath) => join(packagePath, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .map((manifestPath) => readText(manifestPath));
}

export function defineAndroidChecks(projectRoot: string): void {
  const mainDirectory = join(projectRoot, 'android/app/src/main');
  const manifestPath = join(mainDirectory, 'AndroidManifest.xml');

  it('requests no unused permission, in the app or in a library', () => {
    const manifests = [readText(manifestPath), ...readLibraryManifests()].join('\n');
    const declared = listCaptures(manifests, /<uses-permission[^>]*android:name="([^"]+)"/g);
    const removed = listCaptures(manifests, /android:name="([^"]+)" tools:node="remove"/g);
    assert.deepEqual(
      declared.filter((permission) => !removed.includes(permission)),
      EXPECTED_PERMISSIONS,
    );
  });

  it('disables backups', () => {
    assert.match(readText(manifestPath), /android:allowBackup="false"/);
  });

  it('excludes storage from cloud backups and device transfers', () => {
    assert.match(readText(manifestPath), /dataExtractionRules="@xml\/data_extraction_rules"/);
    const rules = readText(mainDirectory, 'res/xml/data_extraction_rules.xml');
    for (const tagName of ['cloud-backup', 'device-transfer']) {
      const [section = ''] = listCaptures(rules, new RegExp(`<${tagName}>(.*)</${tagName}>`, 'gs'));
      assert.deepEqual(listCaptures(section, /<exclude domain="(\w+)"/g), STORAGE_DOMAINS);
    }
  });

  it('raises the size limit of the AsyncStorage database', () => {
    const properties = readText(projectRoot, 'android/gradle.properties');
    assert.match(properties, /^AsyncStorage_db_size_in_MB=\d+$/m);
  });
}
