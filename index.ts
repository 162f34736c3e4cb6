import { registerRootComponent } from 'expo';

import { createApp } from './src/app/createApp';
import { createDeviceAdapters } from './src/app/createDeviceAdapters';
import { getApiUrl } from './src/services/api/getApiUrl';

registerRootComponent(createApp(createDeviceAdapters(getApiUrl())));
