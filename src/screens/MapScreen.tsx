import { useState, type ReactElement } from 'react';

import { Column } from '../components/ui';
import { LocateButton, RecenterButton } from '../features/map/CameraButtons';
import { CampusToggle } from '../features/map/CampusToggle';
import { FocusPanel } from '../features/map/FocusPanel';
import { MapControls } from '../features/map/MapControls';
import { MapPlaceholder } from '../features/map/MapPlaceholder';
import { isOnIsland } from '../features/map/positions';
import { useMapCamera } from '../features/map/useMapCamera';
import { useAdapters } from '../hooks/useAdapters';
import { useMapPage } from '../hooks/useMapPage';
import { useUserPosition } from '../hooks/useUserPosition';
import { useLanguage } from '../i18n';
import type { MapFocus, MapPoint } from '../lib/mapFocus';
import type { TabScreenProps } from '../lib/routes';
import { useIsDarkTheme } from '../theme';

export function MapScreen({ navigation, route }: TabScreenProps<'Map'>): ReactElement {
  const focus = route.params?.focus;
  const { MapView } = useAdapters();
  const lang = useLanguage();
  const colorScheme = useIsDarkTheme() ? 'dark' : 'light';
  const position = useUserPosition();
  const userLocation = position && isOnIsland(position) ? position : undefined;
  const [insets, setInsets] = useState({ top: 0, bottom: 0 });
  const camera = useMapCamera(focus);
  const { status, viewKey, viewProps, showScene, reload } = useMapPage({
    onPinPress: handlePinPress,
    onPan: camera.recordPan,
  });

  const CameraButton = focus ? RecenterButton : LocateButton;

  function setFocus(newFocus: MapFocus | undefined): void {
    navigation.setParams({ focus: newFocus });
  }

  function openPoint(points: MapPoint[], index: number): void {
    const stopCode = points[index]?.stopCode;
    if (stopCode) navigation.navigate('BusArrivals', { stopCode });
    else camera.fitContent(index);
  }

  function handlePinPress(pinId: string): void {
    switch (focus?.kind) {
      case 'campus':
        return navigation.navigate('Shuttle', { campus: focus.campus, stopId: pinId });
      case 'drive':
      case 'points':
        return openPoint(focus.points, Number(pinId));
      default:
        return navigation.navigate('BusArrivals', { stopCode: pinId });
    }
  }

  return (
    <Column fill>
      <MapView key={viewKey} {...viewProps} />
      {status !== 'ready' && (
        <MapPlaceholder hasFailed={status === 'failed'} insets={insets} onRetry={reload} />
      )}
      <MapControls
        header={
          (!focus || focus.kind === 'campus') && (
            <CampusToggle
              campus={focus?.campus}
              onChange={(campus) => setFocus(campus && { kind: 'campus', campus })}
            />
          )
        }
        cameraButton={status === 'ready' && <CameraButton onRecenter={() => camera.fitContent()} />}
        panel={
          <FocusPanel
            canvas={{ settings: { colorScheme, lang, insets, userLocation }, camera, showScene }}
            focus={focus}
            onFocusChange={setFocus}
            onPinPress={handlePinPress}
          />
        }
        onInsetChange={(edge, height) => setInsets((current) => ({ ...current, [edge]: height }))}
      />
    </Column>
  );
}
