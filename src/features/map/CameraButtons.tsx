import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Card, IconButton } from '../../components/ui';
import { useRequestPosition } from '../../hooks/useUserPosition';
import { radius } from '../../theme';

import { isOnIsland } from './positions';

interface CameraButtonProps {
  onRecenter: () => void;
}

type LocateFailure = 'off' | 'denied' | 'unavailable' | 'abroad';

/** Returns the camera to the bus, route, places or campus on the map. */
export function RecenterButton({ onRecenter }: CameraButtonProps): ReactElement {
  const { t } = useTranslation('map');
  return <FloatingButton icon="scan-outline" label={t('recenter')} onPress={onRecenter} />;
}

/** Moves the camera to the user, prompting for the permission, or says why it cannot. */
export function LocateButton({ onRecenter }: CameraButtonProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const requestPosition = useRequestPosition();
  const { data: failure, isPending, mutate, reset } = useMutation({ mutationFn: centerOnUser });

  async function centerOnUser(): Promise<LocateFailure | undefined> {
    const result = await requestPosition();
    if (result.status !== 'found') return result.status;
    if (!isOnIsland(result.position)) return 'abroad';
    onRecenter();
    return undefined;
  }

  if (failure) {
    const action = { label: t('common:close'), onPress: reset };
    return <Banner message={t(`locateFailures.${failure}`)} action={action} />;
  }
  return (
    <FloatingButton
      icon="locate"
      label={t('locate')}
      disabled={isPending}
      onPress={() => mutate()}
    />
  );
}

function FloatingButton(props: ComponentProps<typeof IconButton>): ReactElement {
  return (
    <Card padded={false} style={styles.button}>
      <IconButton color="accent" {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', borderRadius: radius.pill },
});
