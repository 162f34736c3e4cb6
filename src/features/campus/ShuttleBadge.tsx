import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row, Text } from '../../components/ui';
import type { ShuttleService } from '../../lib/apiSchema.generated';
import { radius, spacing, useColors } from '../../theme';

interface ShuttleBadgeProps {
  service: ShuttleService;
  /** For a route that the map is hiding. */
  isMuted?: boolean;
}

/** A shuttle's route code on the color that its path has on the map. */
export function ShuttleBadge({ service, isMuted = false }: ShuttleBadgeProps): ReactElement {
  const colors = useColors();
  const backgroundColor = isMuted ? colors.field : service.color;

  return (
    <Row justify="center" style={[styles.badge, { backgroundColor }]}>
      <Text weight="medium" color={isMuted ? 'textSecondary' : 'onAccent'}>
        {service.routeId}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 56,
    minHeight: 36,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
});
