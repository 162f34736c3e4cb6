import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, type ScrollView } from 'react-native';

import { Carousel, CAROUSEL_GAP, Column, Icon, Row, Text } from '../../components/ui';
import type { PointsFocus } from '../../lib/mapFocus';
import { createStylesHook, FIXED_AREA_FONT_SCALE, radius, useColors } from '../../theme';

import { CarouselTile } from './CarouselTile';
import { useMapContent, type MapCanvas } from './mapContent';
import { MapPanel } from './MapPanel';
import { buildPointsContent, findPointBadge } from './pointsContent';

interface PointsPanelProps {
  canvas: MapCanvas;
  focus: PointsFocus;
  onPinPress: (pinId: string) => void;
  onClose: () => void;
}

/** Leaves the edge of the next tile in view. */
const TILE_WIDTH_FRACTION = 0.76;

/** Numbered places. A tap on a tile does the same as one on its pin. */
export function PointsPanel({
  canvas,
  focus,
  onPinPress,
  onClose,
}: PointsPanelProps): ReactElement {
  const { t } = useTranslation('map');
  const colors = useColors();
  const carouselRef = useRef<ScrollView>(null);
  const tileWidth = useWindowDimensions().width * TILE_WIDTH_FRACTION;
  const { selectedIndex } = canvas.camera;
  const { points, title = t('pointCount', { count: points.length }), subtitle } = focus;

  useMapContent(canvas, buildPointsContent(focus, selectedIndex, colors));
  useEffect(() => {
    carouselRef.current?.scrollTo({ x: (selectedIndex ?? 0) * (tileWidth + CAROUSEL_GAP) });
  }, [focus, selectedIndex, tileWidth]);

  return (
    <MapPanel title={title} subtitle={subtitle} onClose={onClose}>
      <Carousel ref={carouselRef}>
        {points.map(({ name, detail }, index) => (
          <CarouselTile
            key={index}
            width={tileWidth}
            isSelected={index === selectedIndex}
            onPress={() => onPinPress(String(index))}
          >
            <Row gap="md">
              <PointBadge badge={findPointBadge(focus, index)} />
              <Column fill>
                <Text weight="medium" numberOfLines={2}>
                  {name}
                </Text>
                {detail ? (
                  <Text variant="label" color="textSecondary" numberOfLines={2}>
                    {detail}
                  </Text>
                ) : null}
              </Column>
            </Row>
          </CarouselTile>
        ))}
      </Carousel>
    </MapPanel>
  );
}

function PointBadge({ badge }: { badge: string | undefined }): ReactElement {
  const styles = useStyles();
  if (!badge) return <Icon name="location" size={28} color="text" />;

  return (
    <Row justify="center" style={styles.badge}>
      <Text
        variant="label"
        weight="medium"
        color="onAccent"
        maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}
      >
        {badge}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  badge: {
    minWidth: 28,
    minHeight: 28,
    borderRadius: radius.pill,
    backgroundColor: colors.accentFill,
  },
}));
