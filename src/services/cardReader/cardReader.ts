import type { CardReadResult } from '../../lib/cardReading';

export interface CardReadOptions {
  /** Text for the system sheet that iOS shows during a read. */
  sheetMessages: Record<'waiting' | 'unrecognized' | 'timeout', string>;
  /** Ends the read with the status `cancelled`. */
  signal: AbortSignal;
}

export interface CardReader {
  /** Waits for a card and reads it. A failure is a result, so the promise never rejects. */
  readCard(options: CardReadOptions): Promise<CardReadResult>;
  /** Opens the system screen on which NFC is turned on. */
  openSettings(): Promise<void>;
}
