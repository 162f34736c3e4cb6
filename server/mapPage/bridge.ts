import type { MapEvent, MapScene } from '../src/schemas/mapProtocol.ts';

declare global {
  interface Window {
    /** Injected by react-native-webview. */
    ReactNativeWebView?: { postMessage: (message: string) => void };
  }
}

export function sendEvent(event: MapEvent): void {
  window.ReactNativeWebView?.postMessage(JSON.stringify(event));
}

export function subscribeToScenes(onScene: (scene: MapScene) => void): void {
  // Android dispatches messages on `document` and iOS on `window`. Capturing receives both.
  window.addEventListener(
    'message',
    ({ data }: MessageEvent<unknown>) => {
      if (typeof data === 'string') onScene(JSON.parse(data) as MapScene);
    },
    { capture: true },
  );
}
