import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Card, Divider, Screen, Text } from '../components/ui';
import { RefreshBanner } from '../features/answers/RefreshBanner';
import { ShowOnMapButton } from '../features/answers/ShowOnMapButton';
import { SourceNote } from '../features/answers/SourceNote';
import { OptionSelector } from '../features/journey/OptionSelector';
import { RouteSummary } from '../features/journey/RouteSummary';
import { RouteTimeline } from '../features/journey/RouteTimeline';
import { useRouteNotices } from '../features/journey/useRouteNotices';
import { useRouteTitles } from '../features/journey/useRouteText';
import { useNow } from '../hooks/useNow';
import { useRefreshedCard } from '../hooks/useRefreshedCard';
import { useLanguage } from '../i18n';
import type { RouteOption } from '../lib/apiSchema.generated';
import { formatFare } from '../lib/format';
import type { StackScreenProps } from '../lib/routes';
import { formatTimestamp } from '../lib/singaporeTime';

/** How long after its departure a route for "now" offers an update. */
const OUTDATED_DELAY_MS = 5 * 60_000;

export function RouteScreen({ navigation, route }: StackScreenProps<'Route'>): ReactElement {
  const { t } = useTranslation('journey');
  const language = useLanguage();
  const nowMs = useNow();
  const { query } = route.params;
  // A rider who is on the way follows these steps, so only the rider replaces them.
  const { card, isError, refresh } = useRefreshedCard(route.params.card, query, 'manual');
  const { options, timing } = card.payload;
  const titles = useRouteTitles(card.payload);
  const notices = useRouteNotices(card.payload);
  const [selectedOption, setSelectedOption] = useState<RouteOption>();
  const option = options.find((candidate) => candidate === selectedOption) ?? options[0];
  if (!option) return <Screen {...titles} onBack={navigation.goBack} />;

  const replanRoute = (): void => void refresh();
  const isOutdated =
    timing === 'now' && nowMs > Date.parse(option.departureIso) + OUTDATED_DELAY_MS;
  const isUnderWay = timing === 'now' && nowMs < Date.parse(option.arrivalIso);

  return (
    <Screen
      {...titles}
      footer={<ShowOnMapButton focus={{ kind: 'route', option }} />}
      onBack={navigation.goBack}
      onRefresh={refresh}
    >
      <RefreshBanner isError={isError} onRetry={replanRoute} />
      {isOutdated && (
        <Banner
          tone="accent"
          icon="time-outline"
          message={t('outdated', { time: formatTimestamp(option.departureIso, nowMs, language) })}
          action={{ label: t('update'), onPress: replanRoute }}
        />
      )}
      {notices.map(({ text, ...appearance }) => (
        <Banner key={text} message={text} {...appearance} />
      ))}
      <SourceNote card={card} />
      {options.length > 1 && (
        <OptionSelector options={options} selectedOption={option} onSelect={setSelectedOption} />
      )}
      <Card>
        <RouteSummary option={option} timing={timing} query={query} />
        <Divider />
        <RouteTimeline option={option} sourceTime={card.sourceTime} isDepartingNow={isUnderWay} />
      </Card>
      {option.fareCents > 0 && (
        <Text variant="caption" color="textSecondary">
          {option.prePeakDiscountCents > 0
            ? t('prePeakNote', { discount: formatFare(option.prePeakDiscountCents) })
            : t('fareNote')}
        </Text>
      )}
    </Screen>
  );
}
