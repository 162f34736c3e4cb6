import type { CardReader } from '../../src/services/cardReader/cardReader';

export const browserCardReader: CardReader = { isSupported: async () => false };
