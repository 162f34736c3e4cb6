import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider, Text, TitleRow } from '../../components/ui';
import { useLanguage } from '../../i18n';
import { formatDistance } from '../../lib/format';

import { findDrive, listBestCarParks, type DrivePayload } from './drivePayload';
import { LotCount } from './LotCount';

const MAX_ROW_COUNT = 3;
const MAX_ROW_COUNT_BELOW_DRIVE = 2;

/** The best car parks, for a chat card. */
export function CarParkPreview({
  payload,
}: {
  payload: DrivePayload;
}): ReactElement | ReactElement[] {
  const { t } = useTranslation('driving');
  const language = useLanguage();
  const drive = findDrive(payload);
  const carParks = listBestCarParks(
    payload.carParks,
    drive ? MAX_ROW_COUNT_BELOW_DRIVE : MAX_ROW_COUNT,
  );
  const leadCarPark = drive ? undefined : carParks.find(({ availableLots }) => availableLots > 0);

  if (carParks.length === 0) {
    return (
      <Text color="textSecondary">
        {t(payload.feedStatus === 'unavailable' ? 'lotsUnavailable' : 'noCarParksTitle')}
      </Text>
    );
  }
  return carParks.map((carPark) => (
    <Fragment key={carPark.id}>
      <Divider />
      <TitleRow
        title={carPark.name}
        subtitle={t('distanceAway', { distance: formatDistance(carPark.distanceM, language) })}
        value={
          <LotCount
            count={carPark.availableLots}
            variant={carPark === leadCarPark ? 'display' : 'title'}
          />
        }
      />
    </Fragment>
  ));
}
