import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { startApiServer } from './apiServer';
import { startPreviewServer } from './previewServer';
import { REPOSITORY_ROOT, type RunningServer } from './runningServer';

declare global {
  /** Jest passes state from global setup to global teardown only through `globalThis`. */
  var runningServers: RunningServer[];
}

/** Starts one preview and one server for all test files, which read the URLs from the environment. */
export default async function startServers(): Promise<void> {
  const envFilePath = join(REPOSITORY_ROOT, '.env');
  if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);

  const pendingServers = [startPreviewServer(), startApiServer()] as const;
  try {
    const [previewServer, apiServer] = await Promise.all(pendingServers);
    globalThis.runningServers = [previewServer, apiServer];
    process.env.E2E_PREVIEW_URL = previewServer.url;
    process.env.E2E_API_URL = apiServer.url;
  } catch (error) {
    await Promise.allSettled(pendingServers.map(async (server) => (await server).stop()));
    throw error;
  }
}
