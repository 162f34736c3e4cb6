import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StationCodeBadge } from '../components/transit';
import { Row, Screen } from '../components/ui';
import { DirectionsButton } from '../features/answers/DirectionsButton';
import { RefreshBanner } from '../features/answers/RefreshBanner';
import { ShowOnMapButton } from '../features/answers/ShowOnMapButton';
import { SourceNote } from '../features/answers/SourceNote';
import { LineIncidents } from '../features/rail/StationNotices';
import { StationSections } from '../features/rail/StationSections';
import { useAskQuery } from '../hooks/useAskQuery';
import { useLocalName } from '../hooks/useLocalName';
import { useRefreshedCard } from '../hooks/useRefreshedCard';
import type { MapPoint } from '../lib/mapFocus';
import type { StackScreenProps } from '../lib/routes';

const REFRESH_INTERVAL_MS = 60_000;

/** "B" and "12" are unchanged, and "Terminal 2" becomes "T2". */
function getExitBadge(exitName: string): string {
  return exitName.replace(/[^A-Z\d]/g, '').slice(0, 2);
}

export function StationScreen({
  navigation,
  route: { params },
}: StackScreenProps<'Station'>): ReactElement {
  const { t } = useTranslation(['rail', 'common']);
  const askQuery = useAskQuery();
  const getLocalName = useLocalName();
  const { card, isError, refresh } = useRefreshedCard(
    params.card,
    params.query,
    REFRESH_INTERVAL_MS,
  );
  const station = card.payload;
  const title = getLocalName(station);
  const exitPoints = station.exits.flatMap(({ name, coordinates, landmarks }): MapPoint[] =>
    coordinates
      ? [
          {
            ...coordinates,
            name: t('exit', { name }),
            badge: getExitBadge(name),
            detail: landmarks[0],
          },
        ]
      : [],
  );
  const points =
    exitPoints.length > 0 ? exitPoints : [{ name: title, lat: station.lat, lng: station.lng }];

  return (
    <Screen
      title={title}
      subtitle={title === station.name ? station.nameZh : station.name}
      actions={<DirectionsButton to={station} />}
      footer={<ShowOnMapButton focus={{ kind: 'points', points, title }} />}
      onBack={navigation.goBack}
      onRefresh={refresh}
    >
      <RefreshBanner isError={isError} onRetry={() => void refresh()} />
      <Row>
        <StationCodeBadge codes={station.platforms.map(({ code }) => code)} />
      </Row>
      {/* The screen shows crowd levels and train times, whatever the card's topic is. */}
      <SourceNote card={{ ...card, isEstimate: true }} />
      <LineIncidents
        station={station}
        onSelectLine={(line) =>
          askQuery(t(`common:lines.${line}`), { intent: 'trainStatus', line })
        }
      />
      <StationSections station={station} />
    </Screen>
  );
}
