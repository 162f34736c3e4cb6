import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Line, Svg } from 'react-native-svg';

import { StationCodeBadge } from '../../components/transit';
import { Column, Icon, Row, Text, ValueRow } from '../../components/ui';
import type { RouteLeg } from '../../lib/apiSchema.generated';
import { findLineByStationCode } from '../../lib/railLines';
import { formatClockTime } from '../../lib/singaporeTime';
import {
  createStylesHook,
  lineColors,
  radius,
  typography,
  useColors,
  useFontScale,
  type Colors,
} from '../../theme';

const MARKER_SIZE = 18;
const WALK_STROKE = { strokeWidth: 4, strokeDasharray: '0.1 9', strokeLinecap: 'round' } as const;

interface TimelineStepProps {
  name: string;
  /** A bus stop code or a station code. */
  code?: string;
  time: string;
  /** The leg that gives the marker its color. Absent for the destination. */
  markerLeg?: RouteLeg;
  /** The leg that starts here, which `children` describe. */
  leg?: RouteLeg;
  children?: ReactNode;
}

function getLegColor(leg: RouteLeg, colors: Colors): string {
  if (leg.mode === 'mrt') return lineColors[leg.line].background;
  return leg.mode === 'bus' ? colors.accentFill : colors.textSecondary;
}

/** A point of a journey, with the line that leads from it to the next point. */
export function TimelineStep({
  name,
  code,
  time,
  markerLeg,
  leg,
  children,
}: TimelineStepProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  const titleHeight = typography.body.lineHeight * useFontScale();

  return (
    <Row align="stretch" gap="md">
      <View aria-hidden style={styles.track}>
        {leg && (
          <View style={[styles.line, { top: titleHeight / 2, bottom: -titleHeight / 2 }]}>
            <LegLine leg={leg} />
          </View>
        )}
        <Column justify="center" style={{ height: titleHeight }}>
          {markerLeg ? (
            <View style={[styles.marker, { borderColor: getLegColor(markerLeg, colors) }]} />
          ) : (
            <View style={styles.destination}>
              <Icon name="location" size={MARKER_SIZE} color="text" />
            </View>
          )}
        </Column>
      </View>
      <Column fill>
        <ValueRow
          accessible
          align="flex-start"
          gap="sm"
          value={
            <Text weight="medium" tabular>
              {formatClockTime(time)}
            </Text>
          }
        >
          <Row wrap columnGap="sm">
            <Text weight="medium" style={styles.name}>
              {name}
            </Text>
            {code ? <StopCode code={code} /> : null}
          </Row>
        </ValueRow>
        {children}
      </Column>
    </Row>
  );
}

function LegLine({ leg }: { leg: RouteLeg }): ReactElement {
  const styles = useStyles();
  const color = getLegColor(leg, useColors());

  if (leg.mode !== 'walk') return <View style={[styles.rideLine, { backgroundColor: color }]} />;
  return (
    <Svg width={MARKER_SIZE} height="100%">
      <Line x1="50%" x2="50%" y1={0} y2="100%" stroke={color} {...WALK_STROKE} />
    </Svg>
  );
}

function StopCode({ code }: { code: string }): ReactElement {
  if (findLineByStationCode(code)) return <StationCodeBadge codes={[code]} />;
  return (
    <Text variant="label" color="textSecondary">
      {code}
    </Text>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { width: MARKER_SIZE },
  line: { position: 'absolute', width: MARKER_SIZE },
  rideLine: { flex: 1, alignSelf: 'center', width: 8 },
  marker: {
    height: MARKER_SIZE,
    borderWidth: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  destination: { paddingVertical: 2, backgroundColor: colors.card },
  name: { flexShrink: 1 },
}));
