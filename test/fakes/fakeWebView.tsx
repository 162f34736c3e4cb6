import { useImperativeHandle, type ReactElement, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

import type { MapViewHandle } from '../../src/services/mapView/mapView';

/** Every message posted to a `WebView`, oldest first. */
export const postedMessages: string[] = [];

/** Replaces the native component of react-native-webview. Tests fire its events by test id. */
export function WebView({
  ref,
  ...viewProps
}: ViewProps & { ref: Ref<MapViewHandle> }): ReactElement {
  useImperativeHandle(ref, () => ({ postMessage: (message) => void postedMessages.push(message) }));
  return <View {...viewProps} />;
}
