import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, ListGroup, ListItem, Row, Text } from '../../components/ui';
import type { CardProps } from '../../lib/chatCard';
import { spacing } from '../../theme';
import { CardFace } from './CardFace';

/** The server's `card` answer is empty and opens the reader; a `cardReading` was kept by the user. */
export function TravelCardView({ card, onPress }: CardProps<'card' | 'cardReading'>): ReactElement {
  const { t } = useTranslation('travelCard');

  if (card.type === 'card') {
    return (
      <ListGroup>
        <ListItem
          icon="card-outline"
          title={t('openReader')}
          subtitle={t('supportedCards')}
          onPress={onPress}
        />
      </ListGroup>
    );
  }

  return (
    <Card testID="card-cardReading" padded={false} onPress={onPress}>
      <CardFace reading={card.payload} />
      <Row justify="space-between" style={styles.link}>
        <Text weight="medium">{t('trips.title')}</Text>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
