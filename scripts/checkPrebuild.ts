import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after, before, describe } from 'node:test';

import { defineAndroidChecks } from './prebuild/androidChecks';
import { defineIosChecks } from './prebuild/iosChecks';

const INPUT_PATHS = ['app.json', 'app.config.ts', 'package.json', 'assets', 'modules', 'plugins'];

const projectRoot = mkdtempSync(join(tmpdir(), 'sampai-prebuild-'));

function generateNativeProjects(): void {
  for (const path of INPUT_PATHS) cpSync(path, join(projectRoot, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectRoot, 'node_modules'));
  // The template ships in the expo package, so prebuild needs no network.
  const templatePath = resolve('node_modules/expo/template.tgz');
  execFileSync('npx', ['expo', 'prebuild', '--no-install', '--template', templatePath], {
    cwd: projectRoot,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

describe('expo prebuild', () => {
  before(generateNativeProjects);
  after(() => rmSync(projectRoot, { recursive: true }));

  describe('iOS', () => defineIosChecks(projectRoot));
  describe('Android', () => defineAndroidChecks(projectRoot));
});
