import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../components/ui';
import { useAdapters } from '../../hooks/useAdapters';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useNow } from '../../hooks/useNow';
import type { CameraId } from '../../lib/apiSchema.generated';
import { createStylesHook, radius, spacing } from '../../theme';

const IMAGE_LIFETIME_MS = 60_000;

/** The camera's latest picture. It reloads every minute while its screen is focused. */
export function CameraImage({ cameraId }: { cameraId: CameraId }): ReactElement {
  const { t } = useTranslation('checkpoint');
  const styles = useStyles();
  const { transport } = useAdapters();
  const isOnline = useIsOnline();
  const [failedUri, setFailedUri] = useState<string>();
  // Android's image cache ignores Cache-Control, so each minute has its own address.
  const epochMinute = Math.floor(useNow(IMAGE_LIFETIME_MS) / IMAGE_LIFETIME_MS);
  const uri = `${transport.baseUrl}/cameras/${cameraId}?minute=${epochMinute}`;
  const name = t(`cameras.${cameraId}`);

  return (
    <View style={styles.frame}>
      <Icon name="videocam-outline" size={32} />
      {isOnline && uri !== failedUri ? (
        <Image
          source={{ uri }}
          alt={t('cameraLabel', { name })}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Text variant="label" color="textSecondary">
          {t('imageUnavailable')}
        </Text>
      )}
      <View style={styles.caption}>
        <Text variant="caption" weight="medium" color="onHeader">
          {name}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  caption: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderTopRightRadius: radius.control,
    backgroundColor: colors.header,
  },
}));
