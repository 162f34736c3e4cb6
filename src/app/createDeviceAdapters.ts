import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Adapters } from '../context/AdaptersContext';
import { HouseAdSlot } from '../features/ads/HouseAdSlot';
import { createHttpTransport } from '../services/api/transport';
import { createDeviceCardReader } from '../services/cardReader/deviceCardReader';
import { systemClock } from '../services/clock';
import { getDeviceLanguage } from '../services/getDeviceLanguage';
import { deviceLocator } from '../services/location/deviceLocator';
import { DeviceMapView } from '../services/mapView/DeviceMapView';
import { createDeviceSpeech } from '../services/speech/deviceSpeech';

/** Importing this module requires the native NFC and speech modules. */
export function createDeviceAdapters(apiUrl: string): Adapters {
  return {
    transport: createHttpTransport(apiUrl),
    storage: AsyncStorage,
    clock: systemClock,
    deviceLanguage: getDeviceLanguage(),
    locator: deviceLocator,
    speech: createDeviceSpeech(),
    cardReader: createDeviceCardReader(systemClock),
    AdSlot: HouseAdSlot,
    MapView: DeviceMapView,
  };
}
