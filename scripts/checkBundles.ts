import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';

const PLATFORMS = ['ios', 'android'];
const NON_PRODUCTION_PATTERN =
  /^\/(dev|test|e2e|scripts|server|__integration__)\/|^\/src\/.*__tests__/;
// Its presence proves that source paths have the form that NON_PRODUCTION_PATTERN expects.
const ROOT_COMPONENT_SOURCE = '/src/app/createApp.tsx';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    {
      stdio: 'inherit',
      env: { API_URL: 'https://api.sampai.example', ...process.env },
    },
  );
}

function listSources(outputDirectory: string, platform: string): string[] {
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .map((fileName) => readFileSync(join(bundleDirectory, fileName), 'utf8'))
    .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources);
}

function checkSources(platform: string, sources: string[]): void {
  if (!sources.includes(ROOT_COMPONENT_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ROOT_COMPONENT_SOURCE}`);
  }
  const violations = sources.filter((source) => NON_PRODUCTION_PATTERN.test(source));
  if (violations.length > 0) {
    throw new Error(
      `The ${platform} bundle contains non-production code: ${violations.join(', ')}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'sampai-bundles-'));
try {
  exportBundles(outputDirectory);
  for (const platform of PLATFORMS) {
    checkSources(platform, listSources(outputDirectory, platform));
  }
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
