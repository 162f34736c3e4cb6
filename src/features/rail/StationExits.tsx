import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Banner, Column, ListGroup, Row, Section, Text } from '../../components/ui';
import { useLocalName } from '../../hooks/useLocalName';
import { useLanguage } from '../../i18n';
import type { StationDetail, StationExit } from '../../lib/apiSchema.generated';
import { formatDistance, joinDetails } from '../../lib/format';
import { spacing } from '../../theme';
import { AccessBadge, ExitRow } from './ExitRow';

interface StationProps {
  station: StationDetail;
}

const PREVIEW_EXIT_COUNT = 4;

function Note({ text }: { text: string }): ReactElement {
  return (
    <Text variant="label" color="textSecondary">
      {text}
    </Text>
  );
}

function LiftOutages({ station }: StationProps): ReactElement | ReactElement[] {
  const { t } = useTranslation('rail');
  if (station.liftOutages.length === 0) {
    return (
      <Note text={t(station.liftFeedStatus === 'live' ? 'noLiftOutages' : 'liftOutagesUnknown')} />
    );
  }
  return station.liftOutages.map(({ description }, index) => (
    <Banner key={index} icon="construct-outline" message={t('liftOutage', { description })} />
  ));
}

function ExitPreview({ station, exits }: StationProps & { exits: StationExit[] }): ReactElement {
  const { t } = useTranslation('rail');
  const hiddenCount = exits.length - PREVIEW_EXIT_COUNT;
  return (
    <>
      {exits.slice(0, PREVIEW_EXIT_COUNT).map((exit) => (
        <ExitRow key={exit.name} exit={exit} liftOutages={station.liftOutages} maxLineCount={1} />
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
  if (!exit || !exitSuggestion) return <ExitPreview station={station} exits={exits} />;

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
        <ExitPreview station={station} exits={exits} />
      ) : (
        <Note text={t('noKnownLifts')} />
      )}
      <LiftOutages station={station} />
    </>
  );
}

export function ExitsSection({ station }: StationProps): ReactElement {
  const { t } = useTranslation('rail');
  const getLocalName = useLocalName();
  const { exitSuggestion, liftOutages } = station;
  const isSuggested = ({ name }: StationExit): boolean => name === exitSuggestion?.exitName;
  const exits = [
    ...station.exits.filter(isSuggested),
    ...station.exits.filter((exit) => !isSuggested(exit)),
  ];

  return (
    <Section title={t('exitsAndLifts')}>
      <LiftOutages station={station} />
      {exits.length === 0 ? (
        <Note text={t('noExits')} />
      ) : (
        <ListGroup>
          {exits.map((exit) => (
            <Column key={exit.name} gap="sm" style={styles.exit}>
              {exitSuggestion && isSuggested(exit) && (
                <Row>
                  <Badge
                    tone="accent"
                    icon="navigate"
                    label={t('bestExitFor', {
                      destination: getLocalName(exitSuggestion.destination),
                    })}
                  />
                </Row>
              )}
              <ExitRow exit={exit} liftOutages={liftOutages} />
            </Column>
          ))}
        </ListGroup>
      )}
      {exits.some(({ isStepFree }) => isStepFree === null) && <Note text={t('unlistedLifts')} />}
    </Section>
  );
}

const styles = StyleSheet.create({
  exit: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  suggestedExit: { flexShrink: 1 },
});
