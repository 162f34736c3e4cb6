import type { ReactElement } from 'react';

import type { MapFocus } from '../../lib/mapFocus';

import { BusPanel } from './BusPanel';
import { CampusPanel } from './CampusPanel';
import type { MapCanvas } from './mapContent';
import { NearbyPanel } from './NearbyPanel';
import { PointsPanel } from './PointsPanel';
import { RoutePanel } from './RoutePanel';

interface FocusPanelProps {
  canvas: MapCanvas;
  focus: MapFocus | undefined;
  onFocusChange: (focus: MapFocus | undefined) => void;
  onPinPress: (pinId: string) => void;
}

/** The panel of `focus`, which also draws it on the map. */
export function FocusPanel({
  canvas,
  focus,
  onFocusChange,
  onPinPress,
}: FocusPanelProps): ReactElement {
  const panelProps = { canvas, onClose: () => onFocusChange(undefined) };

  switch (focus?.kind) {
    case undefined:
      return <NearbyPanel canvas={canvas} onStopPress={onPinPress} />;
    case 'bus':
      return <BusPanel {...panelProps} stopCode={focus.stopCode} serviceNo={focus.serviceNo} />;
    case 'route':
      return <RoutePanel {...panelProps} option={focus.option} />;
    case 'drive':
    case 'points':
      return <PointsPanel {...panelProps} focus={focus} onPinPress={onPinPress} />;
    case 'campus':
      return (
        <CampusPanel
          canvas={canvas}
          campus={focus.campus}
          routeId={focus.routeId}
          onStopPress={onPinPress}
          onRouteChange={(routeId) => onFocusChange({ ...focus, routeId })}
        />
      );
  }
}
