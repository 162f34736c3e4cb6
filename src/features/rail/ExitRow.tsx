import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Column, Row, Text, type IconName } from '../../components/ui';
import type { LiftOutage, StationExit } from '../../lib/apiSchema.generated';
import { createStylesHook, radius, spacing, type Tone } from '../../theme';

interface ExitProps {
  exit: StationExit;
  liftOutages: readonly LiftOutage[];
}

interface ExitRowProps extends ExitProps {
  /** Further landmarks are only counted. */
  maxLandmarkCount: number;
}

const SIGN_SIZE = 40;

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

export function ExitRow({ maxLandmarkCount, ...props }: ExitRowProps): ReactElement {
  const { t } = useTranslation('rail');
  const styles = useStyles();
  const { name, landmarks } = props.exit;
  const hiddenCount = landmarks.length - maxLandmarkCount;

  return (
    <Row gap="md" align="flex-start">
      <View style={styles.sign}>
        <Text aria-label={t('exit', { name })} variant="heading" color="onHeader">
          {name}
        </Text>
      </View>
      <Column fill gap="xs" align="flex-start" justify="center" style={styles.details}>
        <Text variant="label" color={landmarks.length > 0 ? 'text' : 'textSecondary'}>
          {landmarks.slice(0, maxLandmarkCount).join(', ') || t('noLandmarks')}
          {hiddenCount > 0 && (
            <Text variant="label" weight="medium" color="accent">
              {` ${t('moreLandmarks', { hiddenCount })}`}
            </Text>
          )}
        </Text>
        <AccessBadge {...props} />
      </Column>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  sign: {
    minWidth: SIGN_SIZE,
    maxWidth: '45%',
    minHeight: SIGN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.headerRaised,
  },
  details: { minHeight: SIGN_SIZE },
}));
