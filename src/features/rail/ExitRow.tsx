import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge, Column, Row, Text, type IconName } from '../../components/ui';
import type { LiftOutage, StationExit } from '../../lib/apiSchema.generated';
import { joinDetails } from '../../lib/format';
import type { Tone } from '../../theme';

interface ExitProps {
  exit: StationExit;
  liftOutages: readonly LiftOutage[];
}

const ACCESS_STYLES = {
  liftOutage: { tone: 'caution', icon: 'construct-outline' },
  lift: { tone: 'good', icon: 'swap-vertical' },
  stepFree: { tone: 'good', icon: 'accessibility' },
  notStepFree: { tone: 'neutral', icon: 'walk' },
} satisfies Record<string, { tone: Tone; icon: IconName }>;

function findAccess({ exit, liftOutages }: ExitProps): keyof typeof ACCESS_STYLES | undefined {
  if (liftOutages.some(({ exitName }) => exitName === exit.name)) return 'liftOutage';
  if (exit.hasLift) return 'lift';
  if (exit.isStepFree === null) return undefined;
  return exit.isStepFree ? 'stepFree' : 'notStepFree';
}

/** Renders nothing when the exit's access is unknown. */
export function AccessBadge(props: ExitProps): ReactElement | null {
  const { t } = useTranslation('rail');
  const access = findAccess(props);
  return access ? <Badge {...ACCESS_STYLES[access]} label={t(`access.${access}`)} /> : null;
}

export function ExitRow({
  maxLineCount,
  ...props
}: ExitProps & { maxLineCount?: number }): ReactElement {
  const { t } = useTranslation('rail');
  const { name, landmarks } = props.exit;

  return (
    <Column accessible gap="xs">
      <Row wrap gap="sm" justify="space-between">
        <Text variant="heading">{t('exit', { name })}</Text>
        <AccessBadge {...props} />
      </Row>
      {landmarks.length > 0 && (
        <Text variant="label" color="textSecondary" numberOfLines={maxLineCount}>
          {joinDetails(...landmarks)}
        </Text>
      )}
    </Column>
  );
}
