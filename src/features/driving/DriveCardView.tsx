import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Divider, Row, Text } from '../../components/ui';
import { useLanguage } from '../../i18n';
import type { CardProps } from '../../lib/chatCard';
import { formatDistance } from '../../lib/format';
import { AnswerFrame } from '../answers/AnswerFrame';
import { findDrive, listBestCarParks } from './drivePayload';
import { DriveSummary } from './DriveSummary';
import { LotCount } from './LotCount';
import { useDriveTitles } from './useDriveTitles';

const MAX_ROW_COUNT = 3;
const MAX_ROW_COUNT_BELOW_DRIVE = 2;

export function DriveCardView({ card, query, onPress }: CardProps<'drive'>): ReactElement {
  const { t } = useTranslation('driving');
  const language = useLanguage();
  const { payload } = card;
  const titles = useDriveTitles(payload);
  const drive = findDrive(payload);
  const carParks = listBestCarParks(
    payload.carParks,
    drive ? MAX_ROW_COUNT_BELOW_DRIVE : MAX_ROW_COUNT,
  );
  const leadCarPark = drive ? undefined : carParks.find(({ availableLots }) => availableLots > 0);

  return (
    <AnswerFrame card={card} icon="car-outline" {...titles} onPress={onPress}>
      {drive && <DriveSummary drive={drive} query={query} />}
      {carParks.map((carPark) => (
        <Fragment key={carPark.id}>
          <Divider />
          <Row gap="md">
            <Column fill>
              <Text weight="medium" numberOfLines={2}>
                {carPark.name}
              </Text>
              <Text variant="label" color="textSecondary">
                {t('distanceAway', { distance: formatDistance(carPark.distanceM, language) })}
              </Text>
            </Column>
            <LotCount
              count={carPark.availableLots}
              variant={carPark === leadCarPark ? 'display' : 'title'}
            />
          </Row>
        </Fragment>
      ))}
      {carParks.length === 0 && (
        <Text color="textSecondary">
          {t(payload.feedStatus === 'unavailable' ? 'lotsUnavailable' : 'noCarParksTitle')}
        </Text>
      )}
    </AnswerFrame>
  );
}
