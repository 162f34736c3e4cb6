import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Row, Text } from '../../components/ui';
import { useLocalName } from '../../hooks/useLocalName';
import { useLanguage } from '../../i18n';
import { formatDistance, joinDetails } from '../../lib/format';
import { AccessBadge, ExitRow } from './ExitRow';
import { LiftOutages, Note, type StationProps } from './StationNotices';

const PREVIEW_EXIT_COUNT = 4;
const PREVIEW_LANDMARK_COUNT = 2;

function ExitPreview({ station: { exits, liftOutages } }: StationProps): ReactElement {
  const { t } = useTranslation('rail');
  const hiddenCount = exits.length - PREVIEW_EXIT_COUNT;
  return (
    <>
      {exits.slice(0, PREVIEW_EXIT_COUNT).map((exit) => (
        <ExitRow
          key={exit.name}
          exit={exit}
          liftOutages={liftOutages}
          maxLandmarkCount={PREVIEW_LANDMARK_COUNT}
        />
      ))}
      {hiddenCount > 0 && (
        <Text variant="label" weight="medium" color="accent">
          {t('moreExits', { count: hiddenCount })}
        </Text>
      )}
    </>
  );
}

export function ExitsSummary({ station }: StationProps): ReactElement {
  const { t } = useTranslation('rail');
  const language = useLanguage();
  const getLocalName = useLocalName();
  const { exits, exitSuggestion, liftOutages } = station;
  if (exits.length === 0) return <Note text={t('noExits')} />;
  const exit = exits.find(({ name }) => name === exitSuggestion?.exitName);
  if (!exit || !exitSuggestion) return <ExitPreview station={station} />;

  const { destination, distanceM } = exitSuggestion;
  return (
    <Column gap="xs">
      <Row wrap gap="sm" justify="space-between">
        <Text variant="display" style={styles.suggestedExit}>
          {t('exit', { name: exit.name })}
        </Text>
        <AccessBadge exit={exit} liftOutages={liftOutages} />
      </Row>
      <Text>
        {joinDetails(
          getLocalName(destination),
          distanceM !== null && formatDistance(distanceM, language),
        )}
      </Text>
    </Column>
  );
}

export function LiftsSummary({ station }: StationProps): ReactElement {
  const { t } = useTranslation('rail');
  const exits = station.exits.filter(({ isStepFree }) => isStepFree);
  return (
    <>
      {exits.length > 0 ? (
        <ExitsSummary station={{ ...station, exits }} />
      ) : (
        <Note text={t('noKnownLifts')} />
      )}
      <LiftOutages station={station} />
    </>
  );
}

const styles = StyleSheet.create({
  suggestedExit: { flexShrink: 1 },
});
