import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Column, Icon, Row, Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { useLanguage } from '../../i18n';
import type { CardReading } from '../../lib/cardReading';
import { formatFare } from '../../lib/format';
import { formatDate, formatTimestamp } from '../../lib/singaporeTime';
import { spacing, useColors } from '../../theme';

import { findCardWarning } from './cardWarning';

const WARNING_TONES = { expired: 'critical', lowBalance: 'caution' } as const;

/** The balance and expiry, drawn like the front of a card. It fills an unpadded `Card`. */
export function CardFace({ reading }: { reading: CardReading }): ReactElement {
  const { t } = useTranslation('travelCard');
  const language = useLanguage();
  const colors = useColors();
  const nowMs = useNow();
  const warning = findCardWarning(reading, nowMs);
  // `Date.parse` reads a date without a time as UTC, where dayjs would use the phone's time zone.
  const date = formatDate(Date.parse(reading.expiry), language);

  return (
    <LinearGradient
      colors={[colors.header, colors.headerRaised]}
      start={{ x: 0, y: 1 }}
      end={{ x: 1, y: 0 }}
      style={styles.face}
    >
      <Row wrap gap="sm" justify="space-between">
        <Row gap="sm">
          <Icon name="card" size={24} color="mascot" />
          <Text variant="heading" color="onHeader">
            {t(`cardKinds.${reading.cardKind}`)}
          </Text>
        </Row>
        {warning && <Badge label={t(warning)} tone={WARNING_TONES[warning]} />}
      </Row>
      <Column accessible>
        <Text variant="label" color="onHeaderSecondary">
          {t('storedValue')}
        </Text>
        <Text variant="display" color="onHeader">
          {formatFare(reading.balanceCents)}
        </Text>
      </Column>
      <Row wrap justify="space-between" columnGap="md">
        <Text variant="label" color="onHeader">
          {t(warning === 'expired' ? 'expiredOn' : 'expiresOn', { date })}
        </Text>
        <Text variant="label" color="onHeaderSecondary">
          {t('readAt', { time: formatTimestamp(reading.readAt, nowMs, language) })}
        </Text>
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  face: { gap: spacing.lg, padding: spacing.lg },
});
