import { useTranslation } from 'react-i18next';

import { useLocalName } from '../../hooks/useLocalName';
import type { CarPark } from '../../lib/apiSchema.generated';
import type { MapFocus, MapPoint } from '../../lib/mapFocus';
import { findDrive, type DrivePayload } from './drivePayload';

export function useDriveMapFocus(payload: DrivePayload): MapFocus {
  const { t } = useTranslation('driving');
  const getLocalName = useLocalName();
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
  return drive ? { kind: 'drive', polyline: drive.polyline, points } : { kind: 'points', points };
}
