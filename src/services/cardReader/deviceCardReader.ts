import nfcManager, { NfcTech } from 'react-native-nfc-manager';

import type { CardReader } from './cardReader';

export const deviceCardReader: CardReader = {
  isSupported: () => nfcManager.isSupported(NfcTech.IsoDep),
};
