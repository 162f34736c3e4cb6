import { deviceLocator } from '../../src/services/location/deviceLocator';
import type { Locator } from '../../src/services/location/locator';

/** expo-location delegates to the Geolocation API in a browser. */
export const browserLocator: Locator = {
  ...deviceLocator,
  openSettings: async () => alert("Allow location in the browser's site settings."),
};
