import type { CardReader } from '../../src/services/cardReader/cardReader';

export function createFakeCardReader(): CardReader {
  return { isSupported: async () => true };
}
