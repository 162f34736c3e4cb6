import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '../../components/ui';
import { useNow } from '../../hooks/useNow';
import { createStylesHook, FIXED_AREA_FONT_SCALE, radius, spacing } from '../../theme';

const ROTATION_INTERVAL_MS = 60_000;

const TIPS = [
  { key: 'bookmark', icon: 'star-outline' },
  { key: 'home', icon: 'home-outline' },
  { key: 'card', icon: 'card-outline' },
  { key: 'lastTrain', icon: 'moon-outline' },
  { key: 'parking', icon: 'car-outline' },
  { key: 'checkpoint', icon: 'speedometer-outline' },
  { key: 'campus', icon: 'school-outline' },
] as const;

/** Rotates the app's own banners. It makes no request and records nothing. */
export function HouseAdSlot(): ReactElement {
  const { t } = useTranslation('ads');
  const styles = useStyles();
  const rotationCount = Math.floor(useNow(ROTATION_INTERVAL_MS) / ROTATION_INTERVAL_MS);
  const { key, icon } = TIPS[rotationCount % TIPS.length] ?? TIPS[0];

  return (
    <Row accessible fill gap="sm" style={styles.banner}>
      <Icon name={icon} size={18} color="accent" />
      <Text variant="caption" maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE} fill>
        {t(`tips.${key}`)}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={FIXED_AREA_FONT_SCALE}>
        {t('label')}
      </Text>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
}));
