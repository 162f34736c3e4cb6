import { createContext, type ComponentType } from 'react';

import type { Language } from '../lib/language';
import type { AdSlot } from '../services/ads/adSlot';
import type { Transport } from '../services/api/transport';
import type { CardReader } from '../services/cardReader/cardReader';
import type { Clock } from '../services/clock';
import type { Locator } from '../services/location/locator';
import type { MapView } from '../services/mapView/mapView';
import type { Speech } from '../services/speech/speech';
import type { KeyValueStorage } from '../services/storage/keyValueStorage';

/** The app's external dependencies. Each entry point passes its own implementations. */
export interface Adapters {
  transport: Transport;
  storage: KeyValueStorage;
  clock: Clock;
  deviceLanguage: Language;
  locator: Locator;
  speech: Speech;
  cardReader: CardReader;
  AdSlot: AdSlot;
  MapView: MapView;
  /** A line about the data source, shown in place of the tagline in the Chat header. */
  DataNotice?: ComponentType;
}

export const AdaptersContext = createContext<Adapters | undefined>(undefined);
