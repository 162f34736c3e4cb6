import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column, Icon, Text, ValueRow, type IconName } from '../../components/ui';
import { useLocalName } from '../../hooks/useLocalName';
import { useLanguage } from '../../i18n';
import type { DriveWithParking, MainRoad, NamedLocation } from '../../lib/apiSchema.generated';
import { formatDistance } from '../../lib/format';
import { formatClockTime } from '../../lib/singaporeTime';
import { createStylesHook, spacing } from '../../theme';

const MARKER_SIZE = 20;
const LINE_WIDTH = 2;

interface EndRowProps {
  icon: IconName;
  location: NamedLocation;
  time: string;
}

/** The two ends of a drive, and the main roads between them. */
export function DriveTimeline({ drive }: { drive: DriveWithParking }): ReactElement {
  const styles = useStyles();

  return (
    <Column>
      <EndRow icon="radio-button-on" location={drive.from} time={drive.departureTime} />
      <View style={styles.roads}>
        {drive.mainRoads.map((road) => (
          <RoadRow key={road.name} road={road} />
        ))}
      </View>
      <EndRow icon="location" location={drive.to} time={drive.arrivalTime} />
    </Column>
  );
}

function EndRow({ icon, location, time }: EndRowProps): ReactElement {
  const getLocalName = useLocalName();

  return (
    <ValueRow
      accessible
      leading={<Icon name={icon} size={MARKER_SIZE} color="accent" />}
      value={
        <Text weight="medium" tabular>
          {formatClockTime(time)}
        </Text>
      }
    >
      <Text weight="medium">{getLocalName(location)}</Text>
    </ValueRow>
  );
}

function RoadRow({ road }: { road: MainRoad }): ReactElement {
  const language = useLanguage();
  const getLocalName = useLocalName();

  return (
    <ValueRow
      accessible
      value={
        <Text variant="label" color="textSecondary" tabular>
          {formatDistance(road.distanceM, language)}
        </Text>
      }
    >
      <Text variant="label">{getLocalName(road)}</Text>
    </ValueRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  roads: {
    gap: spacing.sm,
    marginLeft: (MARKER_SIZE - LINE_WIDTH) / 2,
    paddingLeft: (MARKER_SIZE - LINE_WIDTH) / 2 + spacing.md,
    paddingVertical: spacing.md,
    borderLeftWidth: LINE_WIDTH,
    borderLeftColor: colors.accent,
  },
}));
