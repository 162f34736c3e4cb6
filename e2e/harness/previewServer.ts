import getPort from 'get-port';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import serveStaticFiles from 'serve-handler';

import { LOOPBACK_HOST, REPOSITORY_ROOT, type RunningServer } from './runningServer';

/** By default, Metro uses one worker on two cores. */
const EXPORT_ARGUMENTS = ['--platform', 'web', '--no-minify', '--max-workers', '2'];

async function exportPreview(outputDirectory: string): Promise<void> {
  await promisify(execFile)(
    'npx',
    ['expo', 'export', ...EXPORT_ARGUMENTS, '--output-dir', outputDirectory],
    {
      cwd: join(REPOSITORY_ROOT, 'dev/preview'),
      env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

/** Exports the browser preview to a temporary directory and serves it on a free port. */
export async function startPreviewServer(): Promise<RunningServer> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'sampai-preview-'));
  await exportPreview(outputDirectory);

  const options = {
    public: outputDirectory,
    rewrites: [{ source: '**', destination: '/index.html' }],
  };
  const server = createServer(
    (request, response) => void serveStaticFiles(request, response, options),
  );
  const port = await getPort();
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  return {
    url: `http://${LOOPBACK_HOST}:${port}`,
    async stop() {
      server.close();
      server.closeAllConnections();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
