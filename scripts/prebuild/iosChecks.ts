import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { it } from 'node:test';

import { listCaptures, readText } from './projectFiles';

const USAGE_KEYS = [
  'NFCReaderUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];
/** expo-dev-client adds this key, and a build phase that removes it from release builds. */
const DEVELOPMENT_USAGE_KEY = 'NSLocalNetworkUsageDescription';

function listAppTargetFiles(projectRoot: string, phaseName: 'Sources' | 'Resources'): string[] {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  const { uuid } = project.getTarget('com.apple.product-type.application');
  const { files } = project.buildPhaseObject(`PBX${phaseName}BuildPhase`, phaseName, uuid);
  return files.map(({ comment }: { comment: string }) => comment.replace(` in ${phaseName}`, ''));
}

export function defineIosChecks(projectRoot: string): void {
  const appDirectory = join(projectRoot, 'ios/Sampai');

  function readPlist(fileName: string): Record<string, unknown> {
    return plist.parse(readText(appDirectory, fileName));
  }

  it('requests no unused permission', () => {
    const usageKeys = Object.keys(readPlist('Info.plist')).filter(
      (key) => key.endsWith('UsageDescription') && key !== DEVELOPMENT_USAGE_KEY,
    );
    assert.deepEqual(usageKeys.sort(), USAGE_KEYS);
  });

  it('has every usage string in English', () => {
    const infoPlist = readPlist('Info.plist');
    for (const key of USAGE_KEYS) assert.match(String(infoPlist[key]), /^Sampai /);
  });

  it('has every usage string in Chinese', () => {
    const strings = readText(appDirectory, 'Supporting/zh-Hans.lproj/InfoPlist.strings');
    assert.deepEqual(listCaptures(strings, /^(\w+Description) = "\p{Script=Han}/gmu), USAGE_KEYS);
  });

  it('has the NFC tag entitlement and no other', () => {
    assert.deepEqual(Object.entries(readPlist('Sampai.entitlements')), [
      ['com.apple.developer.nfc.readersession.formats', ['TAG']],
    ]);
  });

  it('lists the application identifiers of CEPAS cards', () => {
    assert.deepEqual(
      readPlist('Info.plist')['com.apple.developer.nfc.readersession.iso7816.select-identifiers'],
      ['A000000341000101', '00000000000000'],
    );
  });

  it('has the App Shortcut and its phrases in the app target', () => {
    assert.ok(listAppTargetFiles(projectRoot, 'Sources').includes('OpenChatIntent.swift'));
    assert.ok(listAppTargetFiles(projectRoot, 'Resources').includes('AppShortcuts.strings'));
  });

  it('has every Siri phrase in both languages', () => {
    const source = readText(appDirectory, 'AppShortcut/OpenChatIntent.swift');
    const phrases = listCaptures(source, /"([\w ]+)\\\(\.applicationName\)"/g);
    assert.ok(phrases.includes('Ask '));
    for (const locale of ['en', 'zh-Hans']) {
      const strings = readText(appDirectory, `AppShortcut/${locale}.lproj/AppShortcuts.strings`);
      const keyPattern = /^"([\w ]+)\${applicationName}" = ".*\${applicationName}/gm;
      assert.deepEqual(listCaptures(strings, keyPattern), phrases);
    }
  });

  it('links the on-device speech module', () => {
    const linkedModules = execFileSync(
      'npx',
      ['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json'],
      { cwd: projectRoot, encoding: 'utf8' },
    );
    assert.ok(linkedModules.includes('"OnDeviceSpeechModule"'));
  });

  it('excludes storage from backups', () => {
    assert.equal(readPlist('Info.plist').RCTAsyncStorageExcludeFromBackup, true);
  });
}
