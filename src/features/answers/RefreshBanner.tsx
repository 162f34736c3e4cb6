import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';

interface RefreshBannerProps {
  isError: boolean;
  onRetry: () => void;
}

/** Explains why the data on a detail screen is not refreshing. Renders nothing while it is. */
export function RefreshBanner({ isError, onRetry }: RefreshBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  if (!isOnline) return <Banner icon="cloud-offline-outline" message={t('offlineTitle')} />;
  if (!isError) return null;
  return <Banner message={t('requestFailed')} action={{ label: t('retry'), onPress: onRetry }} />;
}
