import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStorageFailures } from '../../hooks/usePersistence';
import { createStylesHook, spacing } from '../../theme';
import { AdFrame } from '../ads/AdFrame';
import { StorageBanner } from '../saved/StorageBanner';

/** The row between the header and the conversation. A warning replaces the ad. */
export function ChatBanners({ showsAd }: { showsAd: boolean }): ReactElement | null {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const isOnline = useIsOnline();
  const hasWarning = useStorageFailures().length > 0 || !isOnline;
  if (!hasWarning && !showsAd) return null;

  return (
    <View style={styles.banners}>
      <StorageBanner />
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('offline')} />}
      {!hasWarning && <AdFrame />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  banners: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
}));
