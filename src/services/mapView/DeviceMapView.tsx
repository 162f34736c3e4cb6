import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

import type { MapViewProps } from './mapView';

export function DeviceMapView({
  ref,
  url,
  onMessage,
  onLoadError,
  onTerminate,
}: MapViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => webViewRef.current?.postMessage(message),
  }));

  return (
    <WebView
      ref={webViewRef}
      testID="map-view"
      source={{ uri: url }}
      style={styles.webView}
      scrollEnabled={false}
      overScrollMode="never"
      setBuiltInZoomControls={false}
      onShouldStartLoadWithRequest={(request) => request.url === url}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onError={onLoadError}
      onHttpError={onLoadError}
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
