import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Column, Icon, Text, type IconName } from '../../components/ui';
import type { CardReadErrorKind } from '../../lib/cardReading';
import { createStylesHook, radius, spacing } from '../../theme';

import { TapIllustration } from './TapIllustration';

/** Gives the panel the same share of the window in every status. */
const MIN_HEIGHT_RATIO = 0.46;
const ERROR_ICONS: Record<CardReadErrorKind, IconName> = {
  unsupported: 'ban-outline',
  disabled: 'radio-outline',
  unrecognized: 'alert-circle-outline',
  timeout: 'timer-outline',
  cancelled: 'card-outline',
};

/** The prompt to present a card, or the reason why there is no reading. */
export function ReaderPanel({ status }: { status: 'waiting' | CardReadErrorKind }): ReactElement {
  const { t } = useTranslation('travelCard');
  const styles = useStyles();
  const minHeight = useWindowDimensions().height * MIN_HEIGHT_RATIO;

  return (
    <Column align="center" justify="center" gap="lg" style={[styles.panel, { minHeight }]}>
      {status === 'waiting' ? (
        <TapIllustration />
      ) : (
        <Column align="center" justify="center" style={styles.circle}>
          <Icon name={ERROR_ICONS[status]} size={40} color="onHeaderSecondary" />
        </Column>
      )}
      <Column gap="sm" style={styles.texts}>
        <Text variant="title" color="onHeader" centered>
          {t(`status.${status}.title`)}
        </Text>
        <Text color="onHeaderSecondary" centered>
          {t(`status.${status}.message`)}
        </Text>
      </Column>
    </Column>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: { padding: spacing.xl, borderRadius: radius.sheet, backgroundColor: colors.header },
  circle: {
    width: 88,
    height: 88,
    borderRadius: radius.pill,
    backgroundColor: colors.headerRaised,
  },
  texts: { alignSelf: 'stretch' },
}));
