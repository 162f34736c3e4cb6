import { NativeModules } from 'react-native';

import type { CardReader } from '../../src/services/cardReader/cardReader';
import type { ApduTransport } from '../../src/services/cardReader/cepas/commands';
import type * as DeviceCardReaderModule from '../../src/services/cardReader/deviceCardReader';
import { systemClock } from '../../src/services/clock';
import { loadOnPlatform, type PhonePlatform } from './loadOnPlatform';

type Callback = (error?: string | null, ...results: unknown[]) => void;

/** The state of the phone's NFC hardware, which a test reads and changes. */
export class NfcHardware {
  isSupported = true;
  isEnabled = true;
  isSessionOpen = false;
  /** Defined while Android's reader mode is on. */
  readerModeFlags?: number;
  /** The error with which the iOS sheet closed. */
  sheetError?: string;
  hasOpenedSettings = false;
  card?: ApduTransport;
  requestCallback?: Callback;

  /** Without `card`, presents a tag that takes no APDUs. */
  presentCard(card?: ApduTransport): void {
    this.card = card;
    this.requestCallback?.(null, card ? 'IsoDep' : null);
    this.requestCallback = undefined;
  }

  closeSession(nativeError: string): void {
    this.isSessionOpen = false;
    this.card = undefined;
    this.requestCallback?.(nativeError);
    this.requestCallback = undefined;
  }
}

/** Follows NfcManager.java and RNNfcManager.swift of react-native-nfc-manager 4.3. */
function createNativeModule(platform: PhonePlatform, hardware: NfcHardware): object {
  function closeSession(callback: Callback): void {
    if (platform === 'ios' && !hardware.isSessionOpen) return callback('No active session');
    hardware.closeSession(platform === 'ios' ? 'NFCError:200' : 'cancelled');
    callback();
  }

  function sendCommand(command: number[], callback: Callback): void {
    if (!hardware.card) return callback('Not connected');
    hardware.card(command).then(
      (bytes) =>
        platform === 'ios'
          ? callback(null, bytes.slice(0, -2), ...bytes.slice(-2))
          : callback(null, bytes),
      () => callback(platform === 'ios' ? 'NFCError:100' : 'transceive fail'),
    );
  }

  return {
    isSupported: (_tech: string, callback: Callback) => callback(null, hardware.isSupported),
    isEnabled: (callback: Callback) => callback(null, hardware.isEnabled),
    start: (callback: Callback) => callback(hardware.isSupported ? null : 'no nfc support'),
    hasTagEventRegistration: (callback: Callback) =>
      callback(null, hardware.readerModeFlags !== undefined),
    registerTagEvent(options: { readerModeFlags: number }, callback: Callback) {
      hardware.readerModeFlags = options.readerModeFlags;
      callback();
    },
    unregisterTagEvent(callback: Callback) {
      hardware.readerModeFlags = undefined;
      callback();
    },
    requestTechnology(_techs: string[], _options: object, callback: Callback) {
      if (hardware.isSessionOpen) return callback('Duplicated registration');
      hardware.isSessionOpen = true;
      hardware.requestCallback = callback;
    },
    cancelTechnologyRequest: closeSession,
    invalidateSessionWithError(message: string, callback: Callback) {
      hardware.sheetError = message;
      closeSession(callback);
    },
    [platform === 'ios' ? 'sendCommandAPDUBytes' : 'transceive']: sendCommand,
    goToNfcSetting(callback: Callback) {
      hardware.hasOpenedSettings = true;
      callback(null, true);
    },
  };
}

/** Returns the production adapter and the library's JavaScript, over a stand-in native module. */
export function setUpNativeNfc(platform: PhonePlatform): {
  cardReader: CardReader;
  hardware: NfcHardware;
} {
  const hardware = new NfcHardware();
  NativeModules.NfcManager = createNativeModule(platform, hardware);
  const { createDeviceCardReader } = loadOnPlatform<typeof DeviceCardReaderModule>(
    platform,
    'services/cardReader/deviceCardReader',
  );
  return { cardReader: createDeviceCardReader(systemClock), hardware };
}
