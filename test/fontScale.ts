import { Dimensions } from 'react-native';

/** React Native's Jest preset reports a font scale of 2 until this is called. */
export function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
}
