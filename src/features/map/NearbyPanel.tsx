import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Divider, Text, TitleRow, Touchable } from '../../components/ui';
import { useNearbyStops } from '../../hooks/useMapQueries';
import { useLanguage } from '../../i18n';
import type { NearbyStop } from '../../lib/apiSchema.generated';
import { formatDistance, joinDetails } from '../../lib/format';
import { MIN_TOUCH_SIZE, useColors } from '../../theme';

import { useMapContent, type MapCanvas } from './mapContent';
import { MapPanel } from './MapPanel';
import { PanelStatus } from './PanelStatus';
import { ISLAND_CENTER, isWithin, listCorners, roundPosition } from './positions';
import { toStopPin } from './stopPin';

interface NearbyPanelProps {
  canvas: MapCanvas;
  onStopPress: (stopCode: string) => void;
}

/** The radius of `GET /nearby-stops`. */
const SEARCH_RADIUS_METERS = 500;
const USER_VIEW_RADIUS_METERS = 400;
const ISLAND_VIEW_RADIUS_METERS = 17_500;
/** A map whose center is farther than this from the user has been moved to look elsewhere. */
const CENTERED_ON_USER_METERS = 200;
const MAX_SERVICE_COUNT = 4;

/** The bus stops within 500 m of the user, or of the map center. */
export function NearbyPanel({ canvas, onStopPress }: NearbyPanelProps): ReactElement {
  const { t } = useTranslation('map');
  const colors = useColors();
  const { userLocation } = canvas.settings;
  const openingCenter = userLocation ?? ISLAND_CENTER;
  const viewRadiusMeters = userLocation ? USER_VIEW_RADIUS_METERS : ISLAND_VIEW_RADIUS_METERS;
  const mapCenter = canvas.camera.pannedCenter ?? openingCenter;
  const isAtUser = userLocation && isWithin(CENTERED_ON_USER_METERS, userLocation, mapCenter);
  const searchCenter = roundPosition(isAtUser ? userLocation : mapCenter);
  const query = useNearbyStops(searchCenter);
  const stops = query.data?.stops ?? [];

  useMapContent(canvas, {
    pins: stops.map((stop) => toStopPin(stop, 'stop', colors.accentFill)),
    searchArea: { ...searchCenter, radiusM: SEARCH_RADIUS_METERS },
    camera: { points: listCorners(openingCenter, viewRadiusMeters) },
  });

  return (
    // The key returns the list to its start when the nearest stop changes.
    <MapPanel key={stops[0]?.stopCode} title={t(isAtUser ? 'stopsNearUser' : 'stopsNearCenter')}>
      <PanelStatus query={query} />
      {query.isSuccess && stops.length === 0 && <Text color="textSecondary">{t('noStops')}</Text>}
      {stops.map((stop, index) => (
        <Fragment key={stop.stopCode}>
          {index > 0 && <Divider />}
          <StopRow stop={stop} onPress={() => onStopPress(stop.stopCode)} />
        </Fragment>
      ))}
    </MapPanel>
  );
}

function StopRow({ stop, onPress }: { stop: NearbyStop; onPress: () => void }): ReactElement {
  const language = useLanguage();
  const omittedCount = stop.serviceNos.length - MAX_SERVICE_COUNT;
  const serviceText = joinDetails(
    ...stop.serviceNos.slice(0, MAX_SERVICE_COUNT),
    omittedCount > 0 && `+${omittedCount}`,
  );
  const distance = (
    <Column align="flex-end" gap="xs">
      <Text weight="medium" tabular>
        {formatDistance(stop.distanceM, language)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {stop.stopCode}
      </Text>
    </Column>
  );

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <TitleRow
        icon="bus-outline"
        title={stop.stopName}
        subtitle={serviceText}
        accessory={distance}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
