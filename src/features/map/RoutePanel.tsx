import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LineBadge, ServiceBadge } from '../../components/transit';
import { Carousel, Icon, Row, Text } from '../../components/ui';
import { useLocalName } from '../../hooks/useLocalName';
import { useLanguage } from '../../i18n';
import type { RouteOption } from '../../lib/apiSchema.generated';
import { formatDuration, joinDetails } from '../../lib/format';
import { formatClockTime } from '../../lib/singaporeTime';
import { useColors } from '../../theme';
import { formatRideLine, isPlatformChange } from '../journey/legs';
import { useOptionText } from '../journey/useRouteText';

import { CarouselTile } from './CarouselTile';
import { useMapContent, type MapCanvas } from './mapContent';
import { MapPanel } from './MapPanel';
import { listRoutePaths } from './routeContent';

interface RoutePanelProps {
  canvas: MapCanvas;
  option: RouteOption;
  onClose: () => void;
}

/** A journey's legs. A tap on one zooms in on it, and a second tap shows the whole journey. */
export function RoutePanel({ canvas, option, onClose }: RoutePanelProps): ReactElement {
  const { t } = useTranslation(['map', 'journey']);
  const language = useLanguage();
  const colors = useColors();
  const getLocalName = useLocalName();
  const { fare } = useOptionText(option);
  const { selectedIndex = -1, fitContent } = canvas.camera;
  const legs = option.legs
    .filter((leg) => !isPlatformChange(leg))
    .map((leg) => ({
      ...leg,
      from: getLocalName({ name: leg.from, nameZh: leg.fromZh }),
      to: getLocalName({ name: leg.to, nameZh: leg.toZh }),
    }));
  const selectedLeg = legs[selectedIndex];

  useMapContent(canvas, {
    paths: listRoutePaths(legs, colors, (leg, isTransfer) =>
      t(isTransfer ? 'transfer' : 'boarding', { line: formatRideLine(leg), name: leg.from }),
    ),
    camera: { polylines: (selectedLeg ? [selectedLeg] : legs).map(({ polyline }) => polyline) },
  });

  return (
    <MapPanel
      title={formatDuration(option.totalMin, language)}
      subtitle={joinDetails(
        t('journey:arriveAt', { time: formatClockTime(option.arrivalIso) }),
        fare,
      )}
      onClose={onClose}
    >
      <Carousel>
        {legs.map((leg, index) => (
          <CarouselTile
            key={index}
            isSelected={leg === selectedLeg}
            onPress={() => fitContent(leg === selectedLeg ? undefined : index)}
          >
            <Row gap="sm">
              {leg.mode === 'walk' && <Icon name="walk" size={22} />}
              {leg.mode === 'bus' && <ServiceBadge serviceNo={formatRideLine(leg)} />}
              {leg.mode === 'mrt' && <LineBadge line={leg.line} />}
              <Text weight="medium">{formatDuration(leg.minutes, language)}</Text>
            </Row>
            <Text variant="label" color="textSecondary">
              {t('journey:to', { name: leg.to })}
            </Text>
          </CarouselTile>
        ))}
      </Carousel>
    </MapPanel>
  );
}
