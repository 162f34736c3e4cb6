import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, Row, Section, Text } from '../../components/ui';
import { DeckIcon, LiveIcon, WheelchairIcon } from './BusIcons';
import { LoadBadge } from './LoadBadge';

const LOADS = ['SEA', 'SDA', 'LSD'] as const;
const DECKS = ['SD', 'DD', 'BD'] as const;

export function ArrivalLegend(): ReactElement {
  const { t } = useTranslation('arrivals');

  return (
    <Section title={t('legend')}>
      <Card>
        {LOADS.map((load) => (
          <LegendRow
            key={load}
            symbol={<LoadBadge load={load} />}
            text={t(`loadDescription.${load}`)}
          />
        ))}
        {DECKS.map((deck) => (
          <LegendRow
            key={deck}
            symbol={<DeckIcon deck={deck} />}
            text={t(`deckDescription.${deck}`)}
          />
        ))}
        <LegendRow symbol={<WheelchairIcon />} text={t('wheelchair')} />
        <LegendRow symbol={<LiveIcon />} text={t('liveDescription')} />
        <LegendRow symbol={<Badge label={t('scheduled')} />} text={t('scheduledDescription')} />
      </Card>
    </Section>
  );
}

function LegendRow({ symbol, text }: { symbol: ReactNode; text: string }): ReactElement {
  return (
    <Row accessible gap="md">
      <Column align="center" style={styles.symbol}>
        {symbol}
      </Column>
      <Text variant="label" color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  symbol: { minWidth: 80 },
  text: { flex: 1 },
});
