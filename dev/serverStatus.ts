import { create } from 'zustand';

import type { DataNotice } from '../src/lib/apiSchema.generated';
import { fetchHealth } from '../src/services/api/endpoints';
import type { Transport } from '../src/services/api/transport';
import type { Clock } from '../src/services/clock';

interface ServerStatus {
  /** The first health request has succeeded or failed. */
  isSettled: boolean;
  clockOffsetMs: number;
  notices: DataNotice[];
}

const POLL_INTERVAL_MS = 10_000;

export const useServerStatus = create<ServerStatus>()(() => ({
  isSettled: false,
  clockOffsetMs: 0,
  notices: [],
}));

/** Follows the server's clock, which DEV_START_TIME can set to any time. */
export const serverClock: Clock = {
  now: () => Date.now() + useServerStatus.getState().clockOffsetMs,
};

/** Polls, because the server may start after the app, and each restart resets its clock. */
export async function pollServerStatus(transport: Transport): Promise<void> {
  try {
    const { time, notices } = await fetchHealth(transport);
    useServerStatus.setState({ clockOffsetMs: Date.parse(time) - Date.now(), notices });
  } catch (error) {
    console.info(`No server status from ${transport.baseUrl}: ${String(error)}`);
  }
  useServerStatus.setState({ isSettled: true });
  setTimeout(() => void pollServerStatus(transport), POLL_INTERVAL_MS);
}
