import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createDeviceAdapters } from '../src/app/createDeviceAdapters';
import { createDevApp } from './createDevApp';
import { getDevApiUrl } from './getDevApiUrl';

// `hostUri` is the address from which the phone loaded this bundle; the server runs on that host.
const { hostUri, extra } = Constants.expoConfig ?? {};

registerRootComponent(createDevApp(createDeviceAdapters(getDevApiUrl(hostUri, extra?.apiPort))));
