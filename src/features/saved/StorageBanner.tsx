import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/ui';
import { useStorageFailures } from '../../hooks/usePersistence';

/** Reports that changes are not being saved. Renders nothing while they are. */
export function StorageBanner(): ReactElement | null {
  const { t } = useTranslation(['saved', 'common']);
  const failures = useStorageFailures();

  if (failures.length === 0) return null;
  if (!failures.every((failure) => failure.kind === 'write')) {
    return <Banner tone="critical" message={t('readFailed')} />;
  }
  return (
    <Banner
      tone="critical"
      message={t('writeFailed')}
      action={{
        label: t('common:retry'),
        onPress: () => failures.forEach(({ retryWrite }) => retryWrite()),
      }}
    />
  );
}
