import type { CardReadResult } from '../../lib/cardReading';
import type { Clock } from '../clock';
import type { CardReader, CardReadOptions } from './cardReader';
import { readCepasCard } from './cepas/readCepasCard';
import {
  connectToCard,
  getNfcErrorKind,
  openNfcSettings,
  releaseSession,
  startNfc,
} from './nfcSession';

const READ_TIMEOUT_MS = 30_000;

async function readNextCard(sheetMessage: string, clock: Clock): Promise<CardReadResult> {
  const transport = await connectToCard(sheetMessage);
  return transport ? readCepasCard(transport, clock.now()) : { status: 'unrecognized' };
}

/** Leaves the session open, whatever the outcome. */
async function readWithTimeout(
  { sheetMessages, signal }: CardReadOptions,
  clock: Clock,
): Promise<CardReadResult> {
  const nfcStatus = await startNfc();
  if (nfcStatus !== 'ready') return { status: nfcStatus };
  if (signal.aborted) return { status: 'cancelled' };

  let timer: NodeJS.Timeout | undefined;
  const interruption = new Promise<CardReadResult>((resolve) => {
    timer = setTimeout(() => resolve({ status: 'timeout' }), READ_TIMEOUT_MS);
    signal.addEventListener('abort', () => resolve({ status: 'cancelled' }));
  });
  try {
    return await Promise.race([readNextCard(sheetMessages.waiting, clock), interruption]);
  } finally {
    clearTimeout(timer);
  }
}

export function createDeviceCardReader(clock: Clock): CardReader {
  // The phone has one NFC session, and Android takes a second to release it. A result does not
  // wait for the release; the next read does.
  let lastRelease = Promise.resolve();

  return {
    readCard(options) {
      const result = lastRelease
        .then(() => readWithTimeout(options, clock))
        .catch((error: unknown) => ({ status: getNfcErrorKind(error) }));
      lastRelease = result.then(({ status }) => {
        const hasSheetMessage = status === 'unrecognized' || status === 'timeout';
        return releaseSession(hasSheetMessage ? options.sheetMessages[status] : undefined);
      });
      return result;
    },
    openSettings: openNfcSettings,
  };
}
