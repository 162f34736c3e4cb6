import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Linking } from 'react-native';

import type { Locator } from './locator';

const MAX_FIX_AGE_MS = 15_000;

export const deviceLocator: Locator = {
  getPermission: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  async getPosition() {
    const { coords } =
      (await getLastKnownPositionAsync({ maxAge: MAX_FIX_AGE_MS })) ??
      (await getCurrentPositionAsync({
        accuracy: Accuracy.Balanced,
        mayShowUserSettingsDialog: false,
      }));
    return { lat: coords.latitude, lng: coords.longitude };
  },
  openSettings: () => Linking.openSettings(),
};
