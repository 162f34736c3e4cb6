import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Column, Icon, Row, Text } from '../../components/ui';
import { useLanguage } from '../../i18n';
import type { WalkLeg } from '../../lib/apiSchema.generated';
import { formatDistance, formatDuration, joinDetails } from '../../lib/format';
import { spacing } from '../../theme';

/** `pass` is for a station that is the origin or the destination of a walk to or from a bus. */
export type ExitUse = 'enter' | 'leave' | 'pass';

export function WalkDetails({ leg, exitUse }: { leg: WalkLeg; exitUse: ExitUse }): ReactElement {
  const { t } = useTranslation('journey');
  const language = useLanguage();
  const { distanceM, minutes, exitName } = leg;
  const action =
    distanceM === undefined
      ? t('changePlatform')
      : t('walk', { amount: formatDistance(distanceM, language) });

  return (
    <Column accessible gap="sm" style={styles.details}>
      <Row gap="xs">
        <Icon name="walk" size={18} />
        <Text fill variant="label" color="textSecondary">
          {joinDetails(action, formatDuration(minutes, language))}
        </Text>
      </Row>
      {exitName ? (
        <Row>
          <Badge
            tone="accent"
            icon={exitUse === 'enter' ? 'enter-outline' : 'exit-outline'}
            label={t(`exits.${exitUse}`, { name: exitName })}
          />
        </Row>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  details: { paddingTop: spacing.md, paddingBottom: spacing.lg },
});
