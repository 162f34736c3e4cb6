import { resolve } from 'node:path';

export const LOOPBACK_HOST = '127.0.0.1';
export const REPOSITORY_ROOT = resolve(__dirname, '../..');

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}
