import type { UpstreamClients } from '../../feeds/feeds.ts';
import type { Clock } from '../../lib/clock.ts';
import type { DownloadConfig } from '../../lib/config.ts';

export interface DownloadContext extends UpstreamClients {
  config: DownloadConfig;
  clock: Clock;
  /** The file to write. */
  outputPath: string;
  signal: AbortSignal;
}

export type Downloader = (context: DownloadContext) => Promise<void>;
