import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Carousel, Chip, IconButton, Text, Touchable } from '../../components/ui';
import { useCampusNetworks } from '../../hooks/useMapQueries';
import type { CampusId, CampusRoute } from '../../lib/apiSchema.generated';
import type { StackNavigation } from '../../lib/routes';
import { MIN_TOUCH_SIZE, useColors } from '../../theme';
import { ShuttleBadge } from '../campus/ShuttleBadge';
import { ShuttleSchedule } from '../campus/ShuttleSchedule';
import { useShuttleName } from '../campus/useShuttleName';

import { buildCampusContent, listShownRoutes, listShownStops } from './campusContent';
import { useMapContent, type MapCanvas } from './mapContent';
import { MapPanel } from './MapPanel';
import { PanelStatus } from './PanelStatus';

interface CampusPanelProps {
  canvas: MapCanvas;
  campus: CampusId;
  routeId?: string;
  onRouteChange: (routeId: string | undefined) => void;
  onStopPress: (stopId: string) => void;
}

/** A campus's shuttle network. A tap on a route shows it alone, and a second tap shows them all. */
export function CampusPanel({
  canvas,
  campus,
  routeId,
  onRouteChange,
  onStopPress,
}: CampusPanelProps): ReactElement {
  const { t } = useTranslation('campus');
  const navigation = useNavigation<StackNavigation>();
  const colors = useColors();
  const getShuttleName = useShuttleName();
  const query = useCampusNetworks();
  const network = query.data?.campuses.find((candidate) => candidate.campus === campus);
  const selectedRoute = network?.routes.find((route) => route.routeId === routeId);
  const shownRoutes = network ? listShownRoutes(network, selectedRoute) : [];

  const describeVehicle = (route: CampusRoute): string =>
    t('vehicle', { name: getShuttleName(route) });
  useMapContent(
    canvas,
    network ? buildCampusContent(network, { selectedRoute, colors, describeVehicle }) : {},
  );

  return (
    <MapPanel
      title={t(`title.${campus}`)}
      subtitle={selectedRoute ? getShuttleName(selectedRoute) : t('mapHint')}
      action={
        <IconButton
          icon="list"
          color="accent"
          label={t('allRoutes')}
          onPress={() => navigation.navigate('Shuttle', { campus })}
        />
      }
    >
      <PanelStatus query={query} />
      {query.data && network && (
        <>
          <Carousel key={campus}>
            {network.routes.map((route) => (
              <Touchable
                key={route.routeId}
                aria-label={getShuttleName(route)}
                aria-selected={route === selectedRoute}
                onPress={() => onRouteChange(route === selectedRoute ? undefined : route.routeId)}
                style={styles.toggle}
              >
                <ShuttleBadge service={route} isMuted={!shownRoutes.includes(route)} />
              </Touchable>
            ))}
          </Carousel>
          <Carousel key={`${campus}/${routeId}`}>
            {listShownStops(network, selectedRoute).map(({ id, name }) => (
              <Chip key={id} label={name} onPress={() => onStopPress(id)} />
            ))}
          </Carousel>
          {selectedRoute && <ShuttleSchedule service={selectedRoute} />}
          <Text variant="caption" color="textSecondary">
            {network.vehicles.length > 0
              ? t('markerNote', { speed: query.data.assumedSpeedKmh })
              : t('noVehicles')}
          </Text>
        </>
      )}
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  toggle: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
