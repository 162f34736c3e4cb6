import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react';

import type { MapViewProps } from '../../src/services/mapView/mapView';

/** Stands in for the WebView. The dev server adds the page's side of the bridge at /map/preview. */
export function BrowserMapView({ ref, url, onMessage }: MapViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);
  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, url),
  }));

  useEffect(() => {
    function handleMessage({ source, data }: MessageEvent<string>): void {
      if (source === frameRef.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return <iframe ref={frameRef} title="Map" src={`${url}preview`} style={{ flex: 1, border: 0 }} />;
}
