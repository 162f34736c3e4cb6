import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Card, Section, Text, ValueRow } from '../../components/ui';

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
    <ValueRow accessible value={symbol}>
      <Text variant="label" color="textSecondary">
        {text}
      </Text>
    </ValueRow>
  );
}
