import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { LineBadge, ServiceBadge } from '../../components/transit';
import { Column, Icon, Row, Text, Touchable } from '../../components/ui';
import { useLocalName } from '../../hooks/useLocalName';
import { useLanguage } from '../../i18n';
import type { BusLeg, TrainLeg } from '../../lib/apiSchema.generated';
import { formatDuration, joinDetails } from '../../lib/format';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { useHeadingLabel } from '../rail/useHeadingLabel';

import type { RideLeg } from './legs';

/** Further services are listed by number only, unless they leave from berths. */
const MAX_SERVICE_ROW_COUNT = 3;

interface RideDetailsProps {
  leg: RideLeg;
  waitMinutes: number;
  /** Live arrivals, which replace the expected wait. */
  children?: ReactNode;
}

export function RideDetails({ leg, waitMinutes, children }: RideDetailsProps): ReactElement {
  const { t } = useTranslation('journey');
  const language = useLanguage();
  const advice = joinDetails(
    leg.mode === 'bus' && leg.services.length > 1 && t('anyService'),
    !children && waitMinutes > 0 && t('wait', { duration: formatDuration(waitMinutes, language) }),
  );

  return (
    <Column style={styles.details}>
      <Column gap="sm">
        {leg.mode === 'mrt' ? <TrainDirection leg={leg} /> : <BusDirections leg={leg} />}
        {advice ? (
          <Text variant="label" color="textSecondary">
            {advice}
          </Text>
        ) : null}
        {children}
      </Column>
      <StopList leg={leg} />
    </Column>
  );
}

function DirectionRow({ badge, text }: { badge: ReactElement; text: string }): ReactElement {
  return (
    <Row accessible gap="sm">
      {badge}
      <Text fill variant="label">
        {text}
      </Text>
    </Row>
  );
}

function TrainDirection({ leg }: { leg: TrainLeg }): ReactElement {
  const getHeadingLabel = useHeadingLabel();
  return <DirectionRow badge={<LineBadge line={leg.line} />} text={getHeadingLabel(leg.heading)} />;
}

function BusDirections({ leg: { services } }: { leg: BusLeg }): ReactElement {
  const { t } = useTranslation(['journey', 'arrivals']);
  const rowCount = services.some(({ berth }) => berth) ? services.length : MAX_SERVICE_ROW_COUNT;
  const otherServiceNos = services.slice(rowCount).map(({ serviceNo }) => serviceNo);

  return (
    <Column gap="xs">
      {services.slice(0, rowCount).map(({ serviceNo, destinationName, berth }) => (
        <DirectionRow
          key={serviceNo}
          badge={<ServiceBadge serviceNo={serviceNo} />}
          text={joinDetails(
            t('arrivals:destination', { name: destinationName }),
            berth && t('arrivals:berth', { berth }),
          )}
        />
      ))}
      {otherServiceNos.length > 0 && (
        <Text variant="label">
          {t('otherServices', { serviceNos: otherServiceNos.join(', ') })}
        </Text>
      )}
    </Column>
  );
}

function StopList({ leg }: { leg: RideLeg }): ReactElement {
  const { t } = useTranslation('journey');
  const language = useLanguage();
  const getLocalName = useLocalName();
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = (
    <Text variant="label" weight="medium" style={styles.summaryText}>
      {joinDetails(t('stops', { count: leg.stops }), formatDuration(leg.minutes, language))}
    </Text>
  );

  if (leg.intermediateStops.length === 0) return <Row style={styles.summary}>{summary}</Row>;
  return (
    <Column>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        {summary}
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="accent" />
      </Touchable>
      {isExpanded &&
        leg.intermediateStops.map((stop, index) => (
          <Text key={index} variant="label" color="textSecondary" style={styles.stop}>
            {getLocalName(stop)}
          </Text>
        ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  summary: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  summaryText: { flexShrink: 1 },
  stop: { paddingBottom: spacing.sm },
});
