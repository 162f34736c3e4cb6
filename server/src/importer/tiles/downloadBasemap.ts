// STARTER: replace this file.
import type { DownloadContext } from '../download/downloadContext.ts';
import { downloadUrl } from '../download/downloaders.ts';

export function downloadBasemap(context: DownloadContext): Promise<void> {
  return downloadUrl(`${context.config.BASEMAP_BUILDS_URL}/20270101.pmtiles`, context);
}
