// expo-location delegates to the Geolocation API in a browser.
export { deviceLocator as browserLocator } from '../../src/services/location/deviceLocator';
