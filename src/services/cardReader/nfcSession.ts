import { Linking, Platform } from 'react-native';
import nfcManager, { NfcAdapter, NfcError, NfcTech } from 'react-native-nfc-manager';

import type { CardReadErrorKind } from '../../lib/cardReading';
import type { ApduTransport } from './cepas/commands';

// CEPAS cards are type B. Type A is polled too, so that a bank card is reported as unrecognized.
const READER_MODE_FLAGS =
  NfcAdapter.FLAG_READER_NFC_A |
  NfcAdapter.FLAG_READER_NFC_B |
  NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK;

// iOS errors have no message, and Android has a class only for `UserCancel`.
const KIND_BY_ERROR_CLASS: [typeof NfcError.NfcErrorBase, CardReadErrorKind][] = [
  [NfcError.UserCancel, 'cancelled'],
  [NfcError.SessionInvalidated, 'cancelled'],
  [NfcError.SystemBusy, 'cancelled'],
  [NfcError.Unexpected, 'cancelled'],
  [NfcError.Timeout, 'timeout'],
  [NfcError.RadioDisabled, 'disabled'],
  [NfcError.UnsupportedFeature, 'unsupported'],
  [NfcError.SecurityViolation, 'unsupported'],
];

export function getNfcErrorKind(error: unknown): CardReadErrorKind {
  const entry = KIND_BY_ERROR_CLASS.find(([errorClass]) => error instanceof errorClass);
  return entry?.[1] ?? 'unrecognized';
}

export async function startNfc(): Promise<'ready' | 'unsupported' | 'disabled'> {
  if (!(await nfcManager.isSupported(NfcTech.IsoDep))) return 'unsupported';
  await nfcManager.start();
  return (await nfcManager.isEnabled()) ? 'ready' : 'disabled';
}

/** Opens a session and waits for a card. Resolves to undefined for one that takes no APDUs. */
export async function connectToCard(sheetMessage: string): Promise<ApduTransport | undefined> {
  const technology = await nfcManager.requestTechnology(NfcTech.IsoDep, {
    alertMessage: sheetMessage,
    isReaderModeEnabled: true,
    readerModeFlags: READER_MODE_FLAGS,
  });
  return technology ? (command) => nfcManager.isoDepHandler.transceive(command) : undefined;
}

/** Closes the session, if one is open. Without `errorMessage`, the iOS sheet shows a check mark. */
export async function releaseSession(errorMessage?: string): Promise<void> {
  if (Platform.OS === 'ios' && errorMessage) {
    // It rejects when the system has already closed the session.
    await nfcManager.invalidateSessionWithErrorIOS(errorMessage).catch(() => undefined);
  } else {
    await nfcManager.cancelTechnologyRequest();
  }
}

export async function openNfcSettings(): Promise<void> {
  await (Platform.OS === 'android' ? nfcManager.goToNfcSetting() : Linking.openSettings());
}
