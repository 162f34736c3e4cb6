import { useTranslation } from 'react-i18next';

import { useLocalName } from '../../hooks/useLocalName';
import { useLanguage } from '../../i18n';
import type { CarPark } from '../../lib/apiSchema.generated';
import { formatDistance, formatDuration, joinDetails } from '../../lib/format';
import type { MapFocus, MapPoint } from '../../lib/mapFocus';
import { findDrive, type DrivePayload } from './drivePayload';
import { useDriveTitles } from './useDriveTitles';

export function useDriveMapFocus(payload: DrivePayload): MapFocus {
  const { t } = useTranslation('driving');
  const getLocalName = useLocalName();
  const language = useLanguage();
  const titles = useDriveTitles(payload);
  const { to, carParks } = payload;

  function toMapPoint({ name, lat, lng, availableLots: count }: CarPark): MapPoint {
    return {
      name,
      lat,
      lng,
      detail: count === 0 ? t('full') : `${count} ${t('lotsFree', { count })}`,
    };
  }

  const points = [
    { name: getLocalName(to), lat: to.lat, lng: to.lng },
    ...carParks.map(toMapPoint),
  ];
  const drive = findDrive(payload);
  if (!drive) return { kind: 'points', points, ...titles };
  const { polyline, driveMin, distanceM } = drive;
  const title = joinDetails(
    formatDuration(driveMin, language),
    formatDistance(distanceM, language),
  );
  return { kind: 'drive', polyline, points, title, subtitle: titles.title };
}
