import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';

import { createHttpTransport } from '../../src/services/api/transport';
import { getDeviceLanguage } from '../../src/services/getDeviceLanguage';
import { createDevApp } from '../createDevApp';
import { browserCardReader } from './browserCardReader';
import { browserLocator } from './browserLocator';
import { BrowserMapView } from './BrowserMapView';
import { browserSpeech } from './browserSpeech';
import { getPreviewApiUrl } from './getPreviewApiUrl';
import './preview.css';

registerRootComponent(
  createDevApp({
    transport: createHttpTransport(getPreviewApiUrl()),
    storage: AsyncStorage,
    deviceLanguage: getDeviceLanguage(),
    locator: browserLocator,
    speech: browserSpeech,
    cardReader: browserCardReader,
    MapView: BrowserMapView,
  }),
);
