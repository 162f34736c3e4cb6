import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Screen, Section } from '../components/ui';
import { RefreshBanner } from '../features/answers/RefreshBanner';
import { SourceNote } from '../features/answers/SourceNote';
import { LineStatusList } from '../features/rail/LineStatusList';
import { useRefreshedCard } from '../hooks/useRefreshedCard';
import type { StackScreenProps } from '../lib/routes';

const REFRESH_INTERVAL_MS = 30_000;

export function TrainStatusScreen({
  navigation,
  route: { params },
}: StackScreenProps<'TrainStatus'>): ReactElement {
  const { t } = useTranslation('rail');
  const { card, isError, refresh } = useRefreshedCard(
    params.card,
    params.query,
    REFRESH_INTERVAL_MS,
  );
  const { lines, otherLines, feedStatus } = card.payload;

  return (
    <Screen
      title={t('statusTitle')}
      subtitle={t('allLines')}
      onBack={navigation.goBack}
      onRefresh={refresh}
    >
      <RefreshBanner isError={isError} onRetry={() => void refresh()} />
      {feedStatus !== 'live' && (
        <Banner message={t(feedStatus === 'stale' ? 'statusStale' : 'statusUnavailable')} />
      )}
      <SourceNote card={card} />
      <LineStatusList lines={lines} feedStatus={feedStatus} />
      {otherLines.length > 0 && (
        <Section title={t('otherLines')}>
          <LineStatusList lines={otherLines} feedStatus={feedStatus} />
        </Section>
      )}
    </Screen>
  );
}
