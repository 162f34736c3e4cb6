import type { CardReadResult } from '../../src/lib/cardReading';
import type { CardReader } from '../../src/services/cardReader/cardReader';

/** Each read takes the next of `results`. After the last one, no card is ever presented. */
export function createFakeCardReader(...results: CardReadResult[]): CardReader {
  return {
    readCard: jest.fn(async () => results.shift() ?? new Promise<never>(() => undefined)),
    openSettings: jest.fn(async () => undefined),
  };
}
