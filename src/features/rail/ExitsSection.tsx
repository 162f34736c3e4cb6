import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Column, ListGroup, Row, Section, Touchable } from '../../components/ui';
import { useLocalName } from '../../hooks/useLocalName';
import type { StationExit } from '../../lib/apiSchema.generated';
import { spacing } from '../../theme';

import { ExitRow } from './ExitRow';
import { LiftOutages, Note, type StationProps } from './StationNotices';

const COLLAPSED_LANDMARK_COUNT = 5;

/** A city exit can list twenty landmarks, so a long list expands on a tap. */
function ExitItem({ station, exit }: StationProps & { exit: StationExit }): ReactElement {
  const { t } = useTranslation('rail');
  const getLocalName = useLocalName();
  const [isExpanded, setIsExpanded] = useState(false);
  const { exitSuggestion, liftOutages } = station;

  const content = (
    <Column gap="sm" style={styles.item}>
      {exitSuggestion?.exitName === exit.name && (
        <Row>
          <Badge
            tone="accent"
            icon="navigate"
            label={t('bestExitFor', { destination: getLocalName(exitSuggestion.destination) })}
          />
        </Row>
      )}
      <ExitRow
        exit={exit}
        liftOutages={liftOutages}
        maxLandmarkCount={isExpanded ? Infinity : COLLAPSED_LANDMARK_COUNT}
      />
    </Column>
  );
  if (exit.landmarks.length <= COLLAPSED_LANDMARK_COUNT) {
    return <Column accessible>{content}</Column>;
  }
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      {content}
    </Touchable>
  );
}

export function ExitsSection({ station }: StationProps): ReactElement {
  const { t } = useTranslation('rail');
  const suggestedExits = station.exits.filter(
    ({ name }) => name === station.exitSuggestion?.exitName,
  );
  const exits = [...new Set([...suggestedExits, ...station.exits])];

  return (
    <Section title={t('exitsAndLifts')}>
      <LiftOutages station={station} />
      {exits.length === 0 ? (
        <Note text={t('noExits')} />
      ) : (
        <ListGroup>
          {exits.map((exit) => (
            <ExitItem key={exit.name} station={station} exit={exit} />
          ))}
        </ListGroup>
      )}
      {exits.some(({ isStepFree }) => isStepFree === null) && <Note text={t('unlistedLifts')} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
